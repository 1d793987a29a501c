/** Replaces spaces and hyphens with their non-breaking forms, which keeps a phone number on one line. */
export const preventLineBreaks = text =>
  text.replaceAll(' ', '\u00a0').replaceAll('-', '\u2011');
