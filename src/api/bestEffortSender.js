import { isConnectionError } from './ApiError';
import { sendCommand } from './socket';

/** Returns a `sendCommand` that never rejects. It reports any failure but a lost connection or one of `expectedCodes`. */
export const createBestEffortSender =
  (crashReporter, expectedCodes) => (event, payload) => {
    sendCommand(event, payload).catch(error => {
      if (!isConnectionError(error) && !expectedCodes.includes(error.code)) {
        crashReporter.recordError(error);
      }
    });
  };
