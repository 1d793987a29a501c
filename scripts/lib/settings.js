const fs = require('node:fs');
const { parseEnv } = require('node:util');
const { resolveProjectPath } = require('./paths');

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

module.exports = { loadSettings };
