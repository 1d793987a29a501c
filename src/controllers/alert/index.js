import {
  acknowledgeNurseCall,
  invalidateNurseCalls,
} from '@api/services/nurseCalls';
import { subscribeToEvent } from '@api/socket';
import { i18n } from '@i18n';
import {
  clearAlerts,
  replaceAlerts,
  storeAlert,
  useAlertStore,
} from '@store/alertStore';
import { selectCurrentCall, useCallStore } from '@store/callStore';
import { useSessionStore } from '@store/sessionStore';
import { showErrorToast, showToast } from '@store/toastStore';
import { navigateTo } from '@utils/navigation';

const announceResponder = alert => {
  const memberId = useSessionStore.getState().member.id;
  const knownAlert = useAlertStore.getState().alertsById[alert.id];
  const wasAlerted =
    knownAlert?.state === 'open' &&
    knownAlert.isEscalated &&
    knownAlert.recipients.includes(memberId);

  if (wasAlerted && alert.ackBy && alert.ackBy !== memberId) {
    showToast(
      i18n.t('alerts.overlay.takenBy', {
        responder: alert.ackByName,
        patient: alert.patientName,
      }),
    );
  }
};

/** Answering acknowledges an emergency. Its page, with the closing note, then waits under the call. */
const openAnsweredAlert = alert => {
  const memberId = useSessionStore.getState().member.id;
  const wasOpen =
    useAlertStore.getState().alertsById[alert.id]?.state === 'open';
  const call = selectCurrentCall(useCallStore.getState());

  if (wasOpen && alert.ackBy === memberId && call?.nurseCallId === alert.id) {
    navigateTo('AlertDetail', { nurseCallId: alert.id });
  }
};

const applyAlertChange = alert => {
  announceResponder(alert);
  openAnsweredAlert(alert);
  storeAlert(alert);
  // Refetching during an open emergency would send a request from every staff phone at once.
  if (alert.state !== 'open') {
    invalidateNurseCalls();
  }
};

export const createAlertController = ({ controllers }) => {
  let unsubscribers = [];

  /** Opens the alert's page, which has the address. Resolves to the alert, or to null after showing an error. */
  const acknowledgeAlert = async nurseCallId => {
    try {
      const alert = await acknowledgeNurseCall(nurseCallId);
      applyAlertChange(alert);
      controllers.call.dismissOutcome();
      navigateTo('AlertDetail', { nurseCallId });
      return alert;
    } catch (error) {
      showErrorToast(error);
      return null;
    }
  };

  return {
    acknowledgeAlert,

    /** Acknowledges the alert, then calls its patient. */
    async callPatientBack(nurseCallId) {
      const alert = await acknowledgeAlert(nurseCallId);
      if (alert) {
        await controllers.call.startCall([alert.patientId]);
      }
    },

    start() {
      unsubscribers = [
        subscribeToEvent('nurse:event', applyAlertChange),
        subscribeToEvent('nurse:state', replaceAlerts),
      ];
    },

    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      clearAlerts();
    },
  };
};
