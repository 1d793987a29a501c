/** @import { MessageCreation } from '../schema' */
import { apiClient } from '../client';
import { usePagedQuery } from '../usePagedQuery';
import { useResourceMutation } from '../useResourceMutation';

/** Lists one patient's messages, or all that the member may read if `patientId` is undefined. */
export const useMessageList = patientId =>
  usePagedQuery({
    queryKey: ['messages', { patientId }],
    path: '/messages',
    params: { patientId },
    meta: { persist: true },
  });

/** @param {MessageCreation} message */
export const postMessage = message => apiClient.post('/messages', message);

export const useRemoveMessage = () =>
  useResourceMutation('messages', messageId =>
    apiClient.delete(`/messages/${messageId}`),
  );
