const fs = require('node:fs');
const path = require('node:path');
const { LOOPBACK_HOST, waitForPort, waitUntil } = require('./network');
const { resolveProjectPath, resolvePythonTool } = require('./paths');
const { runCommand, startService } = require('./processes');
const { SetupError } = require('./script');
const { loadSettings } = require('./settings');

function checkServerPackages() {
  const tools = ['celery', 'flask', 'gunicorn', 'pytest', 'python'];
  if (!tools.every(tool => fs.existsSync(resolvePythonTool(tool)))) {
    throw new SetupError(
      'The server packages are missing: run `poetry -C server install`.',
    );
  }
}

/** Returns the environment variables of a server that keeps its files in `dataDirectory`. */
function createServerEnvironment(dataDirectory, overrides) {
  checkServerPackages();
  return {
    ...loadSettings(),
    PYTHONPATH: ['server', 'dev/server']
      .map(directory => resolveProjectPath(directory))
      .join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    FLASK_SKIP_DOTENV: '1',
    SECRET_KEY: 'development-only-secret-key-not-for-deployment',
    PUBLIC_URL: `http://${LOOPBACK_HOST}`,
    DEV_DATA_DIRECTORY: dataDirectory,
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    ...overrides,
  };
}

function runPythonModule(args, env) {
  return runCommand(resolvePythonTool('python'), ['-m', ...args], { env });
}

const checkDatastores = env => runPythonModule(['datastores', 'check'], env);

const createDatastores = env => runPythonModule(['datastores', 'create'], env);

const deleteDatastores = env => runPythonModule(['datastores', 'delete'], env);

const migrateDatabase = env =>
  runPythonModule(['flask', '--app=dev_app', 'db', 'upgrade'], env);

const seedDatabase = env =>
  runPythonModule(
    ['seeds', Intl.DateTimeFormat().resolvedOptions().timeZone],
    env,
  );

/** Resolves once the server answers requests. `wsgiApp` is in gunicorn's MODULE:NAME form. */
async function startWebServer({
  env,
  writeLog,
  host = LOOPBACK_HOST,
  port,
  wsgiApp = 'dev_app:start_web_app()',
}) {
  const service = startService({
    name: 'server',
    command: resolvePythonTool('python'),
    args: [
      '-m',
      'gunicorn',
      '--config=server/gunicorn.conf.py',
      `--bind=${host}:${port}`,
      '--log-level=warning',
      // Concurrent servers would share its default path.
      '--no-control-socket',
      wsgiApp,
    ],
    env,
    writeLog,
  });
  await waitForPort(host, port);
  // Gunicorn listens before its worker has loaded the application.
  const readinessUrl = `http://${host}:${port}/health/ready`;
  await waitUntil(readinessUrl, async () => (await fetch(readinessUrl)).ok);
  return service;
}

/** Starts every server process except the web server, and returns them by name. */
function startWorkers({ env, writeLog }) {
  return {
    celery: startService({
      name: 'celery',
      command: resolvePythonTool('python'),
      args: [
        '-m',
        'celery',
        '--app=dev_app:celery',
        '--quiet',
        'worker',
        '--concurrency=2',
        '--beat',
        `--schedule=${path.join(env.DEV_DATA_DIRECTORY, 'beat-schedule')}`,
        '--without-gossip',
        '--without-mingle',
      ],
      env,
      writeLog,
    }),
    recorder: startService({
      name: 'recorder',
      command: resolvePythonTool('python'),
      args: ['-m', 'dev_recorder'],
      env,
      writeLog,
    }),
  };
}

function startDemoSensors({ env, writeLog }) {
  return startService({
    name: 'sensors',
    command: resolvePythonTool('python'),
    args: ['-m', 'demo_sensors'],
    env,
    writeLog,
  });
}

module.exports = {
  checkDatastores,
  createDatastores,
  createServerEnvironment,
  deleteDatastores,
  migrateDatabase,
  runPythonModule,
  seedDatabase,
  startDemoSensors,
  startWebServer,
  startWorkers,
};
