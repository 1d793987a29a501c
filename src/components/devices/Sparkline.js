import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useMeasuredSize } from '@hooks/useMeasuredSize';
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

  return (
    <View onLayout={onLayout} style={styles.sparkline}>
      <Svg width={width} height={HEIGHT}>
        <SeriesLine
          buckets={buckets}
          scaleX={createScale(timeDomain, [INSET, width - INSET])}
          scaleY={createScale(valueDomain, [HEIGHT - INSET, INSET])}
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
