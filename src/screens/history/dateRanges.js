import { i18n } from '@i18n';
import { formatShortDate } from '@utils/time';

// A date range is `{days}` up to today, `{from, to}` as inclusive ISO dates, or empty.
export const ALL_DATES = {};
export const DEFAULT_DATE_RANGE = { days: 7 };
export const PRESET_DAY_COUNTS = [1, 7, 30];

export const formatDateRange = ({ days, from, to }) => {
  if (days) {
    return days === 1
      ? i18n.t('format.today')
      : i18n.t('history.filter.days', { days });
  }
  if (!from) {
    return i18n.t('history.filter.allDates');
  }
  return from === to
    ? formatShortDate(from)
    : i18n.t('history.filter.range', {
        from: formatShortDate(from),
        to: formatShortDate(to),
      });
};

/** Sets `bound` (`from` or `to`) to `date`. The other bound follows if the two would cross. */
export const setRangeBound = (range, bound, date) => {
  const nextRange = { ...range, [bound]: date };
  return nextRange.from <= nextRange.to ? nextRange : { from: date, to: date };
};
