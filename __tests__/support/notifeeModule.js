import { NativeModules } from 'react-native';

/** Replaces only Notifee's native half, so that its own validation of notifications still runs. */
export const notifeeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
};

NativeModules.NotifeeApiModule = notifeeModule;
