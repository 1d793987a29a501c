import PatientActiveScreen from './PatientActiveScreen';
import PatientHeldScreen from './PatientHeldScreen';
import PatientIncomingScreen from './PatientIncomingScreen';
import PatientOutcomeScreen from './PatientOutcomeScreen';
import PatientOutgoingScreen from './PatientOutgoingScreen';
import PatientWaitingBadge from './PatientWaitingBadge';

const PatientCallView = ({
  currentCall,
  incomingCalls: [incomingCall],
  outcome,
}) => {
  const isHeld = currentCall?.state === 'held';
  if (incomingCall && (!currentCall || isHeld)) {
    return <PatientIncomingScreen call={incomingCall} />;
  }
  if (!currentCall) {
    return outcome && <PatientOutcomeScreen outcome={outcome} />;
  }
  if (isHeld) {
    return <PatientHeldScreen call={currentCall} />;
  }

  const CallScreen =
    currentCall.joinedOthers.length > 0
      ? PatientActiveScreen
      : PatientOutgoingScreen;
  return (
    <CallScreen
      key={currentCall.id}
      call={currentCall}
      waitingBadge={incomingCall && <PatientWaitingBadge call={incomingCall} />}
    />
  );
};

export default PatientCallView;
