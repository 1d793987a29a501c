import EmergencyNotice from '@components/alerts/EmergencyNotice';
import { useAdapters } from '@hooks/useAdapters';
import { useOpenAlerts } from '@hooks/useOpenAlerts';
import { setChimePlaying, useButtonFeedbackStore } from '@store/buttonStore';
import { selectCurrentCall, useCallStore } from '@store/callStore';
import CallBannerFrame from './CallBannerFrame';

/** Confirms a press to the patient: a chime, and the home screen's notice while a call covers it. */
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
      {isInCall && isAlertingStaff && (
        <CallBannerFrame width="content">
          <EmergencyNotice />
        </CallBannerFrame>
      )}
    </>
  );
};

export default PressFeedback;
