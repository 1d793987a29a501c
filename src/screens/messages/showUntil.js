import moment from 'moment';

const DEADLINES = {
  hour: now => now.add(1, 'hour'),
  today: now => now.endOf('day'),
  tomorrow: now => now.add(1, 'day').endOf('day'),
  threeDays: now => now.add(3, 'days').endOf('day'),
  week: now => now.add(1, 'week').endOf('day'),
  month: now => now.add(1, 'month').endOf('day'),
};

export const SHOW_PERIODS = Object.keys(DEADLINES);

/** Returns the ISO time at which a message sent now for `period` stops showing. */
export const computeShowUntil = period =>
  DEADLINES[period](moment()).toISOString();
