/** Runs pytest with the database and Redis addresses of .env. Arguments go to pytest. */
const { resolveProjectPath, resolvePythonTool } = require('./lib/paths');
const { runCommand } = require('./lib/processes');
const { createTemporaryDirectory, runScript } = require('./lib/script');
const { checkDatastores, createServerEnvironment } = require('./lib/server');

runScript(async () => {
  const env = createServerEnvironment(createTemporaryDirectory());
  await checkDatastores(env);
  await runCommand(resolvePythonTool('pytest'), process.argv.slice(2), {
    cwd: resolveProjectPath('server'),
    env: { DATABASE_URL: env.DATABASE_URL, REDIS_URL: env.REDIS_URL },
  });
});
