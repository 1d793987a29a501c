import { useTranslation } from 'react-i18next';

import StatisticRow from '@components/devices/StatisticRow';
import {
  Card,
  EmptyState,
  QueryState,
  SectionLabel,
  Skeleton,
  Typography,
} from '@components/ui';
import { useServerNow } from '@hooks/useServerNow';
import { radii } from '@theme';
import { formatSensorValue } from '@utils/sensors';

import DayChart from './DayChart';

const computeStatistics = buckets => ({
  minimum: Math.min(...buckets.map(({ minimum }) => minimum)),
  mean: buckets.reduce((sum, { mean }) => sum + mean, 0) / buckets.length,
  maximum: Math.max(...buckets.map(({ maximum }) => maximum)),
});

/** The chart of the last 24 hours, with its statistics. */
const DaySummary = ({ sensor, seriesQuery }) => {
  const { t } = useTranslation();
  const now = useServerNow();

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

export default DaySummary;
