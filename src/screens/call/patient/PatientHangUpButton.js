import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Touchable, Typography } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useControllers } from '@hooks/useControllers';
import { colors, radii, spacing } from '@theme';

/** A press this soon after the button appeared, or after an ignored press, was meant for Call. */
export const REPEATED_PRESS_INTERVAL_MS = 1200;

/**
 * With `isProtected`, a TV's focus starts on a hint above the button, so that OK alone
 * cannot end a call for help.
 */
const PatientHangUpButton = ({
  isProtected,
  variant = 'danger',
  hintStyle,
  buttonStyle,
  style,
}) => {
  const { t } = useTranslation();
  const { isTv } = useAdapters().deviceInfo;
  const { hangUp } = useControllers().call;
  const lastPressTimeRef = useRef(Date.now());

  const handlePress = () => {
    const isRepeated =
      Date.now() - lastPressTimeRef.current < REPEATED_PRESS_INTERVAL_MS;
    lastPressTimeRef.current = Date.now();
    if (!isRepeated) {
      hangUp();
    }
  };

  return (
    <View style={[styles.column, style]}>
      {isTv && isProtected && (
        <Touchable
          hasPreferredFocus
          role="note"
          focusStyle={styles.focusedHint}
          style={[styles.hint, hintStyle]}
        >
          <Typography variant="patientSmall" color="onDark" align="center">
            {t('calls.patient.hangUpHint')}
          </Typography>
        </Touchable>
      )}
      <Button
        isOnDark
        hasPreferredFocus={!isProtected}
        size="patient"
        variant={variant}
        icon="phone-hangup"
        label={t('calls.controls.hangUp')}
        onPress={handlePress}
        focusStyle={styles.focusedButton}
        style={[styles.button, buttonStyle]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  column: { alignSelf: 'center', gap: spacing.md },
  hint: { borderRadius: radii.md, paddingHorizontal: spacing.md },
  focusedHint: { outlineWidth: 0 },
  button: { borderColor: colors.onDark, borderWidth: 2 },
  // The dark halo keeps the white focus ring visible over bright video.
  focusedButton: { boxShadow: `0 0 0 10px ${colors.darkBackground}` },
});

export default PatientHangUpButton;
