/** Runs pytest with the database and Redis addresses of .env. Arguments go to pytest. */
const { resolveProjectPath, resolvePythonTool } = require('./lib/paths');
const { runCommand } = require('./lib/processes');
const { createTemporaryDirectory, runScript } = require('./lib/script');
const { checkDatastores, createServerEnvironment } = require('./lib/server');

// Each process has its own database and connection pool; four fit PostgreSQL's default limit.
const PARALLEL_ARGS = [
  '--numprocesses=logical',
  '--maxprocesses=4',
  '--dist=worksteal',
];

runScript(async () => {
  const env = createServerEnvironment(createTemporaryDirectory());
  await checkDatastores(env);
  const args = [...PARALLEL_ARGS, ...process.argv.slice(2)];
  await runCommand(resolvePythonTool('pytest'), args, {
    cwd: resolveProjectPath('server'),
    env: { DATABASE_URL: env.DATABASE_URL, REDIS_URL: env.REDIS_URL },
  });
});
