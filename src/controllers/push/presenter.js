import { usePushStore } from '@store/pushStore';
import { useSessionStore } from '@store/sessionStore';
import {
  buildAcknowledgedAlert,
  buildAlertRing,
  buildCallRing,
  buildMissedCall,
  buildNotice,
  buildOpenAlert,
  buildTestRing,
  getRingId,
} from './content';
import { canRingInApp } from './foreground';

const MAX_AUDIBLE_NOTICE_AGE_MS = 60_000;

/** Returns the function that presents one stream message. It awaits no timer, since none may run. */
export const createMessagePresenter = (
  { deviceInfo, notifications, systemSettings },
  ringer,
) => {
  /** Auto-answer needs the app on screen, and a TV shows no notifications. */
  const openAppIfRequired = () => {
    const isPatient = useSessionStore.getState().member?.role === 'patient';
    if ((isPatient || deviceInfo.isTv) && !canRingInApp()) {
      systemSettings.openApp();
    }
  };

  const presenters = {
    async call(message) {
      await ringer.startRinging(buildCallRing(message));
      openAppIfRequired();
    },

    async callEnded(message) {
      await ringer.stopRinging(getRingId(message));
      if (message.payload.isMissed) {
        await notifications.display(buildMissedCall(message));
      }
    },

    async alert(message) {
      await ringer.startRinging(buildAlertRing(message));
      openAppIfRequired();
      await notifications.display(buildOpenAlert(message));
    },

    async alertEnded(message) {
      await ringer.stopRinging(getRingId(message));
      if (message.payload.responderName && !canRingInApp()) {
        await notifications.display(buildAcknowledgedAlert(message));
      } else {
        await notifications.cancel(message.collapseKey);
      }
    },

    async notice(message) {
      // Android plays one notification sound at a time, so a chime could silence an alarm that is
      // ringing, or that follows it in a replayed backlog.
      const ageMs = Date.now() - Date.parse(message.sentAt);
      const isAudible =
        !ringer.isRinging() && ageMs < MAX_AUDIBLE_NOTICE_AGE_MS;
      await notifications.display(buildNotice(message, { isAudible }));
    },

    wake(message) {
      ringer.wakeScreen(getRingId(message));
      systemSettings.openApp();
    },

    async test(message) {
      await ringer.forceRinging(buildTestRing(message));
      usePushStore.setState({ testReceivedAt: Date.now() });
    },
  };

  return async message => {
    // After a sign-out without a connection, the server still holds this device's push token.
    if (useSessionStore.getState().member) {
      // A newer server may send a kind that this version does not know.
      await presenters[message.payload.kind]?.(message);
    }
  };
};
