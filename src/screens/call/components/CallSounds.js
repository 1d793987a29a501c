import { useState } from 'react';
import { useAdapters } from '@hooks/useAdapters';
import { useRingtoneUri } from '@hooks/useRingtoneUri';
import {
  selectCurrentCall,
  selectIncomingCallId,
  selectIncomingCalls,
  useCallStore,
} from '@store/callStore';
import { useConnectionStore } from '@store/connectionStore';

function selectSoundName(state) {
  const currentCall = selectCurrentCall(state);
  const [incomingCall] = selectIncomingCalls(state);
  if (!incomingCall) {
    return currentCall?.joinedOthers.length === 0 ? 'ringback' : null;
  }
  if (incomingCall.isUnansweredEmergency) {
    return 'alarm';
  }
  return currentCall || incomingCall.isAutoAnswering ? 'chime' : 'ring';
}

/** Stays mounted between calls, so that the member's ringtone is cached before it is needed. */
const CallSounds = () => {
  const { soundPlayer, crashReporter } = useAdapters();
  const soundName = useCallStore(selectSoundName);
  const hasCurrentCall = useCallStore(state =>
    Boolean(selectCurrentCall(state)),
  );
  const incomingCallId = useCallStore(selectIncomingCallId);
  const isForeground = useCallStore(state => state.isForeground);
  const isConnected = useConnectionStore(state => state.isConnected);
  const ringtoneUri = useRingtoneUri();
  const [failedSources, setFailedSources] = useState([]);
  // The notification rings instead while the app is in the background or offline.
  if (!soundName || !isForeground || !isConnected) {
    return null;
  }

  const usesRingtone =
    soundName === 'ring' && ringtoneUri && !failedSources.includes(ringtoneUri);
  const source = usesRingtone ? ringtoneUri : soundName;
  const handleError = error => {
    crashReporter.recordError(error);
    setFailedSources([...failedSources, source]);
  };

  return (
    <soundPlayer.SoundPlayer
      key={`${source}:${incomingCallId}`}
      source={source}
      isLooping={soundName !== 'chime'}
      overlapsCall={hasCurrentCall}
      onError={handleError}
    />
  );
};

export default CallSounds;
