const fs = require('node:fs');
const { parseEnv } = require('node:util');
const { resolveProjectPath } = require('./paths');
const { SetupError } = require('./script');

const readEnvFile = name =>
  parseEnv(fs.readFileSync(resolveProjectPath(name), 'utf8'));

/** Returns the development settings: the environment overrides .env, which overrides .env.example. */
function loadSettings() {
  return {
    ...readEnvFile('.env.example'),
    ...(fs.existsSync(resolveProjectPath('.env')) && readEnvFile('.env')),
    ...process.env,
  };
}

function loadDatabaseUrl() {
  const url = URL.parse(loadSettings().DATABASE_URL);
  if (!url?.protocol.startsWith('postgres') || url.pathname.length < 2) {
    throw new SetupError(
      'DATABASE_URL is invalid: use the form postgresql://role:password@host/database.',
    );
  }
  return url;
}

module.exports = { loadDatabaseUrl, loadSettings };
