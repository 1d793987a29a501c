import { preventWordBreaks } from '@utils/lineBreaks';

test.each([
  ['佐藤 ハル', '佐\u2060藤 ハ\u2060ル'],
  ['Haru Sato', 'Haru Sato'],
])('%s can wrap only at its space', (name, expected) => {
  expect(preventWordBreaks(name)).toBe(expected);
});
