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

/** Runs `onTimeout(callId)` once for each call that satisfies `isDue` for `delayMs` without a break. */
function createCallTimer({ isDue, delayMs, onTimeout }) {
  const timersByCallId = new Map();
  return {
    synchronize() {
      const dueCalls = useCallStore.getState().calls.filter(isDue);
      for (const [callId, timer] of timersByCallId) {
        if (!dueCalls.some(({ id }) => id === callId)) {
          clearTimeout(timer);
          timersByCallId.delete(callId);
        }
      }
      for (const call of dueCalls.filter(({ id }) => !timersByCallId.has(id))) {
        timersByCallId.set(
          call.id,
          setTimeout(() => onTimeout(call.id), delayMs),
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

/** Ends a call that has neither a socket nor media. Established media outlasts any server outage. */
export const createOfflineTimer = dropCall =>
  createCallTimer({
    isDue: call =>
      !useConnectionStore.getState().isConnected &&
      !selectIsMediaConnected(useCallMediaStore.getState(), call),
    delayMs: OFFLINE_TIMEOUT_MS,
    onTimeout: dropCall,
  });
