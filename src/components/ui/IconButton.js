import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  tinted: {
    background: colors.primaryTint,
    foreground: colors.primary,
    border: colors.primaryBorder,
  },
  primary: { background: colors.primary, foreground: colors.onDark },
  plain: { background: colors.transparent, foreground: colors.text },
  muted: { background: colors.transparent, foreground: colors.textMuted },
  dangerTinted: { background: colors.dangerTint, foreground: colors.danger },
  translucent: {
    background: colors.darkControl,
    foreground: colors.onDark,
    isOnDark: true,
  },
};

const IconButton = ({
  icon,
  label,
  variant = 'tinted',
  style,
  ...touchableProps
}) => {
  const {
    background,
    foreground,
    border = colors.transparent,
    isOnDark,
  } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      isOnDark={isOnDark}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});

export default IconButton;
