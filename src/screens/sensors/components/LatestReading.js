import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ReadingValue from '@components/devices/ReadingValue';
import { useSensorDisplay } from '@components/devices/useSensorDisplay';
import { Card, StatusChip, Typography } from '@components/ui';
import { spacing } from '@theme';
import { formatDateTime } from '@utils/time';

const LatestReading = ({ sensor }) => {
  const { t } = useTranslation();
  const { now, reading, chip } = useSensorDisplay(sensor);

  return (
    <Card style={styles.card}>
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
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  reading: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  chip: { alignSelf: 'center' },
});

export default LatestReading;
