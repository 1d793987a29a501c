import {
  getSensorStatus,
  parseThreshold,
  summarizeSensors,
} from '@utils/sensors';

const NOW = Date.parse('2027-01-09T12:00:00Z');

test.each([
  ['2027-01-09T11:45:00Z', 'high'],
  ['2027-01-09T11:44:59Z', 'stale'],
])('a high reading from %s is %s at noon', (measuredAt, expected) => {
  expect(getSensorStatus({ measuredAt, level: 'high' }, NOW)).toBe(expected);
});

test('the summary counts a stale reading only as stale', () => {
  const sensors = [
    { level: 'high', measuredAt: '2027-01-09T11:59:00Z' },
    { level: 'low', measuredAt: '2027-01-09T09:00:00Z' },
  ];

  expect(summarizeSensors(sensors, NOW)).toEqual({
    sensorCount: 2,
    highCount: 1,
    lowCount: 0,
    staleCount: 1,
  });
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
