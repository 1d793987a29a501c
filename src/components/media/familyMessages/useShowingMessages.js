import { useMessageList } from '@api/services/messages';
import { useServerNow } from '@hooks/useServerNow';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

export const hasPlayableVideo = message => message.video?.state === 'ready';

/** Returns the patient's unexpired messages, newest first. They also expire while offline. */
export const useShowingMessages = () => {
  const { data: messages = [] } = useMessageList();
  const now = useServerNow(EXPIRY_CHECK_INTERVAL_MS);
  return messages
    .filter(message => Date.parse(message.showUntil) > now)
    .filter(message => message.text || hasPlayableVideo(message))
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
};
