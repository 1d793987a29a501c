/** Adds to the server's `call` what it means for the device of `member` and `sessionId`. */
export function toDeviceCall(call, { member, sessionId }) {
  const findParticipant = id =>
    call.participants.find(({ memberId }) => memberId === id);
  const self = findParticipant(member.id);
  const others = call.participants.filter(participant => participant !== self);
  // A broadcast has no participant for a staff member until they answer or decline.
  const isRingingAllStaff =
    call.kind === 'broadcast' && call.state === 'ringing' && !call.answeredAt;

  return {
    ...call,
    self,
    inviter: findParticipant(self?.invitedById ?? call.callerId),
    joinedOthers: others.filter(({ state }) => state === 'joined'),
    ringingOthers: others.filter(({ state }) => state === 'ringing'),
    isIncoming: self
      ? self.state === 'ringing'
      : isRingingAllStaff && member.role === 'staff',
    isJoined: self?.state === 'joined' && self.sessionId === sessionId,
    isAutoAnswering:
      self?.state === 'ringing' && self.autoAnswerSessionId === sessionId,
    isHolding: Boolean(self?.isHolding),
    isEmergency: Boolean(call.nurseCallId),
    // False for a party whom the responder adds, because that `inviter` needs no help.
    isUnansweredEmergency: Boolean(call.nurseCallId) && !call.answeredAt,
  };
}

/** Represents an outgoing call until the server acknowledges it. No `callees` means a broadcast. */
export function buildProvisionalCall(callId, callees, { member, sessionId }) {
  return {
    id: callId,
    version: 0,
    isProvisional: true,
    kind: callees ? 'direct' : 'broadcast',
    state: 'ringing',
    callerId: member.id,
    earlySessions: [],
    recipientIds: [],
    recipientCount: 0,
    participants: [
      { ...member, memberId: member.id, state: 'joined', sessionId },
      ...(callees ?? []).map(callee => ({
        ...callee,
        memberId: callee.id,
        state: 'ringing',
      })),
    ],
  };
}
