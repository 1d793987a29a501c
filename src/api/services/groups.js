/** @import { Group, GroupCreation, GroupUpdate, JoinRequest, TimeZone } from '../schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { setSession } from '@store/sessionStore';
import { apiClient } from '../client';
import { queryClient } from '../queryClient';

const GROUP_KEY = ['group'];

/** @returns {Promise<Group>} */
const fetchGroup = async () => (await apiClient.get('/group')).data;

export const useGroup = () =>
  useQuery({
    queryKey: GROUP_KEY,
    queryFn: fetchGroup,
    staleTime: 30_000,
    meta: { persist: true },
  });

export const useUpdateGroup = () =>
  useMutation({
    /** @param {GroupUpdate} changes */
    mutationFn: async changes =>
      (await apiClient.patch('/group', changes)).data,
    onSuccess: group => queryClient.setQueryData(GROUP_KEY, group),
  });

export const useCreateGroup = () =>
  useMutation({
    /** @param {GroupCreation} group */
    mutationFn: async group => (await apiClient.post('/groups', group)).data,
    onSuccess: setSession,
  });

export const useJoinGroup = () =>
  useMutation({
    /** @param {JoinRequest} request */
    mutationFn: async ({ code, role }) => {
      const { groupId } = (await apiClient.post('/invites/lookup', { code }))
        .data;
      return (await apiClient.post(`/groups/${groupId}/join`, { code, role }))
        .data;
    },
    onSuccess: setSession,
  });

export const useTimeZoneList = () =>
  useQuery({
    queryKey: ['timeZones'],
    /** @returns {Promise<TimeZone[]>} */
    queryFn: async () => (await apiClient.get('/time-zones')).data,
  });
