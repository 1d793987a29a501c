/** @import { CallRecord, GroupSummary, NurseCallRecord } from '../schema' */
import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { queryClient } from '../queryClient';
import { usePagedQuery } from '../usePagedQuery';

// No event reports midnight or the expiry of a message.
const SUMMARY_POLL_INTERVAL_MS = 30_000;
const LIST_PATHS = { calls: '/calls', nurseCalls: '/nurse-calls' };

/**
 * @param {'calls' | 'nurseCalls'} resource
 * @param {{days?: number, from?: string, to?: string, memberId?: string, limit?: number}} params
 */
export const useHistoryList = (resource, params) =>
  usePagedQuery({
    queryKey: [resource, 'history', params],
    path: LIST_PATHS[resource],
    params,
    meta: { persist: true },
  });

/**
 * Copies a list item into its detail query, so that its screen also opens offline.
 * @param {'calls' | 'nurseCalls'} resource
 * @param {CallRecord | NurseCallRecord} record
 */
export const cacheHistoryRecord = (resource, record) =>
  queryClient.setQueryData([resource, record.id], record);

export const useCallRecord = callId =>
  useQuery({
    queryKey: ['calls', callId],
    /** @returns {Promise<CallRecord>} */
    queryFn: async () => (await apiClient.get(`/calls/${callId}`)).data,
  });

export const useGroupSummary = ({ enabled }) =>
  useQuery({
    queryKey: ['calls', 'summary'],
    /** @returns {Promise<GroupSummary>} */
    queryFn: async () => (await apiClient.get('/summary')).data,
    refetchInterval: SUMMARY_POLL_INTERVAL_MS,
    enabled,
  });
