import { i18n } from '@i18n';

const JAPANESE_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]/;
const TITLE_PATTERN =
  /^(dr|mr|mrs|ms|miss|prof|nurse|aunt|uncle|grandma|grandpa)\.?$/i;
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** A list of this many people gets a search field. */
export const MIN_SEARCHABLE_COUNT = 8;

const splitWords = name => name.trim().split(/\s+/);

/** Returns the first name. A name that starts with a title or a Japanese family name stays whole. */
export const getShortName = displayName => {
  const [firstWord] = splitWords(displayName);
  return JAPANESE_PATTERN.test(displayName) || TITLE_PATTERN.test(firstWord)
    ? displayName
    : firstWord;
};

export const getInitials = displayName => {
  const words = splitWords(displayName);
  if (JAPANESE_PATTERN.test(displayName)) {
    return [...words[0]].slice(0, 2).join('');
  }
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
};

/** Returns "Maria, Ken and Dana" in the current language. */
export const formatNameList = names =>
  names.length < 2
    ? names.join('')
    : i18n.t('format.list', {
        others: names.slice(0, -1).join(i18n.t('format.listSeparator')),
        last: names.at(-1),
      });

/** Returns a sort function that orders members by name in the current language. */
export const createNameComparator = () => {
  const collator = new Intl.Collator(i18n.language, { numeric: true });
  return (a, b) => collator.compare(a.displayName, b.displayName);
};

const normalizeForSearch = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\s/g, '')
    .replace(KATAKANA_PATTERN, character =>
      String.fromCharCode(
        character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
      ),
    )
    .toLowerCase();

/** Filters by name, ignoring case, spaces, accents, character width and kana type. */
export const filterByName = (
  items,
  searchText,
  getName = item => item.displayName,
) => {
  const searchKey = normalizeForSearch(searchText);
  return searchKey
    ? items.filter(item =>
        normalizeForSearch(getName(item)).includes(searchKey),
      )
    : items;
};
