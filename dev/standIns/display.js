/** The preview has no splash screen and leaves the computer's display alone. */
export const createDisplayStandIn = () => ({
  acquireWakeLock: () => () => {},
  restoreWakeLocks: () => {},
  hideSplash: async () => {},
});
