import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '@theme';
import Icon from './Icon';
import Typography from './Typography';

const StatusChip = ({ icon, label, tone = 'neutral', style }) => {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }, style]}>
      <Icon name={icon} size={15} color={foreground} />
      <Typography variant="caption" color={foreground} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});

export default StatusChip;
