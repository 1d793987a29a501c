import { spawnSync } from 'node:child_process';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../scripts/dev.js');

function runDevScript(env) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [SCRIPT_PATH],
    {
      env: { ...process.env, ...env },
      encoding: 'utf8',
      timeout: 30_000,
    },
  );
  return { status, lines: (stdout + stderr).trim().split('\n') };
}

// This directory contains no server socket.
test.each([
  [
    'PostgreSQL is unreachable',
    { DATABASE_URL: `postgresql:///kinbell?host=${__dirname}` },
  ],
  ['Redis is unreachable', { REDIS_URL: `unix://${__dirname}/redis.sock` }],
  ['DATABASE_URL is invalid', { DATABASE_URL: 'localhost:5432' }],
])('npm run dev exits with one line when %s', (diagnosis, env) => {
  expect(runDevScript(env)).toEqual({
    status: 1,
    lines: [expect.stringContaining(diagnosis)],
  });
});
