/** @import { AccessLogEntry, Camera, CameraSummary } from '../schema' */
import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { refreshQueries } from '../queryClient';
import { getListsKey, useRoster, useRosterItem } from '../rosters';
import { usePagedQuery } from '../usePagedQuery';
import { useResourceMutation } from '../useResourceMutation';

const SUMMARY_KEY = ['cameras', 'summary'];

/**
 * @param {{memberId?: string, search?: string, order?: 'availability' | 'member'}} params
 * @returns {{data: Camera[] | undefined, loadMore: () => void}}
 */
export const useCameraList = params =>
  useRoster({ queryKey: getListsKey('cameras'), path: '/cameras', params });

export const useCameraItem = cameraId => useRosterItem('cameras', cameraId);

export const useCameraSummary = ({ enabled }) =>
  useQuery({
    queryKey: SUMMARY_KEY,
    /** @returns {Promise<CameraSummary>} */
    queryFn: async () => (await apiClient.get('/cameras/summary')).data,
    enabled,
  });

/** A call makes a camera unavailable, and only a presence event reports that. */
export const refreshCameraSummary = () =>
  refreshQueries({ queryKey: SUMMARY_KEY });

export const useSetCameraEnabled = () =>
  useResourceMutation('cameras', ({ cameraId, isEnabled }) =>
    apiClient.put(`/cameras/${cameraId}`, { isEnabled }),
  );

/** @returns {{data: AccessLogEntry[] | undefined, loadMore: () => void}} */
export const useAccessLog = () =>
  usePagedQuery({
    queryKey: ['cameras', 'accessLog'],
    path: '/camera-access-log',
  });
