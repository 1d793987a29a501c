import { useShallow } from 'zustand/react/shallow';
import { useAdapters } from '@hooks/useAdapters';
import { useWakeLock } from '@hooks/useWakeLock';
import {
  selectCurrentCall,
  selectIncomingCalls,
  selectIsCallShowing,
  useCallStore,
} from '@store/callStore';
import { useCurrentMember } from '@store/sessionStore';
import CallFrame from './components/CallFrame';
import CallSounds from './components/CallSounds';
import PatientCallView from './patient/PatientCallView';
import StaffCallView from './staff/StaffCallView';

const WakeLock = () => {
  useWakeLock();
  return null;
};

/** Shows every call state above the navigator, so that no navigation can drop a call. */
const CallOverlay = () => {
  const { AudioSessionGuard } = useAdapters().soundPlayer;
  const member = useCurrentMember();
  const currentCall = useCallStore(selectCurrentCall);
  const incomingCalls = useCallStore(useShallow(selectIncomingCalls));
  const outcome = useCallStore(state => state.outcome);
  const isCallShowing = useCallStore(selectIsCallShowing);
  const CallView = member.role === 'patient' ? PatientCallView : StaffCallView;

  return (
    <>
      {isCallShowing && <AudioSessionGuard />}
      <CallSounds />
      {isCallShowing && <WakeLock />}
      {(isCallShowing || outcome) && (
        <CallFrame>
          <CallView
            currentCall={currentCall}
            incomingCalls={incomingCalls}
            outcome={outcome}
          />
        </CallFrame>
      )}
    </>
  );
};

export default CallOverlay;
