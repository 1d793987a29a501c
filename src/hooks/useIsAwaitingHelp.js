import { useButtonFeedbackStore } from '@store/buttonStore';
import { useOpenAlerts } from './useOpenAlerts';

/** Returns whether the signed-in patient has a press that is unsent or unacknowledged. */
export const useIsAwaitingHelp = () => {
  const hasSendFailed = useButtonFeedbackStore(state => state.hasSendFailed);
  return useOpenAlerts().length > 0 || hasSendFailed;
};
