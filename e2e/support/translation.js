import fs from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

/** Returns the app's `t` for `language`. A missing key throws. */
export function createTranslator(language) {
  const directory = path.join(__dirname, '../../src/i18n', language);
  const translation = Object.fromEntries(
    fs
      .readdirSync(directory)
      .filter(file => file.endsWith('.json'))
      .map(file => [
        path.parse(file).name,
        require(path.join(directory, file)),
      ]),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: key => {
      throw new Error(`src/i18n/${language} has no key "${key}"`);
    },
  });
  return i18n.t;
}
