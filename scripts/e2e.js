/**
 * Runs Playwright against a temporary server and a fresh build of the preview.
 * `--relay` also starts coturn; every other argument goes to `playwright test`.
 */
const fs = require('node:fs');
const path = require('node:path');
const { findChromium } = require('./lib/chromium');
const { findFreePort } = require('./lib/network');
const { resolveNodeTool, resolveProjectPath } = require('./lib/paths');
const { startStaticPreview } = require('./lib/preview');
const { createLogWriter, runCommand } = require('./lib/processes');
const {
  addCleanupTask,
  createTemporaryDirectory,
  runScript,
} = require('./lib/script');
const { startTemporaryServer } = require('./lib/temporaryServer');
const { startTurnServer } = require('./lib/turn');

/** Creates this run's directory under test-results/, which is kept only if the run fails. */
function createOutputDirectory() {
  fs.mkdirSync(resolveProjectPath('test-results'), { recursive: true });
  const directory = fs.mkdtempSync(resolveProjectPath('test-results/run-'));
  addCleanupTask(() => {
    if (process.exitCode) {
      console.error(`Server log and failure screenshots: ${directory}`);
    } else {
      fs.rmSync(directory, { recursive: true });
    }
  });
  return directory;
}

runScript(async () => {
  const args = process.argv.slice(2);
  const chromiumPath = findChromium();
  const outputDirectory = createOutputDirectory();
  const writeLog = createLogWriter(path.join(outputDirectory, 'server.log'));

  const turnEnv = args.includes('--relay')
    ? await startTurnServer({
        port: await findFreePort(),
        dataDirectory: createTemporaryDirectory(),
        writeLog,
      })
    : {};
  const server = await startTemporaryServer({ overrides: turnEnv, writeLog });
  const previewUrl = await startStaticPreview({
    serverUrl: server.url,
    writeLog,
  });

  await runCommand(
    resolveNodeTool('playwright'),
    [
      'test',
      `--output=${path.join(outputDirectory, 'playwright')}`,
      ...args.filter(arg => arg !== '--relay'),
    ],
    {
      env: {
        ...server.env,
        CHROMIUM_PATH: chromiumPath,
        PREVIEW_URL: previewUrl,
        SERVER_URL: server.url,
      },
    },
  );
});
