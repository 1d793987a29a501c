const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const resolveProjectPath = (...segments) =>
  path.join(ROOT_DIRECTORY, ...segments);

const resolveNodeTool = name => resolveProjectPath('node_modules/.bin', name);

/** Outside server/, run a tool with `python -m`: `poetry -C server` writes relative shebangs. */
const resolvePythonTool = name => resolveProjectPath('server/.venv/bin', name);

module.exports = {
  ROOT_DIRECTORY,
  resolveNodeTool,
  resolveProjectPath,
  resolvePythonTool,
};
