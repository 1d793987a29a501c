import { buildId } from './factories';

/** An open emergency whose call was not answered. */
export const buildAlert = overrides => ({
  id: buildId('alert'),
  version: 1,
  kind: 'emergency',
  state: 'open',
  patientId: 'patient-1',
  patientName: 'Haru Sato',
  deviceId: 'device-1',
  sourceType: 'pushButton',
  sourceLabel: 'Bedroom button',
  receivedAt: new Date().toISOString(),
  pressedAt: new Date().toISOString(),
  pressCount: 1,
  recipients: ['staff-1'],
  isEscalated: true,
  noCallReason: 'noAnswer',
  alertCount: 1,
  ackBy: null,
  ackByName: null,
  ackAt: null,
  closedByName: null,
  closedAt: null,
  ...overrides,
});

export const buildAcknowledgedAlert = (alert, overrides) => ({
  ...alert,
  version: alert.version + 1,
  state: 'acknowledged',
  ackBy: 'staff-2',
  ackByName: 'Ken Sato',
  ackAt: new Date().toISOString(),
  ...overrides,
});

export const buildClosedAlert = (alert, overrides) => ({
  ...buildAcknowledgedAlert(alert),
  state: 'closed',
  closedByName: 'Ken Sato',
  closedAt: new Date().toISOString(),
  ...overrides,
});
