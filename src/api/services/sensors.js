/** @import { Device, InactivityRule, Sensor, SensorBucket, SensorSummary, SensorThresholds } from '../schema' */
import { useQuery } from '@tanstack/react-query';

import { STALE_AFTER_MINUTES } from '@utils/sensors';

import { apiClient } from '../client';
import { fetchAllPages } from '../pages';
import { queryClient } from '../queryClient';
import {
  getListsKey,
  updateRosterItem,
  useRoster,
  useRosterItem,
} from '../rosters';
import { useResourceMutation } from '../useResourceMutation';

// No event reports that a sensor has become stale.
const SUMMARY_POLL_INTERVAL_MS = 30_000;

const getSeriesKey = sensorId => ['sensorSeries', sensorId];

/** @returns {{data: Sensor[] | undefined, loadMore: () => void}} */
export const useSensorList = params =>
  useRoster({
    queryKey: getListsKey('sensors'),
    path: '/sensors',
    params,
    persist: true,
  });

/** Lists all of one patient's sensors, in a single page. */
export const usePatientSensorList = patientId =>
  useSensorList({ patientId, limit: undefined });

export const useSensor = sensorId => useRosterItem('sensors', sensorId);

/** Lists the sensor devices that have not reported yet. */
export const usePendingDeviceList = () =>
  useQuery({
    queryKey: ['devices', 'pending'],
    /** @returns {Promise<Device[]>} */
    queryFn: () => fetchAllPages('/sensors/pending-devices'),
    staleTime: 30_000,
    meta: { persist: true },
  });

export const useSensorSummary = ({ enabled }) =>
  useQuery({
    queryKey: ['sensors', 'summary'],
    /** @returns {Promise<SensorSummary>} */
    queryFn: async () => {
      const params = { staleAfterMinutes: STALE_AFTER_MINUTES };
      return (await apiClient.get('/sensors/summary', { params })).data;
    },
    refetchInterval: SUMMARY_POLL_INTERVAL_MS,
    meta: { persist: true },
    enabled,
  });

/** @param {Sensor} sensor */
export const updateCachedSensor = sensor => {
  queryClient.invalidateQueries(
    { queryKey: getSeriesKey(sensor.id) },
    { cancelRefetch: false },
  );
  return updateRosterItem('sensors', sensor);
};

export const useSensorSeries = sensorId =>
  useQuery({
    queryKey: getSeriesKey(sensorId),
    /** @returns {Promise<SensorBucket[]>} */
    queryFn: async () =>
      (await apiClient.get(`/sensors/${sensorId}/series`)).data,
  });

export const useSetThresholds = sensorId =>
  useResourceMutation(
    'sensors',
    /** @param {SensorThresholds} thresholds */
    thresholds => apiClient.put(`/sensors/${sensorId}/thresholds`, thresholds),
  );

export const useInactivityRule = patientId =>
  useQuery({
    queryKey: ['inactivityRules', patientId],
    /** @returns {Promise<InactivityRule>} */
    queryFn: async () =>
      (await apiClient.get(`/patients/${patientId}/inactivity-rule`)).data,
  });

export const useSetInactivityHours = patientId =>
  useResourceMutation('inactivityRules', hours =>
    apiClient.put(`/patients/${patientId}/inactivity-rule`, { hours }),
  );
