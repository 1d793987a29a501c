const FULL_WIDTH_START = 0x2e80;
const ELLIPSIS = '…';
// Spaces are kept with the preceding word, and Japanese punctuation with its clause.
const SEGMENT_PATTERN = /[^\s、。！？]{1,20}[\s、。！？]*|[\s、。！？]+/gu;

/** Returns the width of `text` in Latin letters. A full-width character or an emoji counts two. */
const measureText = text =>
  [...text].reduce(
    (width, character) =>
      width + (character.codePointAt(0) >= FULL_WIDTH_START ? 2 : 1),
    0,
  );

/** Splits `text` between words into pages of at most `maxWidth`, marking each break with "…". */
export const splitIntoPages = (text, maxWidth) => {
  const pages = [''];
  for (const segment of text.match(SEGMENT_PATTERN) ?? []) {
    if (measureText(pages.at(-1) + segment.trimEnd()) > maxWidth) {
      pages.push('');
    }
    pages[pages.length - 1] += segment;
  }
  return pages.map((page, index) =>
    [
      index > 0 ? ELLIPSIS : '',
      page.trimEnd(),
      index < pages.length - 1 ? ELLIPSIS : '',
    ].join(''),
  );
};
