import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Touchable, Typography } from '@components/ui';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { colors, radii, sizes, spacing } from '@theme';

const MIN_STACKED_HEIGHT = 230;

const CallButton = ({ disabled, style, ...touchableProps }) => {
  const { t } = useTranslation();
  const [{ height }, onLayout] = useMeasuredSize();
  const isStacked = height >= MIN_STACKED_HEIGHT;

  return (
    <Touchable
      accessibilityLabel={t('patient.home.call')}
      accessibilityHint={t('patient.home.callHint')}
      disabled={disabled}
      focusStyle={styles.focused}
      onLayout={onLayout}
      style={[
        styles.button,
        !isStacked && styles.inline,
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon
        name={disabled ? 'video-off' : 'video'}
        size={isStacked ? 120 : 72}
        color="onDark"
      />
      <Typography
        variant="patientDisplay"
        color="onDark"
        allowFontScaling={false}
      >
        {t('patient.home.call')}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.success,
    borderRadius: radii.huge,
    justifyContent: 'center',
    minHeight: sizes.patientTouchTarget,
  },
  inline: { borderRadius: spacing.xxxl, flexDirection: 'row', gap: spacing.md },
  disabled: { backgroundColor: colors.disabled, opacity: 1 },
  focused: { outlineOffset: 6, outlineWidth: 6 },
});

export default CallButton;
