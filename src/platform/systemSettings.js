import { NativeModules, Platform } from 'react-native';
import { permissions } from './permissions';

const { KinbellSystemSettings } = NativeModules;

const INTENT_ACTIONS = {
  canUseFullScreen: 'android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT',
  isBatteryExempt: 'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  canOpenFromBackground: 'android.settings.action.MANAGE_OVERLAY_PERMISSION',
};

/** Shows the permission prompt if the system still offers it, and otherwise the settings. */
const requestNotifications = async () => {
  const wasPrompted =
    (await permissions.checkPermission('notifications')) === 'denied' &&
    (await permissions.requestPermission('notifications')) !== 'blocked';
  if (!wasPrompted) {
    await permissions.openSettings();
  }
};

const androidSettings = {
  /** Resolves to `{canNotify, canUseFullScreen, isBatteryExempt, canOpenFromBackground}`. */
  getWakeSettings: () => KinbellSystemSettings.getWakeSettings(),

  /** Asks the user to turn on a wake setting. Rejects with `setting_unavailable` if it has no page. */
  requestWakeSetting: name =>
    name === 'canNotify'
      ? requestNotifications()
      : KinbellSystemSettings.openSettings(INTENT_ACTIONS[name]),

  openApp: () => KinbellSystemSettings.openApp(),
  setShowWhenLocked: isShown =>
    KinbellSystemSettings.setShowWhenLocked(isShown),
  isDeviceLocked: () => KinbellSystemSettings.isDeviceLocked(),

  /** Shows the unlock prompt. Resolves to whether the user unlocked the device. */
  requestUnlock: () => KinbellSystemSettings.requestUnlock(),
};

// iOS lets no app open itself or show over the lock screen.
const iosSettings = {
  getWakeSettings: async () => ({
    canNotify:
      (await permissions.checkPermission('notifications')) === 'granted',
    canUseFullScreen: false,
    isBatteryExempt: false,
    canOpenFromBackground: false,
  }),
  requestWakeSetting: requestNotifications,
  openApp: () => {},
  setShowWhenLocked: () => {},
  isDeviceLocked: async () => false,
  requestUnlock: async () => true,
};

export const systemSettings = Platform.select({
  android: androidSettings,
  ios: iosSettings,
});
