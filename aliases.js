const path = require('node:path');
const { paths } = require('./jsconfig.json').compilerOptions;

/** The import aliases of jsconfig.json as `{ '@api': '/absolute/src/api' }`, for Babel, ESLint and Vite. */
module.exports = Object.fromEntries(
  Object.entries(paths)
    .filter(([alias]) => !alias.endsWith('/*'))
    .map(([alias, [directory]]) => [alias, path.join(__dirname, directory)]),
);
