const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');
const { SetupError } = require('./script');

const LOOPBACK_HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 120_000;

async function bindAndRelease(host, port) {
  const server = net.createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

function findFreePort() {
  return bindAndRelease(LOOPBACK_HOST, 0);
}

async function checkPortIsFree(host, port, settingName) {
  try {
    await bindAndRelease(host, port);
  } catch (error) {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the process that holds it, or set ${settingName} in .env.`
        : `Cannot listen on ${host}:${port} (${error.code}): correct DEV_HOST or ${settingName} in .env.`,
    );
  }
}

async function waitForPort(host, port) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  for (;;) {
    const socket = net.connect(port, host);
    try {
      await once(socket, 'connect');
      return;
    } catch (error) {
      if (error.code !== 'ECONNREFUSED' || Date.now() > deadline) {
        throw error;
      }
    } finally {
      socket.destroy();
    }
    await sleep(100);
  }
}

module.exports = { LOOPBACK_HOST, checkPortIsFree, findFreePort, waitForPort };
