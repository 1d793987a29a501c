import {
  filterByName,
  formatNameList,
  getInitials,
  getShortName,
} from '@utils/names';

test.each([
  ['Maria Lopez', 'Maria'],
  ['Mum', 'Mum'],
  ['Dr. Park', 'Dr. Park'],
  ['佐藤 ハル', '佐藤 ハル'],
])('the short name of %s is %s', (displayName, expected) => {
  expect(getShortName(displayName)).toBe(expected);
});

test.each([
  ['maria de la Cruz', 'MC'],
  ['Mum', 'M'],
  ['佐藤　ハル', '佐藤'],
  ['𠮷田 一', '𠮷田'],
])('the initials of %s are %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each([
  [[], ''],
  [['Maria'], 'Maria'],
  [['Maria', 'Ken', 'Dana'], 'Maria, Ken and Dana'],
])('the names %j read "%s"', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});

test.each([
  [' LOPEZ ', 'María López'],
  ['ｍａｒｉａ', 'María López'],
  ['はる', '佐藤 ハル'],
  ['ﾊﾙ', '佐藤 ハル'],
  ['佐藤ハル', '佐藤 ハル'],
])('searching for "%s" finds %s', (searchText, expected) => {
  const members = [
    { displayName: 'María López' },
    { displayName: '佐藤 ハル' },
  ];

  expect(filterByName(members, searchText)).toEqual([
    { displayName: expected },
  ]);
});
