import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Card,
  FontScaleLimit,
  IconTile,
  LIMITED_FONT_SCALE,
  ListRow,
  SlideIn,
} from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import {
  selectCurrentCall,
  selectIncomingCalls,
  selectIsCallRinging,
  useCallStore,
} from '@store/callStore';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';
import { shadows, spacing } from '@theme';
import {
  ALERT_ICONS,
  formatAlertHeadline,
  formatAlertSource,
} from '@utils/alertText';
import FullScreenAlert from './FullScreenAlert';

const CALL_TIMER_HEIGHT = 56;
const WAITING_CALL_BADGE_HEIGHT = 192;

/** The height at the top of the call screen that the banner must leave uncovered. */
const selectReservedHeight = state => {
  if (!selectCurrentCall(state)) {
    return selectIncomingCalls(state).length > 1
      ? WAITING_CALL_BADGE_HEIGHT
      : 0;
  }
  return selectIsCallRinging(state)
    ? WAITING_CALL_BADGE_HEIGHT
    : CALL_TIMER_HEIGHT;
};

/** A banner that leaves the call's controls usable. Pressing it opens the full-screen alert. */
const InCallAlert = ({ alerts }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const { fontScale } = useWindowDimensions();
  const reservedHeight =
    useCallStore(selectReservedHeight) *
    Math.min(Math.max(1, fontScale), LIMITED_FONT_SCALE);
  const top = insets.top + reservedHeight + spacing.xs;
  const [isExpanded, setIsExpanded] = useState(false);
  const [alert, ...otherAlerts] = alerts;
  useVoiceOverAnnouncement(formatAlertHeadline(alert));

  return isExpanded ? (
    <FullScreenAlert
      alerts={alerts}
      dismissLabel={t('alerts.overlay.backToCall')}
      onDismiss={() => setIsExpanded(false)}
    />
  ) : (
    <SlideIn
      offset={-24}
      style={[
        styles.frame,
        isLandscape && styles.landscapeFrame,
        { left: insets.left, top },
      ]}
    >
      <FontScaleLimit>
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
      </FontScaleLimit>
    </SlideIn>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.md, position: 'absolute', width: '100%' },
  // The call's controls are on the right in landscape.
  landscapeFrame: { width: '42%' },
  card: { ...shadows.raised, padding: 0 },
});

export default InCallAlert;
