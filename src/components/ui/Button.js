import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { colors, radii, sizes, spacing } from '@theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const VARIANTS = {
  primary: { background: colors.primary, foreground: colors.onDark },
  tinted: {
    background: colors.primaryTint,
    foreground: colors.primary,
    border: colors.primaryBorder,
  },
  outlined: {
    background: colors.surface,
    foreground: colors.text,
    border: colors.inputBorder,
  },
  text: { background: colors.transparent, foreground: colors.primary },
  success: { background: colors.success, foreground: colors.onDark },
  danger: { background: colors.danger, foreground: colors.onDark },
  dangerTinted: {
    background: colors.dangerTint,
    foreground: colors.danger,
    border: colors.dangerBorder,
  },
  accent: {
    background: colors.accent,
    foreground: colors.darkBackground,
    isOnDark: true,
  },
  light: {
    background: colors.surface,
    foreground: colors.text,
    isOnDark: true,
  },
  translucent: {
    background: colors.darkControl,
    foreground: colors.onDark,
    isOnDark: true,
  },
  textOnDark: {
    background: colors.transparent,
    foreground: colors.onDark,
    isOnDark: true,
  },
};

const SIZES = {
  small: { textVariant: 'label', iconSize: 20 },
  medium: { textVariant: 'subheading', iconSize: 22 },
  patient: { textVariant: 'patientHeading', iconSize: 40 },
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const {
    background,
    foreground,
    border = colors.transparent,
    isOnDark,
  } = VARIANTS[variant];
  const { textVariant, iconSize } = SIZES[size];
  // Large text needs the icon's width. Patient text scales too little for that.
  const hasRoomForIcon = !useLayout().hasLargeText || size === 'patient';

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      isOnDark={isOnDark}
      // A loading button stays enabled so that it keeps a remote's focus.
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background, borderColor: border },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={foreground} />}
      {!isLoading && icon && hasRoomForIcon && (
        <Icon name={icon} size={iconSize} color={foreground} />
      )}
      <Typography
        variant={textVariant}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  medium: { minHeight: 54, paddingHorizontal: spacing.xl },
  patient: {
    borderRadius: radii.xxl,
    gap: spacing.md,
    minHeight: sizes.patientTouchTarget,
    paddingHorizontal: spacing.xxxl,
  },
  label: { flexShrink: 1 },
});

export default Button;
