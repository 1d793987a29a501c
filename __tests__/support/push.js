import { AppState } from 'react-native';
import { registerBackgroundHandlers } from '@controllers/push/background';
import { prepareRuntime } from '@controllers/runtime';
import { useConnectionStore } from '@store/connectionStore';
import { resetPushStore } from '@store/pushStore';
import { setSession } from '@store/sessionStore';
import { buildSession, buildStaff } from './factories';
import { createFakeAdapters } from './fakes';

let lastMessageId = 0;

export const buildMessage = (collapseKey, payload) => ({
  id: ++lastMessageId,
  collapseKey,
  sentAt: new Date().toISOString(),
  payload,
});

export const buildCallMessage = overrides =>
  buildMessage('call:call-1', {
    kind: 'call',
    callId: 'call-1',
    callerName: 'Haru Sato',
    isEmergency: false,
    ...overrides,
  });

export const buildAlertMessage = overrides =>
  buildMessage('alert:alert-1', {
    kind: 'alert',
    nurseCallId: 'alert-1',
    patientName: 'Haru Sato',
    sourceLabel: 'Bedroom button',
    isEmergency: true,
    ...overrides,
  });

export const setAppState = appState => {
  AppState.currentState = appState;
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener(appState),
  );
};

export const openApp = () => {
  setAppState('active');
  useConnectionStore.setState({ isConnected: true });
};

/**
 * Registers the background handlers once for the test file, as index.js does for the process.
 * Each test starts with a staff member signed in, the app closed and fake timers.
 */
export const setUpClosedApp = ({ platform = 'android' } = {}) => {
  const adapters = createFakeAdapters();
  const config = { serverUrl: 'http://127.0.0.1' };
  adapters.deviceInfo.platform = platform;
  jest.useFakeTimers();
  registerBackgroundHandlers({ adapters, config });

  beforeEach(async () => {
    await prepareRuntime({ adapters, config });
    setSession(buildSession(buildStaff({ id: 'staff-1' })));
    adapters.deviceInfo.isTv = false;
    adapters.systemSettings.isLocked = false;
    resetPushStore();
    setAppState('background');
    await adapters.notifications.cancelAll();
    adapters.notifications.display.mockClear();
    adapters.systemSettings.openApp.mockClear();
  });

  return {
    ...adapters,
    listRinging: () =>
      adapters.notifications
        .listDisplayed()
        .filter(({ ringDurationMs }) => ringDurationMs),
  };
};
