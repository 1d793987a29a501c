/** Replaces spaces and hyphens with their non-breaking forms, which keeps a phone number on one line. */
export const preventLineBreaks = text =>
  text.replaceAll(' ', '\u00a0').replaceAll('-', '\u2011');

const WORD_JOINER = '\u2060';
const JAPANESE_WORD_PATTERN = /[\u3041-\u3096\u30a1-\u30fc\u3400-\u9fff]+/g;

/** Makes a Japanese `name` wrap at its spaces. By default a line can break after any of its characters. */
export const preventWordBreaks = name =>
  name.replace(JAPANESE_WORD_PATTERN, word => [...word].join(WORD_JOINER));

const FULL_WIDTH_START = 0x2e80;
// Slightly above the average width of a bold Latin letter in the system fonts.
const LATIN_LETTER_EM = 0.55;
// A line can also break after a hyphen.
const WORD_PATTERN = /[^\s-]*-|[^\s-]+/g;

export const isFullWidth = character =>
  character.codePointAt(0) >= FULL_WIDTH_START;

const estimateWordEm = word =>
  [...word].reduce(
    (width, character) =>
      width + (isFullWidth(character) ? 1 : LATIN_LETTER_EM),
    0,
  );

/** Returns the approximate width of the longest word in `text`, in units of the font size. */
export const estimateLongestWordEm = text =>
  Math.max(0, ...(text.match(WORD_PATTERN) ?? []).map(estimateWordEm));
