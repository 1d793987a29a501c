import {
  getAxisTicks,
  getValueDomain,
  selectVisibleBuckets,
  splitAtGaps,
} from '@utils/charts';

const parseTime = time => Date.parse(`2027-01-09T${time}:00Z`);
const buildBucket = time => ({ startsAt: `2027-01-09T${time}:00Z` });

test('constant values get a domain of the minimum span', () => {
  expect(getValueDomain([72, 72], 16)).toEqual([64, 80]);
});

test('axis ticks are round and cover the domain', () => {
  expect(getAxisTicks([510, 1620])).toEqual([500, 1000, 1500, 2000]);
});

test('only buckets inside the period are plotted, and none after its end', () => {
  const buckets = ['09:45', '12:00'].map(buildBucket);

  const visible = selectVisibleBuckets(
    buckets,
    ['10:01', '12:01'].map(parseTime),
  );

  expect(visible.map(({ time }) => time)).toEqual([parseTime('12:01')]);
});

test('a line breaks where readings are missing for over an hour', () => {
  const buckets = ['08:00', '09:00', '10:15'].map(time => ({
    time: parseTime(time),
  }));

  expect(splitAtGaps(buckets).map(run => run.length)).toEqual([2, 1]);
});
