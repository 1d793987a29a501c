import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PatientNotice from '@components/PatientNotice';
import { useAdapters } from '@hooks/useAdapters';
import { useOpenAlerts } from '@hooks/useOpenAlerts';
import { usePatientLayout } from '@hooks/usePatientLayout';
import { setChimePlaying, useButtonFeedbackStore } from '@store/buttonStore';
import {
  selectCurrentCall,
  selectIsCallRinging,
  useCallStore,
} from '@store/callStore';

const InCallNotice = () => {
  const { t } = useTranslation();
  const { paddingTop, paddingRight } = usePatientLayout().padding;
  return (
    <View style={[styles.notice, { right: paddingRight, top: paddingTop }]}>
      <PatientNotice
        icon="bell-ring"
        tone="warning"
        title={t('alerts.patient.alertingInCall')}
      />
    </View>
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
  const hasWaitingCall = useCallStore(selectIsCallRinging);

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
      {isInCall && isAlertingStaff && !hasWaitingCall && <InCallNotice />}
    </>
  );
};

const styles = StyleSheet.create({
  // Leaves the left side to the self-view.
  notice: { maxWidth: 420, position: 'absolute', width: '62%' },
});

export default PressFeedback;
