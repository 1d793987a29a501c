import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PatientPhoneButton from '@components/PatientPhoneButton';
import { Icon } from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { useDialableNumber } from '@hooks/useDialableNumber';
import { useOfflineAdvice } from '@hooks/useOfflineAdvice';
import { useIsConnected } from '@store/connectionStore';
import { colors, radii, spacing } from '@theme';
import { formatShortNames } from '@utils/callText';
import CallAvatars, { BADGES } from '../components/CallAvatars';
import CallStatusLayout from '../components/CallStatusLayout';
import { useOutcomeTimeout } from '../useOutcomeTimeout';
import PatientCallButton from './PatientCallButton';
import PatientCallText from './PatientCallText';

// "Call ended" has no button: a late press that was meant for Hang up must not start a call.
const OUTCOMES = {
  away: { badge: 'away', timeoutMs: 12_000, canCall: true },
  disconnected: { badge: 'disconnected', timeoutMs: 12_000, canCall: true },
  connectionLost: { badge: 'disconnected', timeoutMs: 12_000, canCall: true },
  missed: { badge: 'missed', timeoutMs: 12_000, canCall: true },
  ended: { badge: 'ended', timeoutMs: 3000 },
};

const OutcomeIcon = ({ badge }) => {
  const { icon, background, foreground } = BADGES[badge];
  return (
    <View
      testID={`${badge}-icon`}
      style={[styles.icon, { backgroundColor: background }]}
    >
      <Icon name={icon} size={68} color={foreground} />
    </View>
  );
};

const PatientOutcomeScreen = ({ outcome }) => {
  const { t } = useTranslation();
  const { startBroadcast, dismissOutcome } = useControllers().call;
  const isConnected = useIsConnected();
  const offlineAdvice = useOfflineAdvice();
  const dialableNumber = useDialableNumber();
  const { type, members } = outcome;
  const { badge, timeoutMs, canCall } = OUTCOMES[type];
  const hasButton = canCall && (isConnected || dialableNumber !== null);
  const button = dialableNumber ? (
    <PatientPhoneButton
      phoneNumber={dialableNumber}
      style={styles.phoneButton}
    />
  ) : (
    <PatientCallButton onPress={startBroadcast} />
  );
  useOutcomeTimeout(outcome, timeoutMs);

  return (
    <CallStatusLayout
      onBack={dismissOutcome}
      picture={
        members.length > 0 ? (
          <CallAvatars members={members} badge={badge} />
        ) : (
          <OutcomeIcon badge={badge} />
        )
      }
      actions={hasButton && button}
    >
      <PatientCallText
        title={t(`calls.patient.outcome.${type}.title`, {
          name: formatShortNames(members),
        })}
        message={
          canCall &&
          (isConnected
            ? t(`calls.patient.outcome.${type}.message`)
            : offlineAdvice)
        }
      />
    </CallStatusLayout>
  );
};

const styles = StyleSheet.create({
  icon: {
    borderRadius: radii.pill,
    marginBottom: spacing.sm,
    padding: spacing.xxl,
  },
  phoneButton: {
    alignSelf: 'center',
    borderColor: colors.onDark,
    borderWidth: 2,
    maxWidth: 360,
    minHeight: 132,
    width: '100%',
  },
});

export default PatientOutcomeScreen;
