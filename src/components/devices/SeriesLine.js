import { Circle, Polyline } from 'react-native-svg';

import { splitAtGaps } from '@utils/charts';

/** The SVG line through the buckets' means. An isolated bucket is a dot. */
const SeriesLine = ({ buckets, scaleX, scaleY, color }) =>
  splitAtGaps(buckets).map(run =>
    run.length === 1 ? (
      <Circle
        key={run[0].startsAt}
        cx={scaleX(run[0].time)}
        cy={scaleY(run[0].mean)}
        r={3}
        fill={color}
      />
    ) : (
      <Polyline
        key={run[0].startsAt}
        points={run
          .map(({ time, mean }) => `${scaleX(time)},${scaleY(mean)}`)
          .join(' ')}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={2.5}
      />
    ),
  );

export default SeriesLine;
