/** @import { Recording, RetentionPolicy } from '../schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { apiClient } from '../client';
import { sendCommand } from '../socket';
import { usePagedQuery } from '../usePagedQuery';
import {
  invalidateResource,
  useResourceMutation,
} from '../useResourceMutation';

/** @returns {{data: Recording[] | undefined, loadMore: () => void}} */
export const useRecordingList = memberId =>
  usePagedQuery({
    queryKey: ['recordings', 'list', memberId],
    path: '/recordings',
    params: { memberId },
  });

export const useStartRecording = () =>
  useMutation({
    mutationFn: ({ cameraId, segmentMin }) =>
      sendCommand('record:start', {
        streamId: uuid.v4(),
        cameraId,
        segmentMin,
      }),
    onSuccess: () => invalidateResource('cameras'),
  });

export const useStopRecording = () =>
  useMutation({
    mutationFn: streamId => sendCommand('record:stop', { streamId }),
    onSuccess: () => invalidateResource('cameras'),
  });

export const useDeleteRecording = () =>
  useResourceMutation('recordings', recordingId =>
    apiClient.delete(`/recordings/${recordingId}`),
  );

/** @returns {Promise<RetentionPolicy>} */
const fetchRetentionPolicy = async () =>
  (await apiClient.get('/recording-retention')).data;

export const useRetentionPolicy = () =>
  useQuery({
    queryKey: ['recordings', 'retention'],
    queryFn: fetchRetentionPolicy,
  });

export const useSetRetentionDays = () =>
  useResourceMutation('recordings', retentionDays =>
    apiClient.put('/recording-retention', { retentionDays }),
  );
