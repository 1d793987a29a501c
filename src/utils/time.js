import moment from 'moment';
import { i18n } from '@i18n';

let uses24HourClock = false;

export const setUses24HourClock = isEnabled => {
  uses24HourClock = isEnabled;
};

const formatWithPattern = (time, patternKey) =>
  moment(time).locale(i18n.language).format(i18n.t(patternKey));

/** "9:40 AM", or "9:40" on a 24-hour device. */
export const formatTime = time =>
  formatWithPattern(time, uses24HourClock ? 'format.time24' : 'format.time12');

/** "9 AM", or "9:00" on a 24-hour device. */
export const formatHour = time =>
  formatWithPattern(time, uses24HourClock ? 'format.hour24' : 'format.hour12');

/** "9:40", without AM or PM. */
export const formatClockDigits = time =>
  moment(time).format(uses24HourClock ? 'H:mm' : 'h:mm');

/** "9 January 2027". */
export const formatDate = time => formatWithPattern(time, 'format.date');

/** "9 Jan", with the year if it is not the current year. */
export const formatShortDate = time =>
  formatWithPattern(
    time,
    moment(time).isSame(moment(), 'year')
      ? 'format.shortDate'
      : 'format.shortDateWithYear',
  );

/** "Saturday". */
export const formatWeekday = time => formatWithPattern(time, 'format.weekday');

/** "Saturday 9 January". */
export const formatWeekdayDate = time =>
  formatWithPattern(time, 'format.weekdayDate');

/** "Today", "Yesterday", "Tomorrow" or the short date, at the UTC offset of `time` if it is a moment. */
export const formatDay = (time, now = Date.now()) => {
  const nowAtSameOffset = moment(time).add(moment(now).diff(time));
  const dayOffset = moment(time)
    .startOf('day')
    .diff(nowAtSameOffset.startOf('day'), 'days');
  const key = {
    [-1]: 'format.yesterday',
    0: 'format.today',
    1: 'format.tomorrow',
  }[dayOffset];
  return key ? i18n.t(key) : formatShortDate(time);
};

/** "Today, 9:40 AM". */
export const formatDateTime = (time, now) =>
  i18n.t('format.dateTime', {
    day: formatDay(time, now),
    time: formatTime(time),
  });

/** Returns `{unit, amount}`: the age in its largest whole unit. Under a minute, `unit` is `now`. */
export const getAge = (time, now) =>
  ['days', 'hours', 'minutes']
    .map(unit => ({ unit, amount: moment(now).diff(time, unit) }))
    .find(({ amount }) => amount >= 1) ?? { unit: 'now' };

/** "just now", "6 min ago", "2 h ago" or "3 days ago". */
export const formatTimeAgo = (time, now = Date.now()) => {
  const { unit, amount } = getAge(time, now);
  return i18n.t(`format.ago.${unit}`, { count: amount });
};

/** "8 s", "12 min" or "1 h 5 min". */
export const formatDuration = totalSeconds => {
  const seconds = Math.round(totalSeconds);
  if (seconds < 60) {
    return i18n.t('format.duration.seconds', { seconds });
  }
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('format.duration.minutes', { minutes });
  }
  return i18n.t(
    minutes === 0 ? 'format.duration.hours' : 'format.duration.hoursAndMinutes',
    { hours, minutes },
  );
};

/** "04:12" or "1:04:12". */
export const formatTimer = totalSeconds => {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(seconds / 3600);
  const minutesAndSeconds = moment.utc(seconds * 1000).format('mm:ss');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
};

/** Returns `morning` (from 6:00), `afternoon` (12:00), `evening` (17:00) or `night` (21:00). */
export const getDayPeriod = time => {
  const hour = moment(time).hour();
  if (hour < 6 || hour >= 21) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
};
