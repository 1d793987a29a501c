import { StyleSheet, View } from 'react-native';
import PhoneButton from '@components/alerts/PhoneButton';
import { useControllers } from '@hooks/useControllers';
import { usePhoneFallback } from '@hooks/usePhoneFallback';
import { colors, spacing } from '@theme';
import AcknowledgeButton from './AcknowledgeButton';
import CallBackButton from './CallBackButton';

const PRIMARY_VARIANTS = { emergency: 'danger', nurseCall: 'primary' };

/**
 * The two responses to an open alert. The primary one is the first that can work: a video call,
 * a phone call, or acknowledging. They stack when their labels do not fit side by side.
 */
const ResponseButtons = ({ alert, size, isOnDark = false, style }) => {
  const { acknowledgeAlert } = useControllers().alert;
  const { isOffline, phoneNumber } = usePhoneFallback(alert.patientId);
  const primaryProps = {
    variant: isOnDark ? 'light' : PRIMARY_VARIANTS[alert.kind],
    hasPreferredFocus: isOnDark,
    size,
    style: styles.button,
  };
  const secondaryProps = {
    variant: isOnDark ? 'translucent' : 'outlined',
    size,
    style: [styles.button, isOnDark && styles.outlinedOnDark],
  };

  return (
    <View style={[styles.buttons, style]}>
      {phoneNumber ? (
        <PhoneButton
          phoneNumber={phoneNumber}
          onDialed={() => acknowledgeAlert(alert.id)}
          {...primaryProps}
        />
      ) : (
        <CallBackButton
          alert={alert}
          {...(isOffline ? secondaryProps : primaryProps)}
        />
      )}
      <AcknowledgeButton
        alert={alert}
        {...(isOffline && !phoneNumber ? primaryProps : secondaryProps)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  outlinedOnDark: { borderColor: colors.onDark },
});

export default ResponseButtons;
