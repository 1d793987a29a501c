/** Replaces spaces and hyphens with their non-breaking forms, which keeps a phone number on one line. */
export const preventLineBreaks = text =>
  text.replaceAll(' ', '\u00a0').replaceAll('-', '\u2011');

const WORD_JOINER = '\u2060';
const JAPANESE_WORD_PATTERN = /[\u3041-\u3096\u30a1-\u30fc\u3400-\u9fff]+/g;

/** Makes a Japanese `name` wrap at its spaces. By default a line can break after any of its characters. */
export const preventWordBreaks = name =>
  name.replace(JAPANESE_WORD_PATTERN, word => [...word].join(WORD_JOINER));
