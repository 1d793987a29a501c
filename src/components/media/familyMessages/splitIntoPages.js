import { isFullWidth } from '@utils/lineBreaks';

const ELLIPSIS = '…';
const NO_BREAK_SPACE = '\u00a0';
const CLAUSE_PATTERN = /.+?(?:[,.;!?]\s+|[、。！？]+|$)/gu;
// Japanese has no spaces, so a long run of characters is cut into several words.
const WORD_PATTERN = /\S{1,20}\s*/gu;

/** Returns the width of `text` in Latin letters. A full-width character or an emoji counts two. */
const measureText = text =>
  [...text].reduce(
    (width, character) => width + (isFullWidth(character) ? 2 : 1),
    0,
  );

/** Half a clause can mislead, so only one that is wider than a page is split into words. */
const splitIntoSegments = (text, maxWidth) =>
  (text.match(CLAUSE_PATTERN) ?? []).flatMap(clause =>
    measureText(clause) > maxWidth ? clause.match(WORD_PATTERN) : clause,
  );

/** Splits `text` into pages of at most `maxWidth`, marking each break with "…". */
export const splitIntoPages = (text, maxWidth) => {
  const pages = [''];
  for (const segment of splitIntoSegments(text, maxWidth)) {
    if (measureText(pages.at(-1) + segment.trimEnd()) > maxWidth) {
      pages.push('');
    }
    pages[pages.length - 1] += segment;
  }
  return pages.map((page, index) =>
    [
      index > 0 ? `${ELLIPSIS} ` : '',
      page.trimEnd(),
      index < pages.length - 1 ? NO_BREAK_SPACE + ELLIPSIS : '',
    ].join(''),
  );
};
