/** Prepares the development database, then runs the server, its workers, Metro and the preview. */
const fs = require('node:fs');
const path = require('node:path');
const {
  LOOPBACK_HOST,
  checkPortIsFree,
  waitForPort,
} = require('./lib/network');
const { resolveNodeTool, resolveProjectPath } = require('./lib/paths');
const { startLivePreview } = require('./lib/preview');
const { createLogWriter, startService } = require('./lib/processes');
const { runScript, waitForTerminationSignal } = require('./lib/script');
const {
  createDatastores,
  createServerEnvironment,
  migrateDatabase,
  seedDatabase,
  startDemoSensors,
  startWebServer,
  startWorkers,
} = require('./lib/server');
const { loadDatabaseUrl, loadSettings } = require('./lib/settings');
const { isCoturnInstalled, startTurnServer } = require('./lib/turn');

const settings = loadSettings();
const host = settings.DEV_HOST;
const serverUrl = `http://${host}:${settings.DEV_SERVER_PORT}`;
const writeLog = console.log;

async function checkPorts() {
  for (const name of ['DEV_SERVER_PORT', 'DEV_METRO_PORT', 'DEV_TURN_PORT']) {
    await checkPortIsFree(host, settings[name], name);
  }
  await checkPortIsFree(
    LOOPBACK_HOST,
    settings.DEV_PREVIEW_PORT,
    'DEV_PREVIEW_PORT',
  );
}

async function startMetro() {
  const port = settings.DEV_METRO_PORT;
  startService({
    name: 'metro',
    command: resolveNodeTool('react-native'),
    args: ['start', '--no-interactive', `--host=${host}`, `--port=${port}`],
    env: { SERVER_URL: serverUrl },
    writeLog,
  });
  await waitForPort(host, port);
}

runScript(async () => {
  const databaseName = loadDatabaseUrl().pathname.slice(1);
  const dataDirectory = resolveProjectPath('.local', databaseName);
  const env = createServerEnvironment(dataDirectory, {
    PUBLIC_URL: serverUrl,
    REDIS_KEY_PREFIX: databaseName,
  });
  await createDatastores(env);
  await checkPorts();
  fs.mkdirSync(dataDirectory, { recursive: true });
  await migrateDatabase(env);
  await seedDatabase(env);

  if (isCoturnInstalled()) {
    const turnEnv = await startTurnServer({
      host,
      port: settings.DEV_TURN_PORT,
      dataDirectory,
      writeLog: createLogWriter(path.join(dataDirectory, 'coturn.log')),
    });
    Object.assign(env, turnEnv);
  }
  startDemoSensors({ env, writeLog });
  startWorkers({ env, writeLog });
  const [previewUrl] = await Promise.all([
    startLivePreview({ port: settings.DEV_PREVIEW_PORT, serverUrl, writeLog }),
    startWebServer({ env, host, port: settings.DEV_SERVER_PORT, writeLog }),
    startMetro(),
  ]);

  console.log(`
Kinbell is running. Ctrl-C stops it.

  Preview  ${previewUrl}
  Server   ${serverUrl}
  TURN     ${env.TURN_URLS ?? 'off (coturn is not installed)'}
  Logins   dev/demoGroup.json
`);
  await waitForTerminationSignal();
});
