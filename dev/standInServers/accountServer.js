import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createAccountRoutes } from './accountRoutes';

/** Serves the in-memory account routes on a free loopback port. */
export async function startAccountServer() {
  const { handleRequest, ...controls } = createAccountRoutes();
  let responseBarrier = Promise.resolve();

  const httpServer = createServer(async (request, response) => {
    const requestText = await text(request);
    await responseBarrier;
    const { status, body } = handleRequest({
      path: request.url,
      token: request.headers.authorization?.replace('Bearer ', ''),
      body: JSON.parse(requestText || '{}'),
    });
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    ...controls,
    httpServer,
    url: `http://127.0.0.1:${httpServer.address().port}`,

    /** Leaves every request unanswered until the returned function is called. */
    pauseResponses() {
      let resumeResponses;
      responseBarrier = new Promise(resolve => {
        resumeResponses = resolve;
      });
      return resumeResponses;
    },

    /** Afterwards `url` refuses connections. */
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
