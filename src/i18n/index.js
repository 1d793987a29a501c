import 'intl-pluralrules';
import { createInstance } from 'i18next';
import moment from 'moment';
import 'moment/locale/ja';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { ja } from './ja';

const DEFAULT_LANGUAGE = 'en';

/** Nests each file under its name, and merges every file's `errors` into one top-level table. */
const buildResource = files => ({
  translation: {
    ...files,
    errors: Object.assign({}, ...Object.values(files).map(file => file.errors)),
  },
});

const resources = { en: buildResource(en), ja: buildResource(ja) };

export const i18n = createInstance();

i18n.on('languageChanged', language => moment.locale(language));
i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Switches to the language of `locale` (such as `ja-JP`), or to English if it has no translation. */
export const applyLanguage = locale => {
  const [languageCode] = locale.split('-');
  const language = languageCode in resources ? languageCode : DEFAULT_LANGUAGE;
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
};
