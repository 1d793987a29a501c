import { StyleSheet, View } from 'react-native';

import { spacing } from '@theme';
import { SENSOR_KINDS } from '@utils/sensors';

import { Card, Icon, StatusChip, Typography } from '../ui';
import ReadingValue from './ReadingValue';
import Sparkline from './Sparkline';
import { useSensorDisplay } from './useSensorDisplay';

/** `hasDeviceLabel` tells apart two sensors of the same kind. */
const SensorCard = ({ sensor, hasDeviceLabel, onPress }) => {
  const { now, title, reading, chip, lineColor } = useSensorDisplay(sensor);

  return (
    <Card
      accessibilityLabel={`${title}, ${reading.value} ${reading.unit}, ${chip.label}`}
      accessibilityHint={sensor.deviceLabel}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <Icon
          name={SENSOR_KINDS[sensor.kind].icon}
          size={20}
          color="textMuted"
        />
        <Typography
          variant="small"
          color="textMuted"
          numberOfLines={2}
          style={styles.title}
        >
          {hasDeviceLabel ? `${title} · ${sensor.deviceLabel}` : title}
        </Typography>
      </View>
      <ReadingValue {...reading} />
      <Sparkline sensor={sensor} now={now} color={lineColor} />
      <View style={styles.status}>
        <StatusChip {...chip} style={styles.chip} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: 14 },
  header: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  title: { flex: 1 },
  // Uses some of the card's padding, so that the chip stays on one line at 360 dp.
  status: { marginRight: -10 },
  chip: { paddingHorizontal: spacing.sm },
});

export default SensorCard;
