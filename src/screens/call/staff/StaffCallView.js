import { useState } from 'react';
import ActiveCallScreen from './ActiveCallScreen';
import CallOutcomeScreen from './CallOutcomeScreen';
import IncomingCalls from './IncomingCalls';
import OutgoingCallScreen from './OutgoingCallScreen';
import WaitingCallBadge from './WaitingCallBadge';

const StaffCallView = ({ currentCall, incomingCalls, outcome }) => {
  const [expandedCallId, setExpandedCallId] = useState(null);
  const [incomingCall] = incomingCalls;
  if (!currentCall && incomingCall) {
    // A new key discards the user's selection, so that an emergency replaces an ordinary call.
    return (
      <IncomingCalls
        key={incomingCall.isUnansweredEmergency}
        calls={incomingCalls}
      />
    );
  }
  if (!currentCall) {
    return outcome && <CallOutcomeScreen outcome={outcome} />;
  }

  const isActive = currentCall.joinedOthers.length > 0;
  const CallScreen = isActive ? ActiveCallScreen : OutgoingCallScreen;
  const isBadgeExpanded =
    incomingCall?.isEmergency || incomingCall?.id === expandedCallId;
  return (
    <CallScreen
      key={currentCall.id}
      call={currentCall}
      isBadgeExpanded={isBadgeExpanded}
      waitingBadge={
        incomingCall && (
          <WaitingCallBadge
            key={incomingCall.id}
            call={incomingCall}
            holdsCurrentCall={isActive}
            isExpanded={isBadgeExpanded}
            onToggle={() =>
              setExpandedCallId(isBadgeExpanded ? null : incomingCall.id)
            }
          />
        )
      }
    />
  );
};

export default StaffCallView;
