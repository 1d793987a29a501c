import { getPeerKey } from '@store/callMediaStore';
import { selectCurrentCall } from '@store/callStore';

/** Returns the kinds to capture. The caller's camera opens while ringing; the microphone waits for the answer. */
export function planCaptureKinds(state) {
  const call = selectCurrentCall(state);
  if (!call || call.state === 'held') {
    return [];
  }
  return [
    !state.isVideoOff && 'video',
    call.joinedOthers.length > 0 && 'audio',
  ].filter(Boolean);
}

/**
 * The caller is polite, so a callee offers audio in the same round trip as their answer.
 * Between two callees, the member ids decide.
 */
function isPoliteToward(call, ownMemberId, otherMemberId) {
  return [ownMemberId, otherMemberId].includes(call.callerId)
    ? ownMemberId === call.callerId
    : ownMemberId < otherMemberId;
}

/** Both sides compute the same number. It rises when either rejoins, which needs a new connection. */
function getGeneration(call, memberIds) {
  return call.participants
    .filter(({ memberId }) => memberIds.includes(memberId))
    .reduce((sum, { rejoinCount }) => sum + rejoinCount, 0);
}

function listRemoteDevices(call, ownSessionId) {
  if (call.isJoined) {
    return [...call.joinedOthers, ...call.earlySessions];
  }
  const connectsEarly = call.earlySessions.some(
    ({ sessionId }) => sessionId === ownSessionId,
  );
  return connectsEarly ? call.joinedOthers : [];
}

/**
 * Returns the peer connections that this device should have. While either side is ringing,
 * a connection negotiates only video and sends nothing: negotiated audio opens the microphone.
 */
export function planPeers(state, session) {
  const currentCall = selectCurrentCall(state);
  const ownMemberId = session.member?.id;

  return state.calls.flatMap(call =>
    listRemoteDevices(call, session.sessionId).map(device => {
      const isAnswered =
        (call.isJoined || call === currentCall) &&
        call.joinedOthers.includes(device);
      const isSending =
        isAnswered && call === currentCall && call.state !== 'held';
      return {
        key: getPeerKey(call.id, device.sessionId),
        callId: call.id,
        sessionId: device.sessionId,
        generation: getGeneration(call, [ownMemberId, device.memberId]),
        isPolite: isPoliteToward(call, ownMemberId, device.memberId),
        kinds: isAnswered ? ['video', 'audio'] : ['video'],
        isAnswered,
        isSending,
        expectsVideo: isSending && device.video === 'on',
      };
    }),
  );
}
