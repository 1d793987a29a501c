import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { colors } from '@theme';
import {
  createScale,
  getValueDomain,
  selectVisibleBuckets,
} from '@utils/charts';
import { SENSOR_KINDS } from '@utils/sensors';

import SeriesLine from './SeriesLine';

const PERIOD_MS = 2 * 60 * 60_000;
const HEIGHT = 36;
const INSET = 3;

const Sparkline = ({ sensor, now, color }) => {
  const [{ width }, onLayout] = useMeasuredSize();
  const timeDomain = [now - PERIOD_MS, now];
  const buckets = selectVisibleBuckets(sensor.recentBuckets, timeDomain);
  const valueDomain = getValueDomain(
    buckets.map(({ mean }) => mean),
    SENSOR_KINDS[sensor.kind].minimumSpan,
  );
  const scaleY = createScale(valueDomain, [HEIGHT - INSET, INSET]);

  return (
    <View onLayout={onLayout} style={styles.sparkline}>
      <Svg width={width} height={HEIGHT}>
        {buckets.length === 1 && (
          <Line
            x2={width}
            y1={scaleY(buckets[0].mean)}
            y2={scaleY(buckets[0].mean)}
            stroke={colors.inputBorder}
            strokeDasharray="2 4"
          />
        )}
        <SeriesLine
          buckets={buckets}
          scaleX={createScale(timeDomain, [INSET, width - INSET])}
          scaleY={scaleY}
          color={color}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  sparkline: { height: HEIGHT, marginTop: 'auto' },
});

export default Sparkline;
