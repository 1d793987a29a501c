const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { XMLValidator } = require('fast-xml-parser');
const plist = require('plist');
const xcode = require('xcode');
const { resolveProjectPath } = require('../lib/paths');

const PLIST_PATTERN = /\.(entitlements|plist|xcprivacy)$/;
const XML_PATTERN = /\.(entitlements|plist|storyboard|xcprivacy|xml)$/;
const IOS_SOURCE_PATTERN = /\.(m|mm|swift)$/;

function listFiles(directory, pattern) {
  return fs
    .readdirSync(resolveProjectPath(directory), { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => resolveProjectPath(directory, file));
}

function checkXmlFiles() {
  const files = ['android/app/src', 'ios/Kinbell'].flatMap(directory =>
    listFiles(directory, XML_PATTERN),
  );
  for (const file of files) {
    const text = fs.readFileSync(file, 'utf8');
    const { err: error } = XMLValidator.validate(text);
    assert.ok(!error, `${file}:${error?.line}: ${error?.msg}`);
    if (PLIST_PATTERN.test(file)) {
      assert.doesNotThrow(() => plist.parse(text), file);
    }
  }
}

/** Parses the project, and checks that it compiles exactly the source files in ios/Kinbell. */
function checkXcodeProject() {
  const project = xcode
    .project(resolveProjectPath('ios/Kinbell.xcodeproj/project.pbxproj'))
    .parseSync();
  const compiledFiles = project
    .pbxSourcesBuildPhaseObj(project.getFirstTarget().uuid)
    .files.map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
    .map(id => project.pbxFileReferenceSection()[id].path.replaceAll('"', ''));
  const toSortedNames = files => files.map(file => path.basename(file)).sort();
  assert.deepEqual(
    toSortedNames(compiledFiles),
    toSortedNames(listFiles('ios/Kinbell', IOS_SOURCE_PATTERN)),
  );
}

module.exports = { checkXcodeProject, checkXmlFiles };
