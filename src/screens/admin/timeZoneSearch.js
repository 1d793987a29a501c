import { filterByName } from '@utils/names';
import { formatTimeZoneCity, formatUtcOffset } from '@utils/timeZones';

// The rows are not virtualized; a longer search text reaches the remaining zones.
const MAX_RESULT_COUNT = 30;
const SUGGESTED_NAMES = [
  'America/Chicago',
  'America/Los_Angeles',
  'America/New_York',
  'Asia/Tokyo',
  'Australia/Sydney',
  'Europe/Berlin',
  'Europe/London',
];

/** Matches the city, region or offset. An empty search lists `preferredNames`, then common zones. */
export const searchTimeZones = (zones, searchText, preferredNames) => {
  if (!searchText.trim()) {
    const names = new Set([...preferredNames, ...SUGGESTED_NAMES]);
    return [...names].flatMap(name => zones.filter(zone => zone.name === name));
  }
  const searchableZones = zones.map(zone => ({
    ...zone,
    displayName: [
      formatTimeZoneCity(zone.name),
      zone.name,
      zone.name.replace(/_/g, ' '),
      formatUtcOffset(zone.utcOffsetMinutes),
    ].join('|'),
  }));
  return filterByName(searchableZones, searchText).slice(0, MAX_RESULT_COUNT);
};
