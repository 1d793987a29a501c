/** @import { DeviceSession } from '../schema' */
import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { useResourceMutation } from '../useResourceMutation';

export const useSessionList = memberId =>
  useQuery({
    queryKey: ['sessions', memberId],
    /** @returns {Promise<DeviceSession[]>} */
    queryFn: async () =>
      (await apiClient.get(`/members/${memberId}/sessions`)).data,
  });

export const useRevokeSession = sessionId =>
  useResourceMutation('sessions', () =>
    apiClient.delete(`/sessions/${sessionId}`),
  );
