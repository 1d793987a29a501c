const { randomUUID } = require('node:crypto');
const path = require('node:path');
const which = require('which');
const { LOOPBACK_HOST, waitForPort } = require('./network');
const { startService } = require('./processes');
const { SetupError } = require('./script');

const isCoturnInstalled = () =>
  which.sync('turnserver', { nothrow: true }) !== null;

/** Starts coturn and returns the environment variables that point the server at it. */
async function startTurnServer({
  host = LOOPBACK_HOST,
  port,
  dataDirectory,
  writeLog,
}) {
  if (!isCoturnInstalled()) {
    throw new SetupError('turnserver is not on PATH: install coturn.');
  }
  const secret = randomUUID();
  startService({
    name: 'coturn',
    command: 'turnserver',
    args: [
      '-n',
      `--listening-ip=${host}`,
      `--listening-port=${port}`,
      `--relay-ip=${host}`,
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=localhost',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      `--pidfile=${path.join(dataDirectory, 'coturn.pid')}`,
      `--userdb=${path.join(dataDirectory, 'coturn.sqlite')}`,
      // A relay that other computers can reach must not forward to this one's loopback services.
      ...(host === LOOPBACK_HOST ? ['--allow-loopback-peers'] : []),
    ],
    writeLog,
  });
  await waitForPort(host, port);
  return { TURN_URLS: `turn:${host}:${port}`, TURN_SECRET: secret };
}

module.exports = { isCoturnInstalled, startTurnServer };
