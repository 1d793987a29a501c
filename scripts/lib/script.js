const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { CommandError, stopAllChildren } = require('./processes');

const cleanupTasks = [];

/** A missing prerequisite. The message is one line that says what to do, and is printed without a stack. */
class SetupError extends Error {}

/** Registers a task that runs after the script's child processes have stopped, last registered first. */
function addCleanupTask(task) {
  cleanupTasks.push(task);
}

function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'kinbell-'));
  addCleanupTask(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

function reportFailure(error) {
  process.exitCode = 1;
  if (error instanceof SetupError) {
    console.error(error.message);
  } else if (!(error instanceof CommandError)) {
    console.error(error);
  }
}

function waitForTerminationSignal() {
  return new Promise(resolve => {
    for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
      process.on(signal, () => {
        process.exitCode ??= 128 + os.constants.signals[signal];
        resolve();
      });
    }
  });
}

/** Runs `main` until it settles or a signal arrives, then stops every child process and cleans up. */
async function runScript(main) {
  await Promise.race([waitForTerminationSignal(), main()]).catch(reportFailure);
  await stopAllChildren();
  while (cleanupTasks.length > 0) {
    try {
      await cleanupTasks.pop()();
    } catch (error) {
      reportFailure(error);
    }
  }
  // An interrupted `main` may have started another process during cleanup.
  await stopAllChildren();
  process.exit();
}

module.exports = {
  SetupError,
  addCleanupTask,
  createTemporaryDirectory,
  runScript,
  waitForTerminationSignal,
};
