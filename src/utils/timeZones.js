import moment from 'moment';
import { i18n } from '@i18n';

/** "UTC+09:00". */
export const formatUtcOffset = offsetMinutes =>
  moment().utcOffset(offsetMinutes).format('[UTC]Z');

/** "New York" for America/New_York. */
export const formatTimeZoneCity = timeZoneName => {
  const city = timeZoneName.split('/').at(-1);
  return i18n.t(`admin.timeZone.cities.${city}`, {
    defaultValue: city.replace(/_/g, ' '),
  });
};
