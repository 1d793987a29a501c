import { useAlertStore } from '@store/alertStore';
import { useNow } from './useNow';

/** Like `useNow`, on the server's clock, so that a wrong device clock cannot hide a long wait. */
export const useServerNow = intervalMs =>
  useNow(intervalMs) + useAlertStore(state => state.clockOffsetMs);
