/** @import { InactivityRule, Sensor, SensorBucket, SensorThresholds } from '../schema' */
import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../client';
import { queryClient } from '../queryClient';
import { updateCachedQuery } from '../updateCachedQuery';
import { useResourceMutation } from '../useResourceMutation';

const sensorListQuery = {
  queryKey: ['sensors'],
  /** @returns {Promise<Sensor[]>} */
  queryFn: async () => (await apiClient.get('/sensors')).data,
  meta: { persist: true },
};

const getSeriesKey = sensorId => ['sensorSeries', sensorId];

export const useSensorList = () => useQuery(sensorListQuery);

/** The query's data is null if the sensor's device was removed. */
export const useSensor = sensorId =>
  useQuery({
    ...sensorListQuery,
    select: sensors => sensors.find(({ id }) => id === sensorId) ?? null,
  });

/** @param {Sensor} sensor */
export const updateCachedSensor = sensor => {
  queryClient.invalidateQueries(
    { queryKey: getSeriesKey(sensor.id) },
    { cancelRefetch: false },
  );
  return updateCachedQuery(sensorListQuery, sensors =>
    sensors.some(({ id }) => id === sensor.id)
      ? sensors.map(cached => (cached.id === sensor.id ? sensor : cached))
      : [...sensors, sensor],
  );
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
