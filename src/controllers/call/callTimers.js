import {
  selectIsMediaConnected,
  useCallMediaStore,
} from '@store/callMediaStore';
import { useCallStore } from '@store/callStore';
import { useConnectionStore } from '@store/connectionStore';

/** The chime and the caller's name come before the camera opens. */
export const AUTO_ANSWER_DELAY_MS = 2000;
/** Equals the server's reconnection period. */
export const OFFLINE_TIMEOUT_MS = 20_000;
/** The first frame and the audio negotiation take less than this on a usual network. */
export const STABLE_MEDIA_DELAY_MS = 500;

/** Runs `onTimeout(callId)` once for each call that satisfies `isDue` for `delayMs` without a break. */
function createCallTimer({ isDue, delayMs, onTimeout }) {
  const timersByCallId = new Map();
  const expiredCallIds = new Set();

  function expireTimer(callId) {
    expiredCallIds.add(callId);
    onTimeout(callId);
  }

  return {
    /** True from the timeout until the call stops satisfying `isDue`. */
    hasExpired: callId => expiredCallIds.has(callId),

    synchronize() {
      const dueCalls = useCallStore.getState().calls.filter(isDue);
      for (const [callId, timer] of timersByCallId) {
        if (!dueCalls.some(({ id }) => id === callId)) {
          clearTimeout(timer);
          timersByCallId.delete(callId);
          expiredCallIds.delete(callId);
        }
      }
      for (const call of dueCalls.filter(({ id }) => !timersByCallId.has(id))) {
        timersByCallId.set(
          call.id,
          setTimeout(() => expireTimer(call.id), delayMs),
        );
      }
    },
  };
}

export const createAutoAnswerTimer = answerCall =>
  createCallTimer({
    isDue: call =>
      call.isAutoAnswering && useConnectionStore.getState().isConnected,
    delayMs: AUTO_ANSWER_DELAY_MS,
    onTimeout: answerCall,
  });

export const createStableMediaTimer = onTimeout =>
  createCallTimer({
    isDue: call =>
      call.isJoined &&
      selectIsMediaConnected(useCallMediaStore.getState(), call),
    delayMs: STABLE_MEDIA_DELAY_MS,
    onTimeout,
  });

/** Ends a call that has neither a socket nor media. Established media outlasts any server outage. */
export const createOfflineTimer = dropCall =>
  createCallTimer({
    isDue: call =>
      !useConnectionStore.getState().isConnected &&
      !selectIsMediaConnected(useCallMediaStore.getState(), call),
    delayMs: OFFLINE_TIMEOUT_MS,
    onTimeout: dropCall,
  });
