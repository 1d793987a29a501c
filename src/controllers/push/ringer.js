import { reconnectNow } from '@api/socket';
import { useAlertStore } from '@store/alertStore';
import {
  removeExpiredRings,
  removeRing,
  storeRing,
  usePushStore,
} from '@store/pushStore';
import { canRingInApp, observeInAppRinging } from './foreground';

const RING_DURATION_MS = 30_000;
// A timer may fire slightly before the wall clock reaches its deadline.
const EXPIRY_MARGIN_MS = 100;

/** Rings through notifications whenever the app cannot ring itself, so that exactly one of them does. */
export const createRinger = ({ notifications, crashReporter }) => {
  const displayRing = ({ notification, deadline }, { isFullScreen }) =>
    notifications.display({
      ...notification,
      ringDurationMs: Math.max(1, deadline - Date.now()),
      isFullScreen,
    });

  /** Lets the app show over the lock screen for the ring duration. Returns the stored ring. */
  const beginRing = (id, notification) => {
    const ring = { id, notification, deadline: Date.now() + RING_DURATION_MS };
    storeRing(ring);
    // The push proves that the server is reachable, so the socket need not wait for its backoff.
    reconnectNow();
    setTimeout(removeExpiredRings, RING_DURATION_MS + EXPIRY_MARGIN_MS);
    return ring;
  };

  const stopRinging = id => {
    removeRing(id);
    return notifications.cancel(id);
  };

  const transferRing = ring =>
    canRingInApp()
      ? notifications.cancel(ring.id)
      : // Full screen would turn the screen back on for a user who has just turned it off.
        displayRing(ring, { isFullScreen: false });

  observeInAppRinging(() => {
    // Timers do not run in the background.
    removeExpiredRings();
    const rings = usePushStore
      .getState()
      .rings.filter(ring => ring.notification);
    Promise.all(rings.map(transferRing)).catch(crashReporter.recordError);
  });

  // An alert that was silenced in the app must not ring again when the user leaves the app.
  useAlertStore.subscribe(({ silencedCountsById }, previous) => {
    for (const ring of usePushStore.getState().rings) {
      const alertId = ring.notification?.payload.nurseCallId;
      if (
        silencedCountsById[alertId] !== previous.silencedCountsById[alertId]
      ) {
        stopRinging(ring.id).catch(crashReporter.recordError);
      }
    }
  });

  return {
    async startRinging(notification) {
      const ring = beginRing(notification.id, notification);
      if (!canRingInApp()) {
        await displayRing(ring, { isFullScreen: true });
      }
    },

    /** Rings through the notification even while the app is on screen. */
    forceRinging: notification =>
      displayRing(
        { ...beginRing(notification.id), notification },
        { isFullScreen: true },
      ),

    wakeScreen: id => beginRing(id),

    stopRinging,

    isRinging: () =>
      usePushStore.getState().rings.some(ring => ring.deadline > Date.now()),
  };
};
