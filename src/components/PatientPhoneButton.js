import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@theme';
import { openDialer } from './alerts/careLinks';
import { Icon, Touchable, Typography } from './ui';

export const PHONE_BUTTON_MIN_HEIGHT = 112;

/** Opens the dialer with `phoneNumber`. It replaces a patient's Call button while their phone is offline. */
const PatientPhoneButton = ({ phoneNumber, style }) => {
  const { t } = useTranslation();
  const label = t('patient.home.phone');
  const textProps = { color: 'onDark', allowFontScaling: false };

  return (
    <Touchable
      accessibilityLabel={`${label} ${phoneNumber}`}
      onPress={() => openDialer(phoneNumber)}
      style={[styles.button, style]}
    >
      <View style={styles.row}>
        <Icon name="phone" size={56} color="onDark" />
        <Typography variant="patientDisplay" {...textProps}>
          {label}
        </Typography>
      </View>
      <Typography variant="patientLabel" align="center" {...textProps}>
        {phoneNumber}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.success,
    borderRadius: spacing.xxxl,
    justifyContent: 'center',
    minHeight: PHONE_BUTTON_MIN_HEIGHT,
    paddingBottom: spacing.xs,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});

export default PatientPhoneButton;
