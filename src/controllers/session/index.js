import { queryClient } from '@api/queryClient';
import { connectSocket, disconnectSocket } from '@api/socket';
import { i18n } from '@i18n';
import { resolveConfirmation } from '@store/dialogStore';
import { setPendingInviteCode } from '@store/pendingInviteStore';
import { clearSession, useSessionStore } from '@store/sessionStore';
import { showToast } from '@store/toastStore';
import { createRevoker } from './revoker';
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
  const revoker = createRevoker(adapters);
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

  const handleSessionChange = ({ token, member }, previous) => {
    if (previous.token && !token) {
      setPendingInviteCode('');
    }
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
      revoker.start();
      unsubscribeFromSession = useSessionStore.subscribe(handleSessionChange);
      if (useSessionStore.getState().member) {
        startFeatures();
      } else {
        // The offline copy is written with a delay, so it can outlast a sign-out.
        queryClient.removeQueries();
      }
    },

    stop() {
      revoker.stop();
      unsubscribeFromSession();
      stopFeatures();
    },

    /** Signs out and stops push at once, even offline. The server is told as soon as it is reachable. */
    async signOut() {
      const revocation = revoker.revokeSession(
        useSessionStore.getState().token,
      );
      clearSession();
      await revocation;
    },
  };
};
