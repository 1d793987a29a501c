export const BUCKET_MS = 15 * 60_000;
// A line is not drawn across a longer period without readings.
const MAX_GAP_MS = 4 * BUCKET_MS;

/** Returns the linear function that maps `domain` onto `range`. */
export const createScale =
  ([domainStart, domainEnd], [rangeStart, rangeEnd]) =>
  value =>
    rangeStart +
    ((value - domainStart) / (domainEnd - domainStart)) *
      (rangeEnd - rangeStart);

/** Returns `[minimum, maximum]` of `values`, widened to at least `minimumSpan`. */
export const getValueDomain = (values, minimumSpan) => {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const padding = Math.max(0, minimumSpan - (maximum - minimum)) / 2;
  return [Math.max(0, minimum - padding), maximum + padding];
};

/** Returns up to six round, evenly spaced values that cover the domain. */
export const getAxisTicks = ([minimum, maximum]) => {
  const minimumStep = (maximum - minimum) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = [1, 2, 5, 10]
    .map(factor => factor * magnitude)
    .find(candidate => candidate >= minimumStep);
  const firstIndex = Math.floor(minimum / step);
  const tickCount = Math.ceil(maximum / step) - firstIndex + 1;
  return Array.from(
    { length: tickCount },
    (_, index) => (firstIndex + index) * step,
  );
};

/** Returns the buckets that overlap the domain, each with the `time` at which to plot it. */
export const selectVisibleBuckets = (buckets, [start, end]) =>
  buckets
    .filter(bucket => Date.parse(bucket.startsAt) + BUCKET_MS > start)
    .map(bucket => {
      const midpoint = Date.parse(bucket.startsAt) + BUCKET_MS / 2;
      return { ...bucket, time: Math.min(Math.max(midpoint, start), end) };
    });

/** Splits visible buckets into runs without a gap. */
export const splitAtGaps = buckets => {
  const runs = [];
  buckets.forEach((bucket, index) => {
    if (index === 0 || bucket.time - buckets[index - 1].time > MAX_GAP_MS) {
      runs.push([]);
    }
    runs[runs.length - 1].push(bucket);
  });
  return runs;
};
