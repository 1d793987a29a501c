/** @import { Member, MemberUpdate } from '../schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { clearSession, useSessionStore } from '@store/sessionStore';
import { apiClient } from '../client';
import { fetchAllPages, fetchPage } from '../pages';
import { queryClient } from '../queryClient';
import { ROSTER_PAGE_SIZE } from '../rosters';
import { updateCachedQueries } from '../updateCachedQueries';
import { useResourceMutation } from '../useResourceMutation';

const MEMBER_LIST_KEY = ['members'];

// Every page is read: an emergency needs any patient's address, also without a network.
const memberListQuery = {
  queryKey: MEMBER_LIST_KEY,
  /** @returns {Promise<Member[]>} */
  queryFn: () => fetchAllPages('/members'),
  // Events keep the list current, but its avatar URLs expire after an hour.
  staleTime: 10 * 60_000,
  meta: { persist: true },
};

/** A part of the member list, for use until all of it has loaded for the first time. */
const useMemberSubset = (params, queryOptions) =>
  useQuery({
    queryKey: [...MEMBER_LIST_KEY, params],
    queryFn: async () => (await fetchPage('/members', params)).items,
    gcTime: 0,
    ...queryOptions,
  });

/** Bypasses the cache. Resolves to undefined if `memberId` is not in the group. */
export const fetchMember = async memberId =>
  (await fetchPage('/members', { memberId })).items[0];

export const useMemberList = ({ enabled } = {}) =>
  useQuery({ ...memberListQuery, enabled });

export const useFirstMemberPage = ({ enabled }) =>
  useMemberSubset({ limit: ROSTER_PAGE_SIZE }, { enabled });

/** The query's data is null if `memberId` is not in the group. */
export const useMember = memberId => {
  const select = members => members.find(({ id }) => id === memberId) ?? null;
  const listQuery = useQuery({
    ...memberListQuery,
    select,
    // An alert mounts this on every staff phone at once.
    refetchOnMount: query => query.state.isInvalidated,
  });
  const isListMissing = listQuery.data === undefined;
  const memberQuery = useMemberSubset(
    { memberId },
    { select, enabled: isListMissing && Boolean(memberId) },
  );
  return isListMissing && memberQuery.data ? memberQuery : listQuery;
};

/** @param {Partial<Member>[]} changes Each has the `id` of the member that it changes. */
export const updateCachedMembers = changes => {
  const changeById = new Map(changes.map(change => [change.id, change]));
  return updateCachedQueries(MEMBER_LIST_KEY, members =>
    members.map(member =>
      changeById.has(member.id)
        ? { ...member, ...changeById.get(member.id) }
        : member,
    ),
  );
};

export const useUpdateMember = () =>
  useMutation({
    /** @param {MemberUpdate & {memberId: string}} variables */
    mutationFn: async ({ memberId, ...changes }) =>
      (await apiClient.patch(`/members/${memberId}`, changes)).data,
    onSuccess: member => {
      updateCachedMembers([member]);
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
