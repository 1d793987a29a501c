export const createFakeDisplay = () => ({
  acquireWakeLock: jest.fn(() => jest.fn()),
  restoreWakeLocks: jest.fn(),
  hideSplash: jest.fn(async () => {}),
});
