const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { dependencies } = require('../../package.json');
const {
  ROOT_DIRECTORY,
  resolveNodeTool,
  resolveProjectPath,
} = require('../lib/paths');

function runReactNativeCli(...args) {
  return execFileSync(resolveNodeTool('react-native'), args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

function hasNativeCode(packageName) {
  return fs
    .readdirSync(resolveProjectPath('node_modules', packageName))
    .includes('android');
}

function checkAutolinking() {
  const config = JSON.parse(runReactNativeCli('config'));
  // Firebase is linked only once a deployment adds its configuration files.
  const packageNames = Object.keys(dependencies)
    .filter(
      name =>
        name !== 'react-native' && !name.startsWith('@react-native-firebase/'),
    )
    .filter(hasNativeCode);
  for (const platform of ['android', 'ios']) {
    assert.ok(config.project[platform], `No ${platform} project was found`);
    for (const name of packageNames) {
      assert.ok(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
}

function checkCodegen(outputDirectory) {
  runReactNativeCli('codegen', `--outputPath=${outputDirectory}`);
  const files = fs.readdirSync(outputDirectory, { recursive: true });
  for (const extension of ['.java', '.mm']) {
    assert.ok(
      files.some(file => file.endsWith(extension)),
      `Codegen wrote no ${extension} file`,
    );
  }
}

module.exports = { checkAutolinking, checkCodegen };
