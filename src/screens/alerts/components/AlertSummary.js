import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, StatusChip, Typography } from '@components/ui';
import { spacing } from '@theme';
import CallBackButton from './CallBackButton';
import PatientAvatar from './PatientAvatar';
import ResponseButtons from './ResponseButtons';
import WaitingTime from './WaitingTime';

const STATE_CHIPS = {
  acknowledged: { icon: 'account-check', tone: 'warning' },
  closed: { icon: 'check-circle', tone: 'success' },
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
      {alert.state === 'acknowledged' && <CallBackButton alert={alert} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
  chip: { marginTop: spacing.xxs },
});

export default AlertSummary;
