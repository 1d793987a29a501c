import { StyleSheet, View } from 'react-native';

import { Typography } from '@components/ui';
import { colors, radii, spacing } from '@theme';

const GatewaySetting = ({ label, value, hint }) => (
  <View style={styles.setting}>
    <Typography variant="label">{label}</Typography>
    <Typography variant="small" selectable style={styles.value}>
      {value}
    </Typography>
    {hint && (
      <Typography variant="small" color="textMuted">
        {hint}
      </Typography>
    )}
  </View>
);

const styles = StyleSheet.create({
  setting: { gap: spacing.xs },
  value: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radii.sm,
    borderWidth: 1,
    // Fits the 36 characters of a secret on one line at 360 dp.
    letterSpacing: -0.25,
    padding: spacing.sm,
  },
});

export default GatewaySetting;
