import { getSensorStatus, parseThreshold } from '@utils/sensors';

const NOW = Date.parse('2027-01-09T12:00:00Z');

test.each([
  ['2027-01-09T11:45:00Z', 'high'],
  ['2027-01-09T11:44:59Z', 'stale'],
])('a high reading from %s is %s at noon', (measuredAt, expected) => {
  expect(getSensorStatus({ measuredAt, level: 'high' }, NOW)).toBe(expected);
});

test.each([
  [' 110 ', 110],
  ['1,500', 1500],
  ['1.500', 1500],
  ['37,5', 37.5],
  ['３７．５', 37.5],
  ['0', 0],
  ['', null],
  ['1e3', NaN],
  ['high', NaN],
])('the typed threshold "%s" is %s', (text, expected) => {
  expect(parseThreshold(text)).toBe(expected);
});
