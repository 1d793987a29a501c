import { i18n } from '@i18n';

import { formatDuration } from './time';

const SWITCH_PROFILES = ['F6-01-01', 'F6-02-01', 'F6-02-02', 'F6-02-04'];

/** Buttons and sensors report through a gateway; the other types belong to a signed-in device. */
export const DEVICE_TYPES = {
  pushButton: {
    icon: 'alarm-light',
    tone: 'danger',
    isButton: true,
    enoceanProfiles: SWITCH_PROFILES,
  },
  nurseCall: {
    icon: 'bell-ring',
    tone: 'warning',
    isButton: true,
    enoceanProfiles: SWITCH_PROFILES,
  },
  vital: { icon: 'heart-pulse', tone: 'success', isSensor: true },
  motion: {
    icon: 'motion-sensor',
    tone: 'held',
    isSensor: true,
    enoceanProfiles: ['A5-07-01', 'A5-07-02', 'A5-07-03'],
  },
  co2: {
    icon: 'weather-windy',
    tone: 'primary',
    isSensor: true,
    enoceanProfiles: ['A5-09-04', 'A5-09-08', 'A5-09-09'],
  },
  btButton: { icon: 'bluetooth', tone: 'danger' },
  tv: { icon: 'television', tone: 'neutral' },
};

/** The icon of a signed-in device, by its session's `deviceKind`. */
export const DEVICE_KIND_ICONS = { phone: 'cellphone', tv: 'television' };

export const isGatewayDeviceType = type =>
  Boolean(DEVICE_TYPES[type].isButton || DEVICE_TYPES[type].isSensor);

/** "86%", "3.1 V", or null if the device has reported no battery. */
export const formatBatteryLevel = ({ batteryPercent, batteryVolts }) => {
  if (batteryPercent !== null) {
    return `${batteryPercent}%`;
  }
  return batteryVolts === null ? null : `${batteryVolts.toFixed(1)} V`;
};

/** Returns the options of a timeout: Off, `presetHours`, and `currentHours` if it is another value. */
export const buildHourOptions = (presetHours, currentHours) =>
  [...new Set([null, ...presetHours, currentHours])].map(hours => ({
    value: hours,
    label: hours
      ? formatDuration(hours * 3600)
      : i18n.t('sensors.thresholds.off'),
  }));

/** Returns the `patients` that own `rows` (devices or sensors), in the order of the rows. */
export const listRowOwners = (rows, patients) => {
  const patientById = new Map(patients.map(patient => [patient.id, patient]));
  const ownerIds = new Set(rows.map(row => row.patientId));
  return [...ownerIds].flatMap(id => patientById.get(id) ?? []);
};
