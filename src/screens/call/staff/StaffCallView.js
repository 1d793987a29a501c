import ActiveCallScreen from './ActiveCallScreen';
import CallOutcomeScreen from './CallOutcomeScreen';
import IncomingCallScreen from './IncomingCallScreen';
import OutgoingCallScreen from './OutgoingCallScreen';
import WaitingCallBadge from './WaitingCallBadge';

const StaffCallView = ({ currentCall, incomingCalls, outcome }) => {
  const [call, waitingCall] = currentCall
    ? [currentCall, ...incomingCalls]
    : incomingCalls;
  if (!call) {
    return outcome && <CallOutcomeScreen outcome={outcome} />;
  }

  const isActive = currentCall?.joinedOthers.length > 0;
  const RingingScreen = currentCall ? OutgoingCallScreen : IncomingCallScreen;
  const CallScreen = isActive ? ActiveCallScreen : RingingScreen;
  return (
    <CallScreen
      key={call.id}
      call={call}
      waitingBadge={
        waitingCall && (
          <WaitingCallBadge
            key={waitingCall.id}
            call={waitingCall}
            holdsCurrentCall={isActive}
          />
        )
      }
    />
  );
};

export default StaffCallView;
