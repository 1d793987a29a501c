import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PhoneButton from '@components/alerts/PhoneButton';
import { Button, Typography } from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { useLayout } from '@hooks/useLayout';
import { usePhoneFallback } from '@hooks/usePhoneFallback';
import { useIsConnected } from '@store/connectionStore';
import { spacing } from '@theme';
import { formatShortNames } from '@utils/callText';
import { navigateTo } from '@utils/navigation';
import { isPatient } from '@utils/roles';
import CallAvatars from '../components/CallAvatars';
import CallHeading from '../components/CallHeading';
import CallStatusLayout from '../components/CallStatusLayout';
import { useOutcomeTimeout } from '../useOutcomeTimeout';

const OUTCOMES = {
  away: { badge: 'away', canRetry: true },
  disconnected: { badge: 'disconnected', canRetry: true },
  connectionLost: { badge: 'disconnected', canRetry: true },
  answeredElsewhere: { badge: 'answered', timeoutMs: 6000 },
};

const CallOutcomeScreen = ({ outcome }) => {
  const { t } = useTranslation();
  const { startCall, dismissOutcome } = useControllers().call;
  const { isLandscape } = useLayout();
  const isConnected = useIsConnected();
  const { type, members } = outcome;
  const { badge, canRetry, timeoutMs } = OUTCOMES[type];
  const textValues = { name: formatShortNames(members), count: members.length };
  const patientId =
    members.length === 1 && isPatient(members[0]) ? members[0].memberId : null;
  const { phoneNumber } = usePhoneFallback(patientId);
  useOutcomeTimeout(outcome, timeoutMs);

  const leaveMessage = () => {
    dismissOutcome();
    navigateTo('ComposeMessage', { patientId });
  };

  return (
    <CallStatusLayout
      onBack={dismissOutcome}
      picture={<CallAvatars members={members} badge={badge} />}
      actions={
        <View style={[styles.actions, isLandscape && styles.landscapeActions]}>
          {phoneNumber && (
            <PhoneButton
              phoneNumber={phoneNumber}
              variant="accent"
              onDialed={dismissOutcome}
            />
          )}
          {canRetry && (
            <Button
              icon="video"
              label={t('calls.outcome.callAgain')}
              variant={phoneNumber ? 'translucent' : 'accent'}
              disabled={!isConnected}
              onPress={() => startCall(members.map(({ memberId }) => memberId))}
            />
          )}
          {patientId && !phoneNumber && (
            <Button
              icon="message-text-outline"
              label={t('calls.outcome.leaveMessage')}
              variant="translucent"
              onPress={leaveMessage}
            />
          )}
          <Button
            hasPreferredFocus
            label={t('common.close')}
            variant={canRetry ? 'textOnDark' : 'translucent'}
            onPress={dismissOutcome}
          />
        </View>
      }
    >
      <CallHeading text={t(`calls.outcome.${type}.title`, textValues)} />
      <Typography
        variant="subheading"
        color="onDarkMuted"
        align="center"
        style={styles.message}
      >
        {t(`calls.outcome.${type}.message`, textValues)}
      </Typography>
    </CallStatusLayout>
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  landscapeActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  message: { fontWeight: '400' },
});

export default CallOutcomeScreen;
