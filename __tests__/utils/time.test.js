import { applyLanguage } from '@i18n';
import {
  formatDay,
  formatDuration,
  formatHour,
  formatTime,
  formatTimeAgo,
  formatTimer,
  formatWeekdayDate,
  getDayPeriod,
  setUses24HourClock,
} from '@utils/time';

const NOW = '2027-01-09T21:05:00';

afterEach(() => setUses24HourClock(false));

test.each([
  ['en', false, '9:05 PM'],
  ['en', true, '21:05'],
  ['ja', false, '午後9:05'],
  ['ja', true, '21:05'],
])(
  'in %s with uses24HourClock=%s the time reads %s',
  (language, uses24HourClock, expected) => {
    applyLanguage(language);
    setUses24HourClock(uses24HourClock);

    expect(formatTime(NOW)).toBe(expected);
  },
);

test.each([
  ['en', false, '9 PM'],
  ['en', true, '21:00'],
  ['ja', false, '午後9時'],
  ['ja', true, '21時'],
])(
  'in %s with uses24HourClock=%s the hour reads %s',
  (language, uses24HourClock, expected) => {
    applyLanguage(language);
    setUses24HourClock(uses24HourClock);

    expect(formatHour(NOW)).toBe(expected);
  },
);

test.each([
  ['en', 'Saturday 9 January'],
  ['ja', '1月9日 土曜日'],
])('in %s the date reads %s', (language, expected) => {
  applyLanguage(language);

  expect(formatWeekdayDate(NOW)).toBe(expected);
});

test('a time just before midnight was yesterday, although less than a day ago', () => {
  expect(formatDay('2027-01-08T23:59:00', NOW)).toBe('Yesterday');
});

test.each([
  ['2027-01-09T21:07:00', 'just now'],
  ['2027-01-09T21:04:01', 'just now'],
  ['2027-01-09T20:06:00', '59 min ago'],
  ['2027-01-09T19:00:00', '2 h ago'],
  ['2027-01-08T21:00:00', '1 day ago'],
])('%s was %s', (time, expected) => {
  expect(formatTimeAgo(time, NOW)).toBe(expected);
});

test.each([
  [8, '8 s'],
  [59.6, '1 min'],
  [3599, '1 h'],
  [3900, '1 h 5 min'],
])('a duration of %d seconds reads %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [-1, '00:00'],
  [252, '04:12'],
  [3852, '1:04:12'],
])('a timer at %d seconds reads %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test.each([
  ['05:59', 'night'],
  ['06:00', 'morning'],
  ['12:00', 'afternoon'],
  ['17:00', 'evening'],
  ['21:00', 'night'],
])('%s is in the %s', (time, expected) => {
  expect(getDayPeriod(`2027-01-09T${time}`)).toBe(expected);
});
