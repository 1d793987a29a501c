import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimit, Icon, Touchable, Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';
import { colors, maxWidths, radii, sizes, spacing } from '@theme';
import { getShortName } from '@utils/names';

/** Switches to `call`, which rings behind the one on screen. `laterCallCount` more ring behind it. */
const NextCallButton = ({ call, laterCallCount, onPress }) => {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const { isEmergency, inviter } = call;
  const status = t(
    call.isUnansweredEmergency
      ? 'calls.next.needsHelp'
      : 'calls.next.isCalling',
  );
  const detail =
    laterCallCount > 0
      ? t('calls.next.withLaterCalls', { status, count: laterCallCount })
      : status;
  const label = `${inviter.displayName} ${detail}`;
  useVoiceOverAnnouncement(label);

  return (
    <FontScaleLimit>
      <View
        testID="waiting-call"
        role="alert"
        aria-live="assertive"
        style={isLandscape ? styles.landscapeFrame : styles.portraitFrame}
      >
        <Touchable
          isOnDark
          accessibilityLabel={t('calls.next.switchLabel', { label })}
          onPress={onPress}
          style={[styles.button, isEmergency && styles.emergency]}
        >
          <Icon
            name={isEmergency ? 'alarm-light' : 'phone-ring'}
            color="onDark"
          />
          <View style={styles.texts}>
            <Typography variant="bodyStrong" color="onDark" numberOfLines={1}>
              {getShortName(inviter.displayName)}
            </Typography>
            <Typography variant="small" color="onDark">
              {detail}
            </Typography>
          </View>
          <View style={styles.action}>
            <Typography variant="label" color="onDark">
              {t('calls.next.switch')}
            </Typography>
          </View>
        </Touchable>
      </View>
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  portraitFrame: { maxWidth: maxWidths.form, width: '100%' },
  landscapeFrame: { width: 264 },
  button: {
    alignItems: 'center',
    backgroundColor: colors.darkControl,
    borderRadius: radii.xxl,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  emergency: {
    backgroundColor: colors.danger,
    borderColor: colors.dangerBorder,
    borderWidth: 1,
  },
  texts: { flex: 1 },
  action: {
    backgroundColor: colors.darkControl,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

export default NextCallButton;
