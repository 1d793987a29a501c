import { useMember } from '@api/services/members';
import { useIsOffline } from '@store/connectionStore';

/**
 * `isOffline` is true if this device or the member `memberId` is offline, so that a video call
 * will probably fail. Only then is `phoneNumber` set, if the member has one.
 */
export const usePhoneFallback = memberId => {
  const member = useMember(memberId).data;
  const isOffline = useIsOffline() || member?.presence === 'offline';
  return { isOffline, phoneNumber: (isOffline && member?.phoneNumber) || null };
};
