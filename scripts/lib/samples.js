const { execFileSync } = require('node:child_process');
const { resolveProjectPath, resolvePythonTool } = require('./paths');

const contentBySampleName = new Map();

/** Returns the bytes of a picture, melody or `video` from dev/server/sample_media. */
function readSample(sampleName) {
  if (!contentBySampleName.has(sampleName)) {
    contentBySampleName.set(
      sampleName,
      execFileSync(
        resolvePythonTool('python'),
        ['-m', 'sample_media', sampleName],
        { cwd: resolveProjectPath('dev/server') },
      ),
    );
  }
  return contentBySampleName.get(sampleName);
}

module.exports = { readSample };
