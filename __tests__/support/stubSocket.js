/** Replaces `@api/socket` through `jest.mock`, so that a test decides the order of events and acknowledgements. */
import { ApiError } from '@api/ApiError';
import { useConnectionStore } from '@store/connectionStore';

export {
  dispatchEvent as dispatchSocketEvent,
  subscribeToEvent,
} from '@api/socket/events';

/** Each entry is `{ event, payload, resolve, reject }`. */
export const sentCommands = [];

export const sendCommand = (event, payload) =>
  new Promise((resolve, reject) => {
    if (useConnectionStore.getState().isConnected) {
      sentCommands.push({ event, payload, resolve, reject });
    } else {
      reject(
        new ApiError({
          code: 'offline',
          message: 'The socket is disconnected.',
        }),
      );
    }
  });

export const reconnectNow = () => {};

export const requestFastReconnect = () => () => {};
