import { useTranslation } from 'react-i18next';
import { Card, IconTile, ListRow } from '@components/ui';
import { StyleSheet } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { useOpenAlerts } from '@hooks/useOpenAlerts';
import { useServerNow } from '@hooks/useServerNow';
import { spacing } from '@theme';
import {
  ALERT_ICONS,
  ALERT_TONES,
  formatAlertHeadline,
} from '@utils/alertText';
import { navigateTo } from '@utils/navigation';
import { formatTimeAgo } from '@utils/time';

/** Names the most urgent open alert. It opens that alert, or the list if there are several. */
const AlertBanner = () => {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const now = useServerNow(10_000);
  const [alert, ...otherAlerts] = useOpenAlerts();
  if (!alert) {
    return null;
  }

  const tone = ALERT_TONES[alert.kind];
  const rowProps =
    otherAlerts.length > 0
      ? {
          subtitle: t('alerts.moreOpen', { count: otherAlerts.length }),
          onPress: () => navigateTo('Alerts'),
        }
      : {
          subtitle: `${alert.sourceLabel} · ${formatTimeAgo(alert.pressedAt, now)}`,
          onPress: () => navigateTo('AlertDetail', { nurseCallId: alert.id }),
        };

  return (
    <Card tone={tone} aria-live="polite" style={styles.banner}>
      <ListRow
        title={formatAlertHeadline(alert)}
        leading={
          !hasLargeText && (
            <IconTile icon={ALERT_ICONS[alert.kind]} tone={tone} isFilled />
          )
        }
        {...rowProps}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 0, paddingVertical: spacing.xs },
});

export default AlertBanner;
