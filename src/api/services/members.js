/** @import { Member, MemberUpdate } from '../schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { clearSession, useSessionStore } from '@store/sessionStore';
import { apiClient } from '../client';
import { queryClient } from '../queryClient';
import { useResourceMutation } from '../useResourceMutation';

const MEMBER_LIST_KEY = ['members'];

/** @returns {Promise<Member[]>} */
const fetchMembers = async () => (await apiClient.get('/members')).data;

const memberListQuery = {
  queryKey: MEMBER_LIST_KEY,
  queryFn: fetchMembers,
  staleTime: 30_000,
  meta: { persist: true },
};

export const useMemberList = ({ enabled } = {}) =>
  useQuery({ ...memberListQuery, enabled });

/** The query's data is null if `memberId` is not in the group. */
export const useMember = memberId =>
  useQuery({
    ...memberListQuery,
    select: members => members.find(({ id }) => id === memberId) ?? null,
  });

/** @param {Partial<Member>[]} changes Each has the `id` of the member that it changes. */
const mergeCachedMembers = changes => {
  const changeById = new Map(changes.map(change => [change.id, change]));
  queryClient.setQueryData(MEMBER_LIST_KEY, members =>
    members?.map(member =>
      changeById.has(member.id)
        ? { ...member, ...changeById.get(member.id) }
        : member,
    ),
  );
};

/** Applies live changes, and again after a request in flight, whose older response would overwrite them. */
export const applyPresenceChanges = async changes => {
  const isFetching =
    queryClient.isFetching({ queryKey: MEMBER_LIST_KEY, exact: true }) > 0;
  mergeCachedMembers(changes);
  if (isFetching) {
    await queryClient.prefetchQuery({ ...memberListQuery, staleTime: 0 });
    mergeCachedMembers(changes);
  }
};

export const useUpdateMember = () =>
  useMutation({
    /** @param {MemberUpdate & {memberId: string}} variables */
    mutationFn: async ({ memberId, ...changes }) =>
      (await apiClient.patch(`/members/${memberId}`, changes)).data,
    onSuccess: member => {
      mergeCachedMembers([member]);
      if (member.id === useSessionStore.getState().member?.id) {
        useSessionStore.setState({ member });
      }
    },
  });

export const useSetAdmin = memberId =>
  useResourceMutation('members', isAdmin =>
    apiClient.put(`/members/${memberId}/admin`, { isAdmin }),
  );

/** Removing oneself also signs this device out. */
export const useRemoveMember = memberId =>
  useMutation({
    mutationFn: () => apiClient.delete(`/members/${memberId}`),
    onSuccess: () => {
      if (memberId === useSessionStore.getState().member?.id) {
        clearSession();
      } else {
        queryClient.invalidateQueries({ queryKey: MEMBER_LIST_KEY });
      }
    },
  });
