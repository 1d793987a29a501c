import { Server } from 'socket.io';

/**
 * Adds a Socket.IO server with no call rules to an account server, whose tokens it accepts.
 *
 * @param {object} accountServer The result of `startAccountServer`.
 * @param {object} [options]
 * @param {Array<[string, unknown]>} [options.script] Events and payloads, replayed to each new connection.
 * @param {Record<string, object>} [options.acknowledgements] Replies by command; other commands get none.
 */
export function startSocketServer(
  accountServer,
  { script = [], acknowledgements = {} } = {},
) {
  const io = new Server(accountServer.httpServer, {
    serveClient: false,
    transports: ['websocket'],
  });
  const receivedCommands = [];

  io.use((socket, next) => {
    if (accountServer.isTokenValid(socket.handshake.auth.token)) {
      next();
    } else {
      next(
        Object.assign(new Error('unauthorized'), {
          data: { code: 'unauthorized' },
        }),
      );
    }
  });

  io.on('connection', socket => {
    socket.onAny((event, payload, acknowledge) => {
      receivedCommands.push([event, payload]);
      if (event in acknowledgements) {
        acknowledge(acknowledgements[event]);
      }
    });
    for (const [event, payload] of script) {
      socket.emit(event, payload);
    }
  });

  return {
    receivedCommands,
    emitEvent: (event, payload) => io.emit(event, payload),

    /** Closes each transport as a network fault would, so that clients reconnect. */
    dropConnections: () =>
      io.of('/').sockets.forEach(socket => socket.conn.close()),

    /** Ends each connection as the server does for a revoked session. */
    disconnectClients: () => io.disconnectSockets(),

    /** Also closes the account server. */
    async close() {
      accountServer.close();
      await io.close();
    },
  };
}
