import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, ListRow } from '@components/ui';
import { shadows } from '@theme';
import {
  ALERT_ICONS,
  formatAlertHeadline,
  formatAlertSource,
} from '@utils/alertText';
import CallBannerFrame from './CallBannerFrame';
import FullScreenAlert from './FullScreenAlert';

/** A banner that leaves the call's controls usable. Pressing it opens the full-screen alert. */
const InCallAlert = ({ alerts }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [alert, ...otherAlerts] = alerts;

  return isExpanded ? (
    <FullScreenAlert
      alerts={alerts}
      dismissLabel={t('alerts.overlay.backToCall')}
      onDismiss={() => setIsExpanded(false)}
    />
  ) : (
    <CallBannerFrame width="form">
      <Card
        tone="danger"
        role="alert"
        aria-live="assertive"
        testID="in-call-alert"
        style={styles.card}
      >
        <ListRow
          title={formatAlertHeadline(alert)}
          subtitle={
            otherAlerts.length > 0
              ? t('alerts.moreOpen', { count: otherAlerts.length })
              : formatAlertSource(alert)
          }
          leading={
            <IconTile
              icon={ALERT_ICONS[alert.kind]}
              tone="danger"
              size={40}
              isFilled
            />
          }
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    </CallBannerFrame>
  );
};

const styles = StyleSheet.create({
  card: { ...shadows.raised, padding: 0 },
});

export default InCallAlert;
