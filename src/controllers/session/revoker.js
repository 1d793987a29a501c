import { isConnectionError } from '@api/client';
import { revokeToken } from '@api/services/auth';
import { useConnectionStore } from '@store/connectionStore';
import {
  addPendingToken,
  removePendingToken,
  useRevocationStore,
} from '@store/revocationStore';

export const REVOCATION_RETRY_INTERVAL_MS = 60_000;

/** Revokes signed-out sessions on the server, and retries across restarts until it confirms. */
export const createRevoker = ({ crashReporter }) => {
  let retryTimer;
  let unsubscribeFromConnection;

  const sendRevocation = async token => {
    try {
      await revokeToken(token);
      removePendingToken(token);
    } catch (error) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(retryRevocations, REVOCATION_RETRY_INTERVAL_MS);
      if (!isConnectionError(error)) {
        crashReporter.recordError(error);
      }
    }
  };

  const retryRevocations = () =>
    useRevocationStore.getState().pendingTokens.forEach(sendRevocation);

  return {
    start() {
      retryRevocations();
      unsubscribeFromConnection = useConnectionStore.subscribe(
        ({ hasNetwork }, previous) => {
          if (hasNetwork && !previous.hasNetwork) {
            retryRevocations();
          }
        },
      );
    },

    stop() {
      clearTimeout(retryTimer);
      unsubscribeFromConnection();
    },

    /** Resolves after the first attempt, whatever its result. */
    revokeSession(token) {
      addPendingToken(token);
      return sendRevocation(token);
    },
  };
};
