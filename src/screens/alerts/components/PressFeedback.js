import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Typography } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useLayout } from '@hooks/useLayout';
import { useOpenAlerts } from '@hooks/useOpenAlerts';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';
import { setChimePlaying, useButtonFeedbackStore } from '@store/buttonStore';
import { selectCurrentCall, useCallStore } from '@store/callStore';
import { sizes, spacing } from '@theme';
import CallBanner from './CallBanner';

const InCallNotice = () => {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const title = t('alerts.patient.alertingInCall');
  useVoiceOverAnnouncement(title);
  return (
    <CallBanner
      tone="warning"
      style={[styles.notice, !isCompact && styles.overscanNotice]}
    >
      <Icon name="bell-ring" size={isCompact ? 28 : 36} color="warning" />
      <Typography variant={isCompact ? 'patientLabel' : 'patientHeading'}>
        {title}
      </Typography>
    </CallBanner>
  );
};

/** Confirms a press to the patient: a chime, and a notice while a call covers the home screen. */
const PressFeedback = () => {
  const { soundPlayer, crashReporter } = useAdapters();
  const isChimePlaying = useButtonFeedbackStore(state => state.isChimePlaying);
  const isAlertingStaff = useOpenAlerts().some(alert => alert.isEscalated);
  const isInCall = useCallStore(
    state => selectCurrentCall(state)?.state === 'active',
  );

  const handleChimeError = error => {
    setChimePlaying(false);
    crashReporter.recordError(error);
  };

  return (
    <>
      {isChimePlaying && (
        <soundPlayer.SoundPlayer
          source="chime"
          overlapsCall={isInCall}
          onEnd={() => setChimePlaying(false)}
          onError={handleChimeError}
        />
      )}
      {isInCall && isAlertingStaff && <InCallNotice />}
    </>
  );
};

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  overscanNotice: {
    paddingBottom: spacing.lg,
    paddingTop: sizes.overscanVertical,
  },
});

export default PressFeedback;
