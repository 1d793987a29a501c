const { randomBytes } = require('node:crypto');
const { LOOPBACK_HOST, findFreePort } = require('./network');
const { addCleanupTask, createTemporaryDirectory } = require('./script');
const {
  createDatastores,
  createServerEnvironment,
  deleteDatastores,
  migrateDatabase,
  startWebServer,
  startWorkers,
} = require('./server');
const { loadDatabaseUrl } = require('./settings');

/**
 * Starts the server and its workers on a new database, port, Redis key prefix and media directory,
 * all of which are deleted when the enclosing `runScript` ends.
 */
async function startTemporaryServer({ overrides, writeLog, wsgiApp }) {
  const name = `kinbell_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = loadDatabaseUrl();
  databaseUrl.pathname = `/${name}`;
  const env = createServerEnvironment(createTemporaryDirectory(), {
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: name,
    DEV_RATE_LIMITS: 'off',
    ...overrides,
  });

  await createDatastores(env);
  addCleanupTask(() => deleteDatastores(env));
  await migrateDatabase(env);

  const port = await findFreePort();
  const url = `http://${LOOPBACK_HOST}:${port}`;
  env.PUBLIC_URL = url;
  const workers = startWorkers({ env, writeLog });
  const web = await startWebServer({ env, port, writeLog, wsgiApp });
  return { env, port, url, services: { web, ...workers } };
}

module.exports = { startTemporaryServer };
