export const createDeviceInfoStandIn = ({
  deviceKind,
  deviceName,
  locale,
  platform = 'android',
}) => ({
  name: deviceName,
  isTv: deviceKind === 'tv',
  platform,
  getLocale: () => locale,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () =>
    !Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
});
