export const createFakeDeviceInfo = () => ({
  name: 'Test phone',
  isTv: false,
  platform: 'android',
  getLocale: () => 'en-US',
  getTimeZone: () => 'UTC',
  uses24HourClock: () => false,
});
