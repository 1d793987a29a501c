import { applyLanguage, i18n } from '@i18n';
import { en } from '@i18n/en';
import { findInSource } from '../support/sourceFiles';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

const listEntries = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listEntries(value, `${prefix}${name}.`),
  );

const readTexts = language =>
  new Map(listEntries(i18n.getResourceBundle(language, 'translation')));
const listBaseKeys = texts =>
  [...texts.keys()].map(key => key.replace(PLURAL_SUFFIX, ''));

const english = readTexts('en');
const japanese = readTexts('ja');
const englishKeys = listBaseKeys(english);

test('every English key has a Japanese text', () => {
  // Japanese has one plural form.
  const expectedKeys = [...english.keys()].map(key =>
    key.replace(PLURAL_SUFFIX, '_other'),
  );

  expect(expectedKeys.filter(key => !japanese.get(key))).toEqual([]);
});

test('every Japanese key has an English text', () => {
  expect([...japanese.keys()].filter(key => !english.get(key))).toEqual([]);
});

test('every English plural has a singular', () => {
  const pluralKeys = [...english.keys()].filter(key => key.endsWith('_other'));

  expect(
    pluralKeys.filter(key => !english.has(key.replace(PLURAL_SUFFIX, '_one'))),
  ).toEqual([]);
});

test('every key that the source names is defined', () => {
  const namespaces = ['errors', ...Object.keys(en)].join('|');
  const usedKeys = findInSource(
    new RegExp(`'((?:${namespaces})\\.(?!csv')[\\w.]+)'`, 'g'),
  );

  expect(usedKeys).toContain('common.retry');
  expect(usedKeys.filter(key => !englishKeys.includes(key))).toEqual([]);
});

test('every key that the source builds starts with a defined prefix', () => {
  const prefixes = findInSource(/\bt\(\s*`([\w.]+)\$\{/g);

  expect(prefixes).toContain('people.status.');
  expect(
    prefixes.filter(prefix => !englishKeys.some(key => key.startsWith(prefix))),
  ).toEqual([]);
});

test('no error code is worded in two files', () => {
  const codes = Object.values(en).flatMap(file =>
    Object.keys(file.errors ?? {}),
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});

test.each([
  ['ja-JP', 'ja'],
  ['en-GB', 'en'],
  ['fr-FR', 'en'],
])('the locale %s selects the language %s', (locale, expected) => {
  applyLanguage(locale);

  expect(i18n.language).toBe(expected);
});
