import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import SeriesLine from '@components/devices/SeriesLine';
import { Typography } from '@components/ui';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { colors } from '@theme';
import {
  createScale,
  getAxisTicks,
  getValueDomain,
  selectVisibleBuckets,
} from '@utils/charts';
import { formatSensorValue, SENSOR_KINDS } from '@utils/sensors';
import { formatHour } from '@utils/time';

import { MotionBars, RangeBand, ThresholdZone } from './chartLayers';

const HOUR_MS = 60 * 60_000;
const TIME_TICK_HOURS_AGO = [20, 14, 8, 2];
const PLOT_TOP = 10;
const PLOT_BOTTOM = 170;
const VALUE_LABEL_WIDTH = 48;
const TIME_LABEL_WIDTH = 80;

const getValueTicks = (sensor, buckets) => {
  const values = [
    sensor.lowThreshold ?? sensor.value,
    sensor.highThreshold ?? sensor.value,
    ...buckets.flatMap(({ minimum, maximum }) => [minimum, maximum]),
  ];
  return getAxisTicks(
    getValueDomain(values, SENSOR_KINDS[sensor.kind].minimumSpan),
  );
};

// Axis labels keep their size with large text; the figures below the chart scale.
const AxisLabel = props => (
  <Typography
    variant="caption"
    color="textMuted"
    maxFontSizeMultiplier={1}
    {...props}
  />
);

const DayChart = ({ sensor, series, now }) => {
  const { t } = useTranslation();
  const [{ width }, onLayout] = useMeasuredSize();

  const isMotion = sensor.kind === 'motion';
  const plotWidth = Math.max(0, width - (isMotion ? 0 : VALUE_LABEL_WIDTH));
  const timeDomain = [now - 24 * HOUR_MS, now];
  const buckets = selectVisibleBuckets(series, timeDomain);
  const timeTicks = TIME_TICK_HOURS_AGO.map(
    hours => moment(now).startOf('hour') - hours * HOUR_MS,
  );
  const valueTicks = isMotion
    ? [0, Math.max(1, ...buckets.map(({ total }) => total))]
    : getValueTicks(sensor, buckets);
  const scaleX = createScale(timeDomain, [0, plotWidth]);
  const scaleY = createScale(
    [valueTicks[0], valueTicks[valueTicks.length - 1]],
    [PLOT_BOTTOM, PLOT_TOP],
  );
  const plot = { buckets, scaleX, scaleY };

  return (
    <View
      accessible
      role="img"
      aria-label={t('sensors.detail.chart')}
      onLayout={onLayout}
      style={styles.chart}
    >
      <Svg width={width} height={PLOT_BOTTOM + PLOT_TOP}>
        {sensor.highThreshold !== null && (
          <ThresholdZone
            y={scaleY(sensor.highThreshold)}
            edgeY={0}
            width={plotWidth}
          />
        )}
        {sensor.lowThreshold !== null && (
          <ThresholdZone
            y={scaleY(sensor.lowThreshold)}
            edgeY={PLOT_BOTTOM + PLOT_TOP}
            width={plotWidth}
          />
        )}
        {valueTicks.map(value => (
          <Line
            key={value}
            x2={plotWidth}
            y1={scaleY(value)}
            y2={scaleY(value)}
            stroke={colors.text}
            strokeOpacity={0.1}
          />
        ))}
        {isMotion ? (
          <MotionBars {...plot} />
        ) : (
          <>
            <RangeBand {...plot} />
            <SeriesLine {...plot} color={colors.primary} />
          </>
        )}
      </Svg>
      {!isMotion &&
        valueTicks.map(value => (
          <AxisLabel
            key={value}
            align="right"
            style={[styles.valueLabel, { top: scaleY(value) }]}
          >
            {formatSensorValue(sensor.kind, value)}
          </AxisLabel>
        ))}
      {timeTicks.map(time => (
        <AxisLabel
          key={time}
          align="center"
          style={[styles.timeLabel, { left: scaleX(time) }]}
        >
          {formatHour(time)}
        </AxisLabel>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { paddingBottom: 22 },
  valueLabel: { marginTop: -9, position: 'absolute', right: 0 },
  timeLabel: {
    bottom: 0,
    marginLeft: -TIME_LABEL_WIDTH / 2,
    position: 'absolute',
    width: TIME_LABEL_WIDTH,
  },
});

export default DayChart;
