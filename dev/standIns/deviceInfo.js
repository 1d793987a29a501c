export const createDeviceInfoStandIn = ({
  deviceKind,
  deviceName,
  locale,
}) => ({
  name: deviceName,
  isTv: deviceKind === 'tv',
  platform: 'android',
  getLocale: () => locale,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () =>
    !Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
});
