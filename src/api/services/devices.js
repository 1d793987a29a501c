/** @import { Device, DeviceCreation, DeviceUpdate, UnknownDevice } from '../schema' */
import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../client';
import { updateCachedQuery } from '../updateCachedQuery';
import { useResourceMutation } from '../useResourceMutation';

const deviceListQuery = {
  queryKey: ['devices'],
  /** @returns {Promise<Device[]>} */
  queryFn: async () => (await apiClient.get('/devices')).data,
  staleTime: 30_000,
  // A TV's last-seen time changes without an event.
  refetchInterval: 60_000,
  meta: { persist: true },
};

export const useDeviceList = () => useQuery(deviceListQuery);

/** The query's data is null if the device was removed. */
export const useDevice = deviceId =>
  useQuery({
    ...deviceListQuery,
    select: devices => devices.find(({ id }) => id === deviceId) ?? null,
  });

/** @param {Device} device */
export const updateCachedDevice = device =>
  updateCachedQuery(deviceListQuery, devices =>
    devices.map(cached => (cached.id === device.id ? device : cached)),
  );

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
