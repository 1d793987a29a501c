import { i18n } from '../../src/i18n';

/** Returns the app's `t` for `language`. A missing key throws. */
export function createTranslator(language) {
  return i18n.cloneInstance({
    lng: language,
    fallbackLng: false,
    parseMissingKeyHandler: key => {
      throw new Error(`src/i18n/${language} has no key "${key}"`);
    },
  }).t;
}
