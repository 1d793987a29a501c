import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ReadingValue from '@components/devices/ReadingValue';
import StatisticRow from '@components/devices/StatisticRow';
import { useSensorDisplay } from '@components/devices/useSensorDisplay';
import {
  Card,
  EmptyState,
  QueryState,
  SectionLabel,
  Skeleton,
  StatusChip,
  Typography,
} from '@components/ui';
import { radii, spacing } from '@theme';
import { formatSensorValue } from '@utils/sensors';
import { formatDateTime } from '@utils/time';

import DayChart from './DayChart';

const computeStatistics = buckets => ({
  minimum: Math.min(...buckets.map(({ minimum }) => minimum)),
  mean: buckets.reduce((sum, { mean }) => sum + mean, 0) / buckets.length,
  maximum: Math.max(...buckets.map(({ maximum }) => maximum)),
});

/** The latest reading, and the chart of the last 24 hours. */
const SensorOverview = ({ sensor, seriesQuery }) => {
  const { t } = useTranslation();
  const { now, reading, chip } = useSensorDisplay(sensor);

  const renderLegend = buckets =>
    sensor.kind === 'motion' ? (
      <Typography variant="small" color="textMuted">
        {t('sensors.detail.motionLegend')}
      </Typography>
    ) : (
      <StatisticRow
        statistics={Object.entries(computeStatistics(buckets)).map(
          ([name, value]) => ({
            label: t(`sensors.detail.${name}`),
            value: formatSensorValue(sensor.kind, value),
          }),
        )}
      />
    );

  return (
    <>
      <Card style={styles.latest}>
        <View style={styles.reading}>
          <ReadingValue {...reading} />
          <StatusChip {...chip} style={styles.chip} />
        </View>
        <Typography variant="small" color="textMuted">
          {t('sensors.detail.measuredAt', {
            time: formatDateTime(sensor.measuredAt, now),
          })}
        </Typography>
      </Card>
      <SectionLabel>{t('sensors.detail.chart')}</SectionLabel>
      <QueryState
        isCompact
        query={seriesQuery}
        skeleton={<Skeleton height={280} radius={radii.lg} />}
        empty={
          <EmptyState
            isCompact
            icon="chart-line"
            tone="neutral"
            title={t('sensors.detail.noReadings')}
            message={t('sensors.detail.noReadingsHint')}
          />
        }
      >
        {buckets => (
          <Card>
            <DayChart sensor={sensor} series={buckets} now={now} />
            {renderLegend(buckets)}
          </Card>
        )}
      </QueryState>
    </>
  );
};

const styles = StyleSheet.create({
  latest: { gap: spacing.xs },
  reading: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  chip: { alignSelf: 'center' },
});

export default SensorOverview;
