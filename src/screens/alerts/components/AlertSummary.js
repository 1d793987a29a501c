import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PhoneButton from '@components/alerts/PhoneButton';
import { Card, NameText, StatusChip, Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { usePhoneFallback } from '@hooks/usePhoneFallback';
import { radii, spacing } from '@theme';
import { ALERT_TONES } from '@utils/alertText';
import { getShortName } from '@utils/names';
import CallBackButton from './CallBackButton';
import PatientAvatar from './PatientAvatar';
import ResponseButtons from './ResponseButtons';
import WaitingTime from './WaitingTime';

const StateChip = ({ alert }) => {
  const { t } = useTranslation();
  const chipProps =
    alert.state === 'closed'
      ? {
          icon: 'check-circle',
          tone: 'success',
          label: t('alerts.state.closed'),
        }
      : {
          icon: 'account-check',
          tone: 'primary',
          label: t('alerts.list.response.acknowledged', {
            name: getShortName(alert.ackByName),
          }),
        };
  return <StatusChip style={styles.chip} {...chipProps} />;
};

/** A video call stays available while the patient is offline, because a push can wake their device. */
const FollowUpButtons = ({ alert }) => {
  const { t } = useTranslation();
  const { isOffline, phoneNumber } = usePhoneFallback(alert.patientId);
  const buttonProps = { size: 'small', style: styles.button };
  return (
    <View style={styles.buttons}>
      {phoneNumber && (
        <PhoneButton phoneNumber={phoneNumber} {...buttonProps} />
      )}
      <CallBackButton
        alert={alert}
        label={t(phoneNumber ? 'calls.incoming.videoCall' : 'alerts.callBack')}
        variant={isOffline ? 'outlined' : 'primary'}
        {...buttonProps}
      />
    </View>
  );
};

const AlertSummary = ({ alert }) => {
  const { hasLargeText } = useLayout();
  const isOpen = alert.state === 'open';

  return (
    <Card tone={isOpen ? ALERT_TONES[alert.kind] : undefined}>
      <View style={styles.header}>
        {!hasLargeText && <PatientAvatar alert={alert} size={56} />}
        <View style={styles.texts}>
          <NameText variant="heading" name={alert.patientName} />
          <Typography variant="small" color="textMuted">
            {alert.sourceLabel}
          </Typography>
          {isOpen ? (
            <WaitingTime alert={alert} variant="bodyStrong" color="danger" />
          ) : (
            <StateChip alert={alert} />
          )}
        </View>
      </View>
      {isOpen && <ResponseButtons alert={alert} size="small" />}
      {alert.state === 'acknowledged' && <FollowUpButtons alert={alert} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  chip: { borderRadius: radii.lg, marginTop: spacing.xxs },
});

export default AlertSummary;
