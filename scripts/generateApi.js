/** Generates server/openapi.json and src/api/schema.d.ts. With --check, fails if either is out of date. */
const fs = require('node:fs');
const path = require('node:path');
const {
  resolveNodeTool,
  resolveProjectPath,
  resolvePythonTool,
} = require('./lib/paths');
const { runCommand } = require('./lib/processes');
const {
  SetupError,
  createTemporaryDirectory,
  runScript,
} = require('./lib/script');
const { createServerEnvironment } = require('./lib/server');

const OPENAPI_FILE = 'server/openapi.json';
const TYPES_FILE = 'src/api/schema.d.ts';

function checkFileIsCurrent(generatedPath, file) {
  const committed = fs.readFileSync(resolveProjectPath(file));
  if (!committed.equals(fs.readFileSync(generatedPath))) {
    throw new SetupError(
      `${file} is out of date: run \`npm run generate:api\`.`,
    );
  }
}

function replaceFile(generatedPath, file) {
  fs.copyFileSync(generatedPath, resolveProjectPath(file));
}

/** Python 3.13 renamed status 422, and the file must be the same on every supported version. */
function normalizeStatusNames(openapiPath) {
  const text = fs
    .readFileSync(openapiPath, 'utf8')
    .replaceAll('UNPROCESSABLE_CONTENT', 'UNPROCESSABLE_ENTITY')
    .replaceAll('Unprocessable Content', 'Unprocessable Entity');
  fs.writeFileSync(openapiPath, text);
}

runScript(async () => {
  const handleOutput = process.argv.includes('--check')
    ? checkFileIsCurrent
    : replaceFile;
  const directory = createTemporaryDirectory();
  const openapiPath = path.join(directory, 'openapi.json');
  const typesPath = path.join(directory, 'schema.d.ts');

  await runCommand(
    resolvePythonTool('python'),
    [
      '-m',
      'flask',
      '--app=kinbell.app',
      'openapi',
      'write',
      '--format=json',
      openapiPath,
    ],
    { env: createServerEnvironment(directory) },
  );
  normalizeStatusNames(openapiPath);
  handleOutput(openapiPath, OPENAPI_FILE);

  await runCommand(resolveNodeTool('openapi-typescript'), [
    OPENAPI_FILE,
    `--output=${typesPath}`,
    '--root-types',
    '--root-types-no-schema-prefix',
  ]);
  handleOutput(typesPath, TYPES_FILE);
});
