/** @import { Notice } from '../schema' */
import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../client';
import { useResourceMutation } from '../useResourceMutation';

export const useNoticeList = () =>
  useQuery({
    queryKey: ['notices'],
    /** @returns {Promise<Notice[]>} */
    queryFn: async () => (await apiClient.get('/notices')).data,
    staleTime: 30_000,
    meta: { persist: true },
  });

export const useDismissNotice = () =>
  useResourceMutation('notices', noticeId =>
    apiClient.post(`/notices/${noticeId}/dismissal`),
  );
