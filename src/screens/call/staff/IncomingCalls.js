import { useState } from 'react';
import IncomingCallScreen from './IncomingCallScreen';
import NextCallButton from './NextCallButton';

/** Shows one of the ringing `calls` at a time, so that the screen has a single Answer button. */
const IncomingCalls = ({ calls }) => {
  const [selectedCallId, setSelectedCallId] = useState(null);
  const call = calls.find(({ id }) => id === selectedCallId) ?? calls[0];
  const nextCall = calls[(calls.indexOf(call) + 1) % calls.length];

  return (
    <IncomingCallScreen
      key={call.id}
      call={call}
      waitingBadge={
        nextCall !== call && (
          <NextCallButton
            call={nextCall}
            laterCallCount={calls.length - 2}
            onPress={() => setSelectedCallId(nextCall.id)}
          />
        )
      }
    />
  );
};

export default IncomingCalls;
