import { openApp } from '../preview/closedApp';

/**
 * `deniedPermissions` may also name `fullScreen`, `battery` and `overlay`; requesting a setting
 * grants it. Set `window.isDeviceLocked` to simulate the lock screen.
 */
export const createSystemSettingsStandIn = ({ deniedPermissions = [] }) => {
  const wakeSettings = {
    canNotify: !deniedPermissions.includes('notifications'),
    canUseFullScreen: !deniedPermissions.includes('fullScreen'),
    isBatteryExempt: !deniedPermissions.includes('battery'),
    canOpenFromBackground: !deniedPermissions.includes('overlay'),
  };

  return {
    getWakeSettings: async () => ({ ...wakeSettings }),
    requestWakeSetting: async name => {
      wakeSettings[name] = true;
      // Returning from the system settings changes AppState.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    openApp,
    setShowWhenLocked: () => {},
    isDeviceLocked: async () => Boolean(window.isDeviceLocked),
    requestUnlock: async () => {
      window.isDeviceLocked = false;
      return true;
    },
  };
};
