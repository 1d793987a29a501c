import { buildPatient, buildStaff } from './factories';

export const maria = buildStaff({ id: 'maria' });
export const ken = buildStaff({ id: 'ken', displayName: 'Ken Sato' });
export const haru = buildPatient({ id: 'haru' });
export const edith = buildPatient({ id: 'edith', displayName: 'Edith Moore' });

export const getSessionId = member => `${member.id}-session`;

const buildLeg = (member, fields) => ({
  memberId: member.id,
  displayName: member.displayName,
  role: member.role,
  sessionId: null,
  rejoinCount: 0,
  isHolding: false,
  isOnline: true,
  isMediaConnected: false,
  audio: 'on',
  video: 'on',
  ...fields,
});

export const buildJoinedLeg = (member, overrides) =>
  buildLeg(member, {
    state: 'joined',
    sessionId: getSessionId(member),
    ...overrides,
  });

export const buildRingingLeg = (member, overrides) =>
  buildLeg(member, { state: 'ringing', ...overrides });

export const buildEndedLeg = (member, endReason) =>
  buildLeg(member, { state: 'left', endReason });

let lastVersion = 0;

/** The first of `participants` is the caller. Each result has a higher version than the one before. */
export const buildCall = (participants, overrides) => ({
  id: 'call-1',
  version: ++lastVersion,
  kind: 'direct',
  state: 'active',
  callerId: participants[0].memberId,
  nurseCallId: null,
  answeredAt: '2027-01-01T00:00:00Z',
  earlySessions: [],
  recipientIds: [],
  recipientCount: 0,
  participants,
  ...overrides,
});

const buildRingingFields = members => ({
  state: 'ringing',
  answeredAt: null,
  earlySessions: members.map(member => ({
    memberId: member.id,
    sessionId: getSessionId(member),
  })),
});

export const buildRingingCall = (caller, callee, overrides) =>
  buildCall([buildJoinedLeg(caller), buildRingingLeg(callee)], {
    ...buildRingingFields([callee]),
    ...overrides,
  });

export const buildAutoAnswerCall = (caller, callee) =>
  buildCall(
    [
      buildJoinedLeg(caller),
      buildRingingLeg(callee, { autoAnswerSessionId: getSessionId(callee) }),
    ],
    buildRingingFields([callee]),
  );

export const buildBroadcast = (patient, overrides) =>
  buildCall([buildJoinedLeg(patient)], {
    ...buildRingingFields([maria, ken]),
    kind: 'broadcast',
    recipientIds: [maria.id, ken.id],
    recipientCount: 2,
    ...overrides,
  });

export const buildActiveCall = (members, overrides) =>
  buildCall(
    members.map(member => buildJoinedLeg(member)),
    overrides,
  );

export const buildHeldCall = (holder, heldMember) =>
  buildCall(
    [buildJoinedLeg(holder, { isHolding: true }), buildJoinedLeg(heldMember)],
    { state: 'held' },
  );

export const buildEndedCall = (members, endReason, overrides) =>
  buildCall(
    members.map(member => buildEndedLeg(member, endReason)),
    { state: 'ended', endReason, ...overrides },
  );
