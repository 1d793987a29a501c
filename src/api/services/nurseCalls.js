/** @import { ListedNurseCall, NurseCall } from '../schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { storeAlert } from '@store/alertStore';
import { apiClient } from '../client';
import { queryClient } from '../queryClient';

const NURSE_CALLS_KEY = 'nurseCalls';

export const invalidateNurseCalls = () =>
  queryClient.invalidateQueries({ queryKey: [NURSE_CALLS_KEY] });

export const useRecentNurseCallList = () =>
  useQuery({
    queryKey: [NURSE_CALLS_KEY, 'recent'],
    /** @returns {Promise<ListedNurseCall[]>} */
    queryFn: async () => (await apiClient.get('/nurse-calls/recent')).data,
    meta: { persist: true },
  });

export const useNurseCall = nurseCallId =>
  useQuery({
    queryKey: [NURSE_CALLS_KEY, nurseCallId],
    /** @returns {Promise<NurseCall>} */
    queryFn: async () =>
      (await apiClient.get(`/nurse-calls/${nurseCallId}`)).data,
    initialData: () =>
      queryClient
        .getQueryData([NURSE_CALLS_KEY, 'recent'])
        ?.find(({ id }) => id === nurseCallId),
  });

/** @returns {Promise<NurseCall>} */
export const acknowledgeNurseCall = async nurseCallId =>
  (await apiClient.post(`/nurse-calls/${nurseCallId}/acknowledge`)).data;

export const useCloseNurseCall = nurseCallId =>
  useMutation({
    mutationFn: async ({ note }) =>
      (await apiClient.post(`/nurse-calls/${nurseCallId}/close`, { note }))
        .data,
    onSuccess: nurseCall => {
      storeAlert(nurseCall);
      queryClient.setQueryData([NURSE_CALLS_KEY, nurseCallId], nurseCall);
    },
  });
