import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, Touchable, Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';
import { sizes, spacing } from '@theme';
import {
  ALERT_ICONS,
  ALERT_TONES,
  formatAlertHeadline,
  formatAlertSource,
} from '@utils/alertText';
import CallBanner from './CallBanner';
import FullScreenAlert from './FullScreenAlert';

/** A banner above the call. Pressing it opens the full-screen alert. */
const InCallAlert = ({ alerts }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const [alert, ...otherAlerts] = alerts;
  const tone = ALERT_TONES[alert.kind];
  const headline = formatAlertHeadline(alert);
  useVoiceOverAnnouncement(headline);

  return isExpanded ? (
    <FullScreenAlert
      alerts={alerts}
      dismissLabel={t('alerts.overlay.backToCall')}
      onDismiss={() => setIsExpanded(false)}
    />
  ) : (
    <CallBanner tone={tone} testID="in-call-alert">
      <Touchable onPress={() => setIsExpanded(true)} style={styles.row}>
        {!hasLargeText && (
          <IconTile
            icon={ALERT_ICONS[alert.kind]}
            tone={tone}
            size={36}
            isFilled
          />
        )}
        <View style={styles.texts}>
          <Typography variant="bodyStrong" style={styles.text}>
            {headline}
          </Typography>
          <Typography variant="small" color="textMuted" style={styles.text}>
            {otherAlerts.length > 0
              ? t('alerts.moreOpen', { count: otherAlerts.length })
              : formatAlertSource(alert)}
          </Typography>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
    </CallBanner>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  texts: {
    alignItems: 'center',
    columnGap: spacing.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  text: { flexShrink: 1 },
});

export default InCallAlert;
