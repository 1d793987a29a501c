const path = require('node:path');
const { LOOPBACK_HOST, findFreePort, waitForPort } = require('./network');
const { resolveNodeTool } = require('./paths');
const { runCommand, startService } = require('./processes');
const { createTemporaryDirectory } = require('./script');

const VITE_ARGS = ['--config=dev/vite.config.mjs', '--logLevel=error'];

async function startVite(args, { port, env, writeLog }) {
  startService({
    name: 'preview',
    command: resolveNodeTool('vite'),
    args: [...args, ...VITE_ARGS, `--host=${LOOPBACK_HOST}`, `--port=${port}`],
    env,
    writeLog,
  });
  await waitForPort(LOOPBACK_HOST, port);
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Serves the preview from source, reloading on change. Returns its URL. */
function startLivePreview({ port, serverUrl, writeLog }) {
  const env = { SERVER_URL: serverUrl };
  return startVite(['serve'], { port, env, writeLog });
}

/** Serves a fresh build of the preview, which later edits do not affect. Returns its URL. */
async function startStaticPreview({ serverUrl, writeLog }) {
  const directory = createTemporaryDirectory();
  const outputArg = `--outDir=${path.join(directory, 'build')}`;
  const env = {
    SERVER_URL: serverUrl,
    PREVIEW_CACHE_DIRECTORY: path.join(directory, 'cache'),
  };
  await runCommand(
    resolveNodeTool('vite'),
    ['build', outputArg, ...VITE_ARGS],
    { env },
  );
  const port = await findFreePort();
  return startVite(['preview', outputArg], { port, env, writeLog });
}

module.exports = { startLivePreview, startStaticPreview };
