import { Line, Polygon, Rect } from 'react-native-svg';

import { colors } from '@theme';
import { BUCKET_MS, splitAtGaps } from '@utils/charts';

/** Tints the out-of-range area between a threshold at `y` and the chart's edge at `edgeY`. */
export const ThresholdZone = ({ y, edgeY, width }) => (
  <>
    <Rect
      y={Math.min(y, edgeY)}
      width={width}
      height={Math.abs(y - edgeY)}
      fill={colors.dangerTint}
    />
    <Line
      x2={width}
      y1={y}
      y2={y}
      stroke={colors.danger}
      strokeDasharray="4 4"
    />
  </>
);

/** Shades each bucket's minimum to maximum, so that a short spike stays visible. */
export const RangeBand = ({ buckets, scaleX, scaleY }) =>
  splitAtGaps(buckets).map(run => {
    const getPoints = name =>
      run.map(bucket => `${scaleX(bucket.time)},${scaleY(bucket[name])}`);
    return (
      <Polygon
        key={run[0].startsAt}
        points={[
          ...getPoints('maximum'),
          ...getPoints('minimum').reverse(),
        ].join(' ')}
        fill={colors.primaryBorder}
        stroke={colors.primaryBorder}
        strokeLinejoin="round"
        strokeWidth={2}
      />
    );
  });

export const MotionBars = ({ buckets, scaleX, scaleY }) => {
  const width = 0.75 * (scaleX(BUCKET_MS) - scaleX(0));
  return buckets.map(({ startsAt, time, total }) => (
    <Rect
      key={startsAt}
      x={scaleX(time) - width}
      y={scaleY(total)}
      width={width}
      height={scaleY(0) - scaleY(total)}
      rx={width / 2}
      fill={colors.primary}
    />
  ));
};
