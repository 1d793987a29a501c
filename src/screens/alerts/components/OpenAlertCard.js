import { StyleSheet, View } from 'react-native';
import { Card, IconTile, ListRow, Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';
import {
  ALERT_ICONS,
  ALERT_TONES,
  formatAlertSource,
  formatCallStatus,
} from '@utils/alertText';
import ResponseButtons from './ResponseButtons';
import WaitingTime from './WaitingTime';

/** With large text the row has no leading view, so the icon of the alert's kind moves to its end. */
const AlertHeader = ({ alert, onPress }) => {
  const { hasLargeText } = useLayout();
  const kindIcon = (
    <IconTile
      icon={ALERT_ICONS[alert.kind]}
      tone={ALERT_TONES[alert.kind]}
      isFilled
    />
  );
  return (
    <ListRow
      name={alert.patientName}
      subtitle={formatAlertSource(alert)}
      leading={kindIcon}
      trailing={hasLargeText && kindIcon}
      onPress={onPress}
      style={styles.header}
    />
  );
};

const OpenAlertCard = ({ alert, onPress }) => (
  <Card tone={ALERT_TONES[alert.kind]}>
    <AlertHeader alert={alert} onPress={onPress} />
    <View style={styles.status}>
      <WaitingTime
        alert={alert}
        variant="label"
        color={ALERT_TONES[alert.kind]}
      />
      <Typography variant="small" style={styles.callStatus}>
        {formatCallStatus(alert)}
      </Typography>
    </View>
    <ResponseButtons alert={alert} size="small" />
  </Card>
);

const styles = StyleSheet.create({
  header: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  status: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  callStatus: { flexShrink: 1 },
});

export default OpenAlertCard;
