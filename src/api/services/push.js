/** @import { PushRequest, PushToken, StaffReachability, WakeSettings } from '../schema' */
import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';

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

/** @returns {Promise<StaffReachability[]>} */
const fetchStaffReachability = async () =>
  (await apiClient.get('/push/reachability')).data;

export const useStaffReachability = ({ enabled }) =>
  useQuery({
    queryKey: ['reachability'],
    queryFn: fetchStaffReachability,
    refetchInterval: REACHABILITY_POLL_INTERVAL_MS,
    enabled,
  });

/** Declines over HTTP, for a notification pressed while the app is closed and has no socket. */
export const rejectCall = callId => apiClient.post(`/calls/${callId}/reject`);
