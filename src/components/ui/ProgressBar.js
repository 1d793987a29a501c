import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '@theme';

/** `progress` runs from 0 to 1. */
const ProgressBar = ({ progress, label, tone = 'primary', style }) => {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          { backgroundColor: tones[tone].foreground, width: `${percent}%` },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { backgroundColor: colors.surfaceMuted, borderRadius: radii.pill },
  fill: { borderRadius: radii.pill, height: 8 },
});

export default ProgressBar;
