/** Runs the checks of the Android and iOS builds that need no SDK. */
const { createTemporaryDirectory, runScript } = require('./lib/script');
const { checkBundle } = require('./native/bundle');
const { checkAutolinking, checkCodegen } = require('./native/modules');
const { checkXcodeProject, checkXmlFiles } = require('./native/projectFiles');

const CHECKS = {
  'Manifest, resources and property lists': checkXmlFiles,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  Codegen: () => checkCodegen(createTemporaryDirectory()),
  'Android bundle': () => checkBundle('android', createTemporaryDirectory()),
  'iOS bundle': () => checkBundle('ios', createTemporaryDirectory()),
};

runScript(async () => {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    await runCheck();
    console.log(`✓ ${name}`);
  }
});
