import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import { isConnectionError, resolveServerUrl } from '@api/client';
import { putPushRegistration } from '@api/services/push';
import { subscribeToEvent } from '@api/socket';
import { useConnectionStore } from '@store/connectionStore';
import { resetPushStore, usePushStore } from '@store/pushStore';
import { useSessionStore } from '@store/sessionStore';

export const REGISTRATION_RETRY_DELAY_MS = 10_000;

const buildReport = ({ canOpenFromBackground, ...settings }, { isTv }) =>
  // A TV shows no notifications; it alerts by opening the app.
  isTv ? { ...settings, canNotify: canOpenFromBackground } : settings;

/** Keeps this device registered for push while a member is signed in. See background.js for delivery. */
export const createPushController = ({ adapters }) => {
  const {
    crashReporter,
    deviceInfo,
    notifications,
    permissions,
    pushGateway,
    systemSettings,
  } = adapters;
  let reportedSettings = null;
  let retryTimer;
  let unsubscribers = [];

  const registerDevice = async () => {
    const { sessionId, member } = useSessionStore.getState();
    const settings = buildReport(
      await systemSettings.getWakeSettings(),
      deviceInfo,
    );
    if (shallow(settings, reportedSettings)) {
      return;
    }
    const { pushToken } = await putPushRegistration(settings);
    if (sessionId !== useSessionStore.getState().sessionId) {
      return;
    }
    reportedSettings = settings;
    usePushStore.setState({ isRegistered: true });
    if (pushToken) {
      pushGateway.register({
        streamUrl: resolveServerUrl('/push/stream'),
        pushToken,
        opensAtBoot: member.role === 'patient',
      });
    }
  };

  /** Without a socket, the next connection registers again. */
  const scheduleRetry = () => {
    clearTimeout(retryTimer);
    if (useConnectionStore.getState().isConnected) {
      retryTimer = setTimeout(updateRegistration, REGISTRATION_RETRY_DELAY_MS);
    }
  };

  const updateRegistration = () =>
    registerDevice().catch(error => {
      if (isConnectionError(error)) {
        scheduleRetry();
      } else if (error.status !== 401) {
        // The API client handles a 401.
        crashReporter.recordError(error);
      }
    });

  return {
    start() {
      // The user returns to the app after changing a setting or answering a permission prompt.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') {
            updateRegistration();
          }
        },
      );
      unsubscribers = [
        () => appStateSubscription.remove(),
        subscribeToEvent('connect', updateRegistration),
      ];
      if (!deviceInfo.isTv) {
        permissions
          .requestPermission('notifications')
          .catch(crashReporter.recordError);
      }
    },

    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      clearTimeout(retryTimer);
      reportedSettings = null;
      resetPushStore();
      pushGateway.unregister();
      notifications.cancelAll().catch(crashReporter.recordError);
    },
  };
};
