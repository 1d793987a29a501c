/** @import { Invite, InviteCreation } from '../schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { queryClient } from '../queryClient';
import { useResourceMutation } from '../useResourceMutation';

const INVITE_LIST_KEY = ['invites'];

/** @returns {Promise<Invite[]>} */
const fetchInvites = async () => (await apiClient.get('/invites')).data;

export const useInviteList = () =>
  useQuery({ queryKey: INVITE_LIST_KEY, queryFn: fetchInvites });

export const useCreateInvite = () =>
  useMutation({
    /** @param {InviteCreation} invite */
    mutationFn: async invite => (await apiClient.post('/invites', invite)).data,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: INVITE_LIST_KEY });
      queryClient.invalidateQueries({ queryKey: ['members'] });
    },
  });

export const useRevokeInvite = () =>
  useResourceMutation('invites', inviteId =>
    apiClient.delete(`/invites/${inviteId}`),
  );
