import { StyleSheet, View } from 'react-native';
import { Icon, LIMITED_FONT_SCALE, Typography } from '@components/ui';
import { colors, radii, spacing } from '@theme';

/** Text that stays readable over video. */
const OverlayLabel = ({
  icon,
  iconColor = 'onDark',
  text,
  isLarge = false,
  numberOfLines,
  style,
  ...viewProps
}) => (
  <View
    accessible
    style={[styles.label, isLarge && styles.largeLabel, style]}
    {...viewProps}
  >
    {icon && <Icon name={icon} size={isLarge ? 30 : 18} color={iconColor} />}
    <Typography
      variant={isLarge ? 'patientLabel' : 'bodyStrong'}
      color="onDark"
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      style={styles.text}
    >
      {text}
    </Typography>
  </View>
);

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    borderRadius: radii.md,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  largeLabel: {
    borderRadius: radii.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

export default OverlayLabel;
