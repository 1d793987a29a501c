const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const readline = require('node:readline');
const { ROOT_DIRECTORY } = require('./paths');

const runningChildren = new Set();

/** A command exited with a non-zero status after printing its own diagnosis. */
class CommandError extends Error {}

function spawnChild(command, args, { env, cwd = ROOT_DIRECTORY, ...options }) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    ...options,
  });
  child.once('spawn', () => runningChildren.add(child));
  child.once('exit', () => runningChildren.delete(child));
  return child;
}

async function stopChild(child, signal = 'SIGTERM') {
  if (!runningChildren.has(child)) {
    return;
  }
  const killTimer = setTimeout(() => child.kill('SIGKILL'), 6_000);
  child.kill(signal);
  await once(child, 'exit');
  clearTimeout(killTimer);
}

async function stopAllChildren() {
  await Promise.all([...runningChildren].map(child => stopChild(child)));
}

/** Runs a command to completion on this process's terminal. */
async function runCommand(command, args, { env, cwd } = {}) {
  const child = spawnChild(command, args, { env, cwd, stdio: 'inherit' });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new CommandError(
      `${path.basename(command)} exited with ${exitCode ?? signal}`,
    );
  }
}

/**
 * Starts a long-running process and passes each line of its output to `writeLog`.
 * An exit that `stop` did not request terminates the script. `options` go to `spawn`.
 */
function startService({ name, command, args, writeLog, ...options }) {
  const child = spawnChild(command, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    readline.createInterface({ input }).on('line', line => {
      // After a stop request the output is only shutdown notices and interrupt tracebacks.
      if (!child.killed) {
        writeLog(`[${name}] ${line}`);
      }
    });
  }
  // After a failed spawn, `close` follows and stops the other processes.
  child.once('error', error => console.error(error.message));
  child.once('close', (exitCode, signal) => {
    if (!child.killed) {
      console.error(`The ${name} process exited with ${exitCode ?? signal}.`);
      process.kill(process.pid, 'SIGTERM');
    }
  });
  return { pid: child.pid, stop: signal => stopChild(child, signal) };
}

/** Empties `file` and returns a `writeLog` function that appends to it. */
function createLogWriter(file) {
  const descriptor = fs.openSync(file, 'w');
  return line => fs.writeSync(descriptor, `${line}\n`);
}

module.exports = {
  CommandError,
  createLogWriter,
  runCommand,
  startService,
  stopAllChildren,
};
