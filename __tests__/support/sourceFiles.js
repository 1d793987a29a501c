import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** Returns each distinct first capture of the global `pattern` in the JavaScript files of src/. */
export const findInSource = pattern => {
  const captures = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => file.endsWith('.js'))
    .flatMap(file => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8').matchAll(
        pattern,
      ),
    ])
    .map(match => match[1]);
  return [...new Set(captures)];
};
