import { buildId } from './factories';

/** A call that the first callee answered in 6 s and that lasted 12 min, unless `state` differs. */
export const buildCallRecord = (
  caller,
  callees,
  { state = 'ended', ...overrides } = {},
) => {
  const startedAt = '2020-06-01T23:30:00Z';
  const answeredAt = state === 'ended' ? '2020-06-01T23:30:06Z' : null;
  const endReason = { ended: 'hungUp', missed: 'away', rejected: 'declined' }[
    state
  ];

  return {
    id: buildId('call'),
    kind: caller.role === 'patient' ? 'broadcast' : 'direct',
    state,
    callerId: caller.id,
    calleeIds: callees.map(({ id }) => id),
    nurseCallId: null,
    answeredById: answeredAt && callees[0].id,
    startedAt,
    answeredAt,
    endedAt: '2020-06-01T23:42:06Z',
    durationSec: answeredAt ? 720 : 0,
    endReason,
    utcOffsetMinutes: 0,
    participants: [caller, ...callees].map(member => ({
      memberId: member.id,
      displayName: member.displayName,
      joinedAt: member === caller ? startedAt : answeredAt,
      endReason,
    })),
    ...overrides,
  };
};

export const buildDeviceSession = overrides => ({
  id: buildId('other-session'),
  deviceName: 'Living room TV',
  deviceKind: 'tv',
  platform: 'android',
  createdAt: '2020-06-01T12:00:00Z',
  lastActiveAt: '2020-06-01T12:00:00Z',
  ...overrides,
});
