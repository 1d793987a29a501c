/** @import { Ringtone, RingtoneCreation } from '../schema' */
import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { useResourceMutation } from '../useResourceMutation';

export const useRingtoneList = (memberId, queryOptions) =>
  useQuery({
    queryKey: ['ringtones', memberId],
    /** @returns {Promise<Ringtone[]>} */
    queryFn: async () =>
      (await apiClient.get(`/members/${memberId}/ringtones`)).data,
    meta: { persist: true },
    ...queryOptions,
  });

/** @param {RingtoneCreation & {memberId: string}} ringtone */
export const addRingtone = ({ memberId, ...ringtone }) =>
  apiClient.post(`/members/${memberId}/ringtones`, ringtone);

/** A null ringtone id selects the bundled ringtone. */
export const useSelectRingtone = memberId =>
  useResourceMutation('ringtones', ringtoneId =>
    apiClient.put(`/members/${memberId}/ringtone`, { ringtoneId }),
  );

export const useDeleteRingtone = () =>
  useResourceMutation('ringtones', ringtoneId =>
    apiClient.delete(`/ringtones/${ringtoneId}`),
  );
