import { useServerNow } from './useServerNow';
import { formatTimer } from '@utils/time';

/** Returns the time since the server timestamp `startedAt` as "04:12", updated each second. */
export function useElapsedTime(startedAt) {
  const now = useServerNow(1000);
  return formatTimer(startedAt ? (now - Date.parse(startedAt)) / 1000 : 0);
}
