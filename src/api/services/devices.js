/** @import { Device, DeviceCreation, DeviceSummary, DeviceUpdate, UnknownDevice } from '../schema' */
import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../client';
import {
  getListsKey,
  updateRosterItem,
  useRoster,
  useRosterItem,
} from '../rosters';
import { useResourceMutation } from '../useResourceMutation';

// A TV's last-seen time changes without an event.
const DEVICE_POLL_INTERVAL_MS = 60_000;

/** @returns {{data: Device[] | undefined, loadMore: () => void}} */
export const useDeviceList = ({ search }) =>
  useRoster({
    queryKey: getListsKey('devices'),
    path: '/devices',
    params: { search },
    refetchInterval: DEVICE_POLL_INTERVAL_MS,
    persist: true,
  });

export const useDevice = deviceId =>
  useRosterItem('devices', deviceId, {
    refetchInterval: DEVICE_POLL_INTERVAL_MS,
  });

export const useDeviceSummary = () =>
  useQuery({
    queryKey: ['devices', 'summary'],
    /** @returns {Promise<DeviceSummary>} */
    queryFn: async () => (await apiClient.get('/devices/summary')).data,
    meta: { persist: true },
  });

/** @param {Device} device */
export const updateCachedDevice = device => updateRosterItem('devices', device);

export const useUnknownDeviceList = () =>
  useQuery({
    queryKey: ['unknownDevices'],
    /** @returns {Promise<UnknownDevice[]>} */
    queryFn: async () => (await apiClient.get('/unknown-devices')).data,
  });

export const useCreateDevice = () =>
  useResourceMutation(
    'devices',
    /** @param {DeviceCreation} device */
    device => apiClient.post('/devices', device),
  );

export const useUpdateDevice = deviceId =>
  useResourceMutation(
    'devices',
    /** @param {DeviceUpdate} changes */
    changes => apiClient.patch(`/devices/${deviceId}`, changes),
  );

/** Resolves with the device under its new id. */
export const useReassignDevice = deviceId =>
  useResourceMutation('devices', patientId =>
    apiClient.post(`/devices/${deviceId}/reassignment/${patientId}`),
  );

/** A TV is removed by revoking its session. */
export const useRemoveDevice = () =>
  useResourceMutation(
    'devices',
    /** @param {Device} device */
    ({ id, type, sessionId }) =>
      apiClient.delete(
        type === 'tv' ? `/sessions/${sessionId}` : `/devices/${id}`,
      ),
  );

export const useStartTestMode = deviceId =>
  useResourceMutation('devices', () =>
    apiClient.put(`/devices/${deviceId}/test-mode`),
  );

export const useStopTestMode = deviceId =>
  useResourceMutation('devices', () =>
    apiClient.delete(`/devices/${deviceId}/test-mode`),
  );
