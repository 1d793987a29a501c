import { useRingtoneList } from '@api/services/ringtones';
import { useCurrentMember } from '@store/sessionStore';
import { useCachedMedia } from './useCachedMedia';

/** Returns the local URI of the member's chosen ringtone, or null for the bundled one. */
export const useRingtoneUri = () => {
  const member = useCurrentMember();
  const { data: ringtones } = useRingtoneList(member?.id, {
    enabled: Boolean(member?.ringtoneId),
  });
  const ringtone = ringtones?.find(({ id }) => id === member.ringtoneId);
  return useCachedMedia(ringtone?.fileUrl, 'wav').data ?? null;
};
