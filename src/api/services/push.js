/** @import { PushRequest, PushToken, StaffReachability, WakeSettings } from '../schema' */
import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { fetchHasMatch } from '../pages';
import { getListsKey, useRoster } from '../rosters';

// The server emits no event when a phone goes silent.
const REACHABILITY_POLL_INTERVAL_MS = 60_000;

/**
 * @param {WakeSettings} settings
 * @returns {Promise<PushToken>}
 */
export const putPushRegistration = async settings =>
  (await apiClient.put('/push/registration', settings)).data;

/** @param {PushRequest} payload */
export const postPush = (memberId, payload) =>
  apiClient.post(`/members/${memberId}/pushes`, payload);

/** @returns {{data: StaffReachability[] | undefined, loadMore: () => void}} */
export const useStaffReachability = ({ enabled }) =>
  useRoster({
    queryKey: getListsKey('reachability'),
    path: '/push/reachability',
    refetchInterval: REACHABILITY_POLL_INTERVAL_MS,
    enabled,
  });

export const useHasWakeableStaff = ({ enabled }) =>
  useQuery({
    queryKey: ['reachability', 'hasWakeableStaff'],
    queryFn: () => fetchHasMatch('/push/reachability', { isWakeable: true }),
    refetchInterval: REACHABILITY_POLL_INTERVAL_MS,
    enabled,
  });

/** Declines over HTTP, for a notification pressed while the app is closed and has no socket. */
export const rejectCall = callId => apiClient.post(`/calls/${callId}/reject`);
