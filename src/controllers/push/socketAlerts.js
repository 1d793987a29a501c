import { subscribeToEvent } from '@api/socket';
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

/**
 * Passes the socket's alerts to `receiveMessage` as push messages. An iPhone has no push stream,
 * but keeps its socket in the background during a call.
 */
export const relaySocketAlerts = receiveMessage =>
  subscribeToEvent('nurse:event', alert => {
    const memberId = useSessionStore.getState().member.id;
    const isAlertingOrOver = alert.isEscalated || alert.state !== 'open';
    if (isAlertingOrOver && alert.recipients.includes(memberId)) {
      receiveMessage(convertToMessage(alert));
    }
  });
