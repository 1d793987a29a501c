import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Touchable, Typography } from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { useLayout } from '@hooks/useLayout';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';
import { useIsConnected } from '@store/connectionStore';
import { colors, radii, sizes, spacing } from '@theme';
import { getShortName } from '@utils/names';

/** A second incoming call. Pressing it answers; the first call waits on hold until that one ends. */
const PatientWaitingBadge = ({ call }) => {
  const { t } = useTranslation();
  const { answerCall } = useControllers().call;
  const isConnected = useIsConnected();
  const { width, isLandscape } = useLayout();
  const label = t('calls.patient.incomingTitle', {
    name: getShortName(call.inviter.displayName),
  });
  useVoiceOverAnnouncement(label);

  return (
    <Touchable
      isOnDark
      testID="waiting-call"
      accessibilityLabel={label}
      aria-live="assertive"
      disabled={!isConnected}
      onPress={() => answerCall(call.id)}
      style={[styles.badge, { maxWidth: width * (isLandscape ? 0.36 : 0.62) }]}
    >
      <Icon name="phone-ring" size={36} color="onDark" />
      <Typography variant="patientLabel" color="onDark" style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.success,
    borderColor: colors.onDark,
    borderRadius: radii.xxl,
    borderWidth: 2,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.patientTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});

export default PatientWaitingBadge;
