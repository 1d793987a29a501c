import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Touchable, Typography } from '@components/ui';
import { colors, radii, spacing } from '@theme';

const VARIANTS = {
  translucent: { background: colors.darkControl, foreground: colors.onDark },
  accent: { background: colors.accent, foreground: colors.darkBackground },
  danger: { background: colors.dangerBright, foreground: colors.onDark },
};

/** A captioned round button for dark screens. */
const RoundAction = ({
  icon,
  label,
  variant = 'translucent',
  isLoading = false,
  onPress,
  ...touchableProps
}) => {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      isOnDark
      onPress={isLoading ? undefined : onPress}
      style={styles.action}
      {...touchableProps}
    >
      <View style={[styles.circle, { backgroundColor: background }]}>
        {isLoading ? (
          <ActivityIndicator color={foreground} />
        ) : (
          <Icon name={icon} color={foreground} />
        )}
      </View>
      <Typography
        variant="caption"
        color="onDark"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    borderRadius: radii.md,
    gap: spacing.xs,
    width: 80,
  },
  circle: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: 52,
    justifyContent: 'center',
    width: 52,
  },
});

export default RoundAction;
