/** A test changes the device by assigning to `wakeSettings` and `isLocked`. */
export const createFakeSystemSettings = () => {
  const systemSettings = {
    wakeSettings: {
      canNotify: true,
      canUseFullScreen: true,
      isBatteryExempt: true,
      canOpenFromBackground: true,
    },
    isLocked: false,
    showsWhenLocked: false,

    getWakeSettings: async () => ({ ...systemSettings.wakeSettings }),
    requestWakeSetting: jest.fn(async name => {
      systemSettings.wakeSettings[name] = true;
    }),
    openApp: jest.fn(),
    setShowWhenLocked: isShown => {
      systemSettings.showsWhenLocked = isShown;
    },
    isDeviceLocked: async () => systemSettings.isLocked,
    requestUnlock: jest.fn(async () => true),
  };
  return systemSettings;
};
