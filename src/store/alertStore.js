/** @import { NurseCall } from '@api/schema' */
import { create } from 'zustand';

// Equals the length of the server's recent list. A station's device may stay connected for months.
const MAX_CLOSED_ALERT_COUNT = 20;

const INITIAL_STATE = {
  /** @type {Record<string, NurseCall>} */
  alertsById: {},
  // The `alertCount` at which each alert was silenced on this device.
  silencedCountsById: {},
  // Typed closing notes, which must survive a new alert taking over the screen.
  noteDraftsById: {},
  // The server's clock minus this device's clock.
  clockOffsetMs: 0,
};

export const useAlertStore = create(() => INITIAL_STATE);

/** Returns whichever copy of an alert has the higher version. `knownAlert` may be undefined. */
export const pickNewerAlert = (knownAlert, alert) =>
  knownAlert?.version > alert.version ? knownAlert : alert;

const omitOldClosedAlerts = alertsById => {
  const oldAlerts = Object.values(alertsById)
    .filter(alert => alert.state === 'closed')
    .sort(
      (first, second) =>
        Date.parse(second.closedAt) - Date.parse(first.closedAt),
    )
    .slice(MAX_CLOSED_ALERT_COUNT);
  return Object.fromEntries(
    Object.entries(alertsById).filter(
      ([, alert]) => !oldAlerts.includes(alert),
    ),
  );
};

export const storeAlert = alert =>
  useAlertStore.setState(({ alertsById }) => ({
    alertsById: omitOldClosedAlerts({
      ...alertsById,
      [alert.id]: pickNewerAlert(alertsById[alert.id], alert),
    }),
  }));

/** An HTTP response can overtake `nurseCalls`, so a newer copy of a listed alert is kept. */
export const replaceAlerts = ({ nurseCalls, serverTime }) =>
  useAlertStore.setState(({ alertsById }) => ({
    alertsById: Object.fromEntries(
      nurseCalls.map(alert => [
        alert.id,
        pickNewerAlert(alertsById[alert.id], alert),
      ]),
    ),
    clockOffsetMs: Date.parse(serverTime) - Date.now(),
  }));

/** Silences `alerts` on this device until the server's next round of alerts. */
export const silenceAlerts = alerts =>
  useAlertStore.setState(({ silencedCountsById }) => ({
    silencedCountsById: {
      ...silencedCountsById,
      ...Object.fromEntries(alerts.map(alert => [alert.id, alert.alertCount])),
    },
  }));

export const saveNoteDraft = (alertId, note) =>
  useAlertStore.setState(({ noteDraftsById }) => ({
    noteDraftsById: { ...noteDraftsById, [alertId]: note },
  }));

export const clearAlerts = () => useAlertStore.setState(INITIAL_STATE);

/** Sorts emergencies before nurse calls, and the longest wait first. */
export const compareUrgency = (first, second) =>
  Number(second.kind === 'emergency') - Number(first.kind === 'emergency') ||
  Date.parse(first.pressedAt) - Date.parse(second.pressedAt);

export const selectOpenAlerts = state =>
  Object.values(state.alertsById)
    .filter(alert => alert.state === 'open')
    .sort(compareUrgency);

/** The alerts that sound the alarm for the staff member `memberId`. */
export const selectSoundingAlerts = (state, memberId) =>
  selectOpenAlerts(state).filter(
    alert =>
      alert.isEscalated &&
      alert.recipients.includes(memberId) &&
      alert.alertCount !== state.silencedCountsById[alert.id],
  );

export const selectLastAcknowledgedAlert = state =>
  Object.values(state.alertsById)
    .filter(alert => alert.ackAt)
    .sort((first, second) => Date.parse(first.ackAt) - Date.parse(second.ackAt))
    .at(-1);
