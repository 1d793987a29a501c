import { useGroup } from '@api/services/groups';
import { useIsOffline } from '@store/connectionStore';
import { useAdapters } from './useAdapters';

/** Returns the group's phone number while this device is offline, or null. A TV cannot dial. */
export const useDialableNumber = () => {
  const { isTv } = useAdapters().deviceInfo;
  const isOffline = useIsOffline();
  const phoneNumber = useGroup().data?.phoneNumber;
  return isOffline && !isTv && phoneNumber ? phoneNumber : null;
};
