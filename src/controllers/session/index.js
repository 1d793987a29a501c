import { isConnectionError } from '@api/client';
import { queryClient } from '@api/queryClient';
import { revokeCurrentSession } from '@api/services/auth';
import { connectSocket, disconnectSocket } from '@api/socket';
import { i18n } from '@i18n';
import { resolveConfirmation } from '@store/dialogStore';
import { clearSession, useSessionStore } from '@store/sessionStore';
import { showToast } from '@store/toastStore';
import { startSynchronization } from './synchronization';

export const endRevokedSession = () => {
  clearSession();
  showToast(i18n.t('errors.unauthorized'), 'warning');
};

/** Runs `featureControllers` and the socket for as long as a member is signed in. */
export const createSessionController = ({
  adapters,
  config,
  featureControllers,
}) => {
  let stopSynchronization = null;
  let unsubscribeFromSession;

  const startFeatures = () => {
    stopSynchronization = startSynchronization(adapters);
    featureControllers.forEach(controller => controller.start());
    connectSocket({
      serverUrl: config.serverUrl,
      onUnauthorized: endRevokedSession,
    });
  };

  const stopFeatures = () => {
    if (stopSynchronization) {
      featureControllers.forEach(controller => controller.stop());
      stopSynchronization();
      stopSynchronization = null;
      disconnectSocket();
    }
  };

  const handleSessionChange = ({ member }, previous) => {
    if (member?.id === previous.member?.id) {
      return;
    }
    stopFeatures();
    resolveConfirmation(false);
    queryClient.removeQueries();
    if (member) {
      startFeatures();
    }
  };

  return {
    start() {
      unsubscribeFromSession = useSessionStore.subscribe(handleSessionChange);
      if (useSessionStore.getState().member) {
        startFeatures();
      }
    },

    stop() {
      unsubscribeFromSession();
      stopFeatures();
    },

    /** Signs out at once, even offline: without its token the device cannot use the session. */
    async signOut() {
      const revocation = revokeCurrentSession();
      clearSession();
      try {
        await revocation;
      } catch (error) {
        if (!isConnectionError(error) && error.status !== 401) {
          adapters.crashReporter.recordError(error);
        }
      }
    },
  };
};
