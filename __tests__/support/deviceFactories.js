import { buildId } from './factories';

export const formatMinutesAgo = minutes =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export const buildDevice = (patient, overrides) => ({
  id: buildId('device'),
  patientId: patient.id,
  type: 'pushButton',
  externalId: '24E124535B31AB01',
  label: 'Bedroom button',
  sessionId: null,
  enoceanProfile: null,
  silenceTimeoutHours: 48,
  lastSeenAt: null,
  batteryPercent: null,
  batteryVolts: null,
  isBatteryLow: false,
  testExpiresAt: null,
  testedAt: null,
  ...overrides,
});

export const buildSensor = (patient, overrides) => ({
  id: buildId('sensor'),
  deviceId: 'wristband',
  deviceLabel: 'Wristband',
  patientId: patient.id,
  kind: 'pulse',
  value: 72,
  level: 'normal',
  measuredAt: formatMinutesAgo(2),
  lastMotionAt: null,
  lowThreshold: 50,
  highThreshold: 110,
  recentBuckets: [],
  ...overrides,
});

export const buildNotice = (patient, overrides) => ({
  id: buildId('notice'),
  kind: 'lowBattery',
  subjectId: 'pendant',
  patientId: patient.id,
  patientName: patient.displayName,
  deviceId: 'pendant',
  deviceLabel: 'Pendant',
  details: {},
  createdAt: formatMinutesAgo(3),
  isDismissed: false,
  resolvedAt: null,
  ...overrides,
});
