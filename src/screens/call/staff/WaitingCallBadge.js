import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Button,
  FontScaleLimit,
  Icon,
  SlideIn,
  Touchable,
  Typography,
} from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { useLayout } from '@hooks/useLayout';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';
import { useIsConnected } from '@store/connectionStore';
import { colors, maxWidths, radii, shadows, spacing } from '@theme';
import { getShortName } from '@utils/names';

/** A second incoming call, with its actions if `isExpanded`. */
const WaitingCallBadge = ({ call, holdsCurrentCall, isExpanded, onToggle }) => {
  const { t } = useTranslation();
  const { answerCall, declineCall } = useControllers().call;
  const isConnected = useIsConnected();
  const { isLandscape } = useLayout();
  const { isEmergency, inviter } = call;
  const isWide = isExpanded && !isLandscape;
  const textColor = isEmergency ? 'onDark' : 'text';
  const status = t(
    call.isUnansweredEmergency
      ? 'calls.waiting.needsHelp'
      : 'calls.waiting.isCalling',
  );
  const label = `${inviter.displayName} ${status}`;
  useVoiceOverAnnouncement(label);

  return (
    <FontScaleLimit>
      <SlideIn
        offset={-24}
        testID="waiting-call"
        role="alert"
        aria-live="assertive"
        style={[
          styles.badge,
          isWide && styles.wideBadge,
          isEmergency && styles.emergency,
        ]}
      >
        <Touchable
          accessibilityLabel={label}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.summary}
        >
          <Avatar member={inviter} size={40} />
          <View style={styles.texts}>
            <Typography
              variant="bodyStrong"
              color={textColor}
              numberOfLines={1}
            >
              {getShortName(inviter.displayName)}
            </Typography>
            <Typography variant="small" color={textColor}>
              {status}
            </Typography>
          </View>
          <Icon
            name={isEmergency ? 'alarm-light' : 'phone-ring'}
            color={isEmergency ? 'onDark' : 'success'}
          />
        </Touchable>
        {isExpanded && (
          <View style={[styles.actions, isWide && styles.actionRow]}>
            <Button
              size="small"
              icon="video"
              label={t(
                holdsCurrentCall
                  ? 'calls.waiting.holdAndAnswer'
                  : 'calls.controls.answer',
              )}
              variant={isEmergency ? 'light' : 'success'}
              disabled={!isConnected}
              onPress={() => answerCall(call.id)}
              style={styles.action}
            />
            <Button
              size="small"
              label={t('calls.controls.decline')}
              variant={isEmergency ? 'translucent' : 'dangerTinted'}
              onPress={() => declineCall(call.id)}
              style={styles.action}
            />
          </View>
        )}
      </SlideIn>
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-end',
    backgroundColor: colors.surface,
    borderRadius: 28,
    maxWidth: 216,
    ...shadows.floating,
  },
  wideBadge: { maxWidth: maxWidths.form, width: '100%' },
  emergency: {
    backgroundColor: colors.danger,
    borderColor: colors.dangerBorder,
    borderWidth: 1,
  },
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  actions: { gap: spacing.sm, padding: spacing.sm, paddingTop: 0 },
  actionRow: { flexDirection: 'row-reverse' },
  action: {
    borderRadius: radii.xl,
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
  },
});

export default WaitingCallBadge;
