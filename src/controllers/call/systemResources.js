import { requestFastReconnect } from '@api/socket';
import { useCallMediaStore } from '@store/callMediaStore';
import { selectCurrentCall, useCallStore } from '@store/callStore';

/** Returns `setActive(isActive)`, which calls `acquire` once, and later the function that `acquire` returned. */
function createResourceToggle(acquire) {
  let release = null;
  return isActive => {
    if (isActive) {
      release ??= acquire();
    } else {
      release?.();
      release = null;
    }
  };
}

/** Holds fast socket reconnection, the audio session and Android's foreground service while calls need them. */
export function createSystemResources({
  audioSession,
  callService,
  crashReporter,
}) {
  const setFastReconnectActive = createResourceToggle(requestFastReconnect);
  const setAudioSessionActive = createResourceToggle(() => {
    audioSession.start();
    return audioSession.stop;
  });
  let serviceTrackCount = 0;

  /** The service starts only in the foreground, and again for each new track, whose permission adds a service type. */
  function synchronizeCallService(hasCurrentCall, isForeground) {
    const { videoTrack, audioTrack } = useCallMediaStore.getState().localMedia;
    const trackCount = [videoTrack, audioTrack].filter(Boolean).length;
    if (hasCurrentCall && isForeground && trackCount > serviceTrackCount) {
      serviceTrackCount = trackCount;
      callService.start().catch(crashReporter.recordError);
    } else if (!hasCurrentCall && serviceTrackCount > 0) {
      serviceTrackCount = 0;
      callService.stop();
    }
  }

  return {
    synchronize() {
      const state = useCallStore.getState();
      const currentCall = selectCurrentCall(state);
      setFastReconnectActive(state.calls.length > 0);
      setAudioSessionActive(
        state.calls.some(
          call =>
            (call.isJoined || call === currentCall) &&
            call.joinedOthers.length > 0,
        ),
      );
      synchronizeCallService(Boolean(currentCall), state.isForeground);
    },
  };
}
