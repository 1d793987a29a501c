import { estimateLongestWordEm, preventWordBreaks } from '@utils/lineBreaks';

test.each([
  ['佐藤 ハル', '佐\u2060藤 ハ\u2060ル'],
  ['Haru Sato', 'Haru Sato'],
])('%s can wrap only at its space', (name, expected) => {
  expect(preventWordBreaks(name)).toBe(expected);
});

test.each([
  ['武者小路 エリザベス', 5],
  ['Haru Sato', 2.2],
  ['Lopez-Fitzgerald', 5.5],
  ['', 0],
])('the longest word of "%s" is %d em wide', (text, expected) => {
  expect(estimateLongestWordEm(text)).toBeCloseTo(expected);
});
