import { useState } from 'react';
import ActiveCallScreen from './ActiveCallScreen';
import CallOutcomeScreen from './CallOutcomeScreen';
import IncomingCallScreen from './IncomingCallScreen';
import OutgoingCallScreen from './OutgoingCallScreen';
import WaitingCallBadge from './WaitingCallBadge';

const StaffCallView = ({ currentCall, incomingCalls, outcome }) => {
  const [expandedCallId, setExpandedCallId] = useState(null);
  const [call, waitingCall] = currentCall
    ? [currentCall, ...incomingCalls]
    : incomingCalls;
  if (!call) {
    return outcome && <CallOutcomeScreen outcome={outcome} />;
  }

  const isActive = currentCall?.joinedOthers.length > 0;
  const RingingScreen = currentCall ? OutgoingCallScreen : IncomingCallScreen;
  const CallScreen = isActive ? ActiveCallScreen : RingingScreen;
  const isBadgeExpanded =
    waitingCall?.isEmergency || waitingCall?.id === expandedCallId;
  return (
    <CallScreen
      key={call.id}
      call={call}
      isBadgeExpanded={isBadgeExpanded}
      waitingBadge={
        waitingCall && (
          <WaitingCallBadge
            key={waitingCall.id}
            call={waitingCall}
            holdsCurrentCall={isActive}
            isExpanded={isBadgeExpanded}
            onToggle={() =>
              setExpandedCallId(isBadgeExpanded ? null : waitingCall.id)
            }
          />
        )
      }
    />
  );
};

export default StaffCallView;
