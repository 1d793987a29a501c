const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {
  ROOT_DIRECTORY,
  resolveNodeTool,
  resolveProjectPath,
} = require('../lib/paths');
const { runCommand } = require('../lib/processes');

const DEVELOPMENT_PATH_PATTERN =
  /^(__tests__|bench|dev|e2e|scripts|node_modules\/react-native-web)\//;

/** The hermes-compiler package's binary directories, by `platform-architecture`. */
const HERMES_DIRECTORIES = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

function checkBundleSources(sourceMapPath) {
  const files = JSON.parse(fs.readFileSync(sourceMapPath)).sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  assert.ok(files.includes('App.js'), 'The source map does not list App.js');
  const developmentFiles = files.filter(file =>
    DEVELOPMENT_PATH_PATTERN.test(file),
  );
  assert.ok(
    developmentFiles.length === 0,
    `The release bundle contains development code: ${developmentFiles.join(', ')}`,
  );
}

async function compileWithHermes(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_DIRECTORIES[host]) {
    console.warn(`Hermes compilation skipped: no hermesc binary for ${host}.`);
    return;
  }
  await runCommand(
    resolveProjectPath(
      'node_modules/hermes-compiler/hermesc',
      HERMES_DIRECTORIES[host],
      'hermesc',
    ),
    ['-O', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath],
  );
}

async function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  await runCommand(
    resolveNodeTool('react-native'),
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // The release builds also pass Hermes an unminified bundle.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { env: { SERVER_URL: 'https://kinbell.example.org' } },
  );
  checkBundleSources(`${bundlePath}.map`);
  await compileWithHermes(bundlePath);
}

module.exports = { checkBundle };
