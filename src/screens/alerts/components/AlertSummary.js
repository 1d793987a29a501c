import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PhoneButton from '@components/alerts/PhoneButton';
import { Card, StatusChip, Typography } from '@components/ui';
import { usePhoneFallback } from '@hooks/usePhoneFallback';
import { spacing } from '@theme';
import CallBackButton from './CallBackButton';
import PatientAvatar from './PatientAvatar';
import ResponseButtons from './ResponseButtons';
import WaitingTime from './WaitingTime';

const STATE_CHIPS = {
  acknowledged: { icon: 'account-check', tone: 'warning' },
  closed: { icon: 'check-circle', tone: 'success' },
};

/** Call back stays available while the patient is offline, because a push can wake their device. */
const FollowUpButtons = ({ alert }) => {
  const { isOffline, phoneNumber } = usePhoneFallback(alert.patientId);
  const buttonProps = { size: 'small', style: styles.button };
  return (
    <View style={styles.buttons}>
      {phoneNumber && (
        <PhoneButton phoneNumber={phoneNumber} {...buttonProps} />
      )}
      <CallBackButton
        alert={alert}
        variant={isOffline ? 'outlined' : 'primary'}
        {...buttonProps}
      />
    </View>
  );
};

const AlertSummary = ({ alert }) => {
  const { t } = useTranslation();
  const isOpen = alert.state === 'open';

  return (
    <Card tone={isOpen ? 'danger' : undefined}>
      <View style={styles.header}>
        <PatientAvatar alert={alert} size={64} />
        <View style={styles.texts}>
          <Typography variant="heading">{alert.patientName}</Typography>
          <Typography variant="small" color="textMuted">
            {alert.sourceLabel}
          </Typography>
          {isOpen ? (
            <WaitingTime alert={alert} variant="bodyStrong" color="danger" />
          ) : (
            <StatusChip
              label={t(`alerts.state.${alert.state}`)}
              style={styles.chip}
              {...STATE_CHIPS[alert.state]}
            />
          )}
        </View>
      </View>
      {isOpen && <ResponseButtons alert={alert} size="small" />}
      {alert.state === 'acknowledged' && <FollowUpButtons alert={alert} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  chip: { marginTop: spacing.xxs },
});

export default AlertSummary;
