/** @import { AccessLogEntry, Camera } from '../schema' */
import { useQuery } from '@tanstack/react-query';
import { apiClient } from '../client';
import { usePagedQuery } from '../usePagedQuery';
import { useResourceMutation } from '../useResourceMutation';

/** @returns {Promise<Camera[]>} */
const fetchCameras = async () => (await apiClient.get('/cameras')).data;

export const useCameraList = () =>
  useQuery({ queryKey: ['cameras', 'list'], queryFn: fetchCameras });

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
