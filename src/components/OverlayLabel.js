import { StyleSheet, View } from 'react-native';
import { Icon, LIMITED_FONT_SCALE, Typography } from '@components/ui';
import { colors, radii, spacing } from '@theme';

/** Text that stays readable over video, with an optional one-line `heading` above it. */
const OverlayLabel = ({
  heading,
  icon,
  iconColor = 'onDark',
  text,
  isLarge = false,
  numberOfLines,
  style,
  ...viewProps
}) => {
  const textProps = {
    variant: isLarge ? 'patientLabel' : 'bodyStrong',
    color: 'onDark',
    maxFontSizeMultiplier: LIMITED_FONT_SCALE,
  };
  return (
    <View
      accessible
      style={[styles.label, isLarge && styles.largeLabel, style]}
      {...viewProps}
    >
      {heading ? (
        <Typography numberOfLines={1} {...textProps}>
          {heading}
        </Typography>
      ) : null}
      <View style={styles.row}>
        {icon && (
          <Icon name={icon} size={isLarge ? 30 : 18} color={iconColor} />
        )}
        <Typography
          numberOfLines={numberOfLines}
          style={styles.text}
          {...textProps}
        >
          {text}
        </Typography>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  label: {
    backgroundColor: colors.scrim,
    borderRadius: radii.md,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  largeLabel: {
    borderRadius: radii.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

export default OverlayLabel;
