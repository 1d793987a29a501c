import { i18n } from '@i18n';

export const STALE_AFTER_MINUTES = 15;
const STALE_AFTER_MS = STALE_AFTER_MINUTES * 60_000;

/** `minimumSpan` is the smallest range that a chart shows, so that noise does not look like a trend. */
export const SENSOR_KINDS = {
  pulse: { icon: 'heart-pulse', decimalCount: 0, minimumSpan: 16 },
  spo2: { icon: 'water-percent', decimalCount: 0, minimumSpan: 6 },
  systolic: { icon: 'gauge', decimalCount: 0, minimumSpan: 30 },
  diastolic: { icon: 'gauge-low', decimalCount: 0, minimumSpan: 30 },
  respiration: { icon: 'lungs', decimalCount: 0, minimumSpan: 8 },
  co2: { icon: 'weather-windy', decimalCount: 0, minimumSpan: 300 },
  motion: { icon: 'motion-sensor', decimalCount: 0, minimumSpan: 1 },
  temperature: { icon: 'thermometer', decimalCount: 1, minimumSpan: 1 },
};

export const formatSensorValue = (kind, value) =>
  value.toLocaleString(i18n.language, {
    minimumFractionDigits: SENSOR_KINDS[kind].decimalCount,
    maximumFractionDigits: SENSOR_KINDS[kind].decimalCount,
  });

/** "1,620 ppm". */
export const formatMeasurement = (kind, value) =>
  `${formatSensorValue(kind, value)} ${i18n.t(`sensors.unit.${kind}`)}`;

/** Returns `stale`, or the level of the latest reading: `low`, `normal` or `high`. */
export const getSensorStatus = (sensor, now) =>
  now - Date.parse(sensor.measuredAt) > STALE_AFTER_MS ? 'stale' : sensor.level;

/** Returns the patient's sensors in the order of SENSOR_KINDS. */
export const selectPatientSensors = (sensors, patientId) => {
  const kinds = Object.keys(SENSOR_KINDS);
  return sensors
    .filter(sensor => sensor.patientId === patientId)
    .sort((a, b) => kinds.indexOf(a.kind) - kinds.indexOf(b.kind));
};

/**
 * Parses a typed threshold: null if it is empty, NaN if it is not a number. No threshold has three
 * decimals, so a separator before three digits groups thousands; any other is a decimal point.
 */
export const parseThreshold = text => {
  const digits = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[.,。、](?=\d{3}$)/, '')
    .replace(/[,。、]/, '.');
  if (digits === '') {
    return null;
  }
  return /^\d+(\.\d*)?$/.test(digits) ? Number(digits) : NaN;
};
