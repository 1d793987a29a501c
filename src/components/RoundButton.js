import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Touchable, Typography } from '@components/ui';
import { colors, radii, spacing } from '@theme';

const VARIANTS = {
  plain: { background: colors.darkControl, foreground: colors.onDark },
  active: { background: colors.onDark, foreground: colors.darkBackground },
  accent: { background: colors.accent, foreground: colors.darkBackground },
  answer: { background: colors.onDark, foreground: colors.success },
  danger: { background: colors.dangerBright, foreground: colors.onDark },
};
// Four captions share a row, so they cannot double in size.
const MAX_CAPTION_SCALE = 1.15;

/** A captioned round button for dark screens. */
const RoundButton = ({
  icon,
  label,
  variant = 'plain',
  isLarge = false,
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      isOnDark
      accessibilityLabel={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.circle,
          isLarge && styles.largeCircle,
          { backgroundColor: background },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator color={foreground} />
        ) : (
          <Icon name={icon} size={isLarge ? 38 : 26} color={foreground} />
        )}
      </View>
      <Typography
        variant={isLarge ? 'subheading' : 'small'}
        color="onDark"
        align="center"
        numberOfLines={isLarge ? 2 : undefined}
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.lg, gap: spacing.xs },
  circle: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: 52,
    justifyContent: 'center',
    width: 52,
  },
  largeCircle: { height: 80, width: 80 },
});

export default RoundButton;
