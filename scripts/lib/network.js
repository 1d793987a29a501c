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

async function waitUntil(description, isReady) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady())) {
    if (Date.now() > deadline) {
      throw new Error(
        `${description} was not ready after ${STARTUP_TIMEOUT_MS} ms`,
      );
    }
    await sleep(100);
  }
}

function isPortOpen(host, port) {
  return new Promise(resolve => {
    const socket = net.connect(port, host, () => {
      socket.destroy();
      resolve(true);
    });
    socket.once('error', () => resolve(false));
  });
}

function waitForPort(host, port) {
  return waitUntil(`${host}:${port}`, () => isPortOpen(host, port));
}

module.exports = {
  LOOPBACK_HOST,
  checkPortIsFree,
  findFreePort,
  waitForPort,
  waitUntil,
};
