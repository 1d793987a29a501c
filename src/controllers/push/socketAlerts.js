import { selectOpenAlerts, useAlertStore } from '@store/alertStore';
import { useSessionStore } from '@store/sessionStore';

const convertToMessage = alert => ({
  collapseKey: `alert:${alert.id}`,
  sentAt: alert.pressedAt,
  payload: {
    kind: alert.state === 'open' ? 'alert' : 'alertEnded',
    nurseCallId: alert.id,
    patientName: alert.patientName,
    sourceLabel: alert.sourceLabel,
    isEmergency: alert.kind === 'emergency',
    responderName: alert.ackByName,
  },
});

/** Lists the open alerts that have sounded for the signed-in member. */
const listOwnAlerts = state => {
  const memberId = useSessionStore.getState().member?.id;
  return selectOpenAlerts(state).filter(
    alert => alert.alertCount > 0 && alert.recipients.includes(memberId),
  );
};

/**
 * Passes the socket's alerts to `receiveMessage` as push messages. An iPhone has no push stream,
 * but keeps its socket in the background during a call.
 */
export const relaySocketAlerts = receiveMessage =>
  useAlertStore.subscribe((state, previous) => {
    const raisedAlerts = listOwnAlerts(state).filter(
      alert =>
        alert.isEscalated &&
        alert.alertCount !== previous.alertsById[alert.id]?.alertCount,
    );
    const endedAlerts = listOwnAlerts(previous)
      // `nurse:state` omits closed alerts.
      .map(alert => state.alertsById[alert.id] ?? { ...alert, state: 'closed' })
      .filter(alert => alert.state !== 'open');
    for (const alert of [...raisedAlerts, ...endedAlerts]) {
      receiveMessage(convertToMessage(alert));
    }
  });
