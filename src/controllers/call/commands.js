import uuid from 'react-native-uuid';
import { queryClient } from '@api/queryClient';
import { sendCommand } from '@api/socket';
import { findCall, selectCurrentCall, useCallStore } from '@store/callStore';
import { useSessionStore } from '@store/sessionStore';
import { showErrorToast } from '@store/toastStore';
import { buildProvisionalCall } from './deviceCall';

/** The call changed before the command arrived; the server's event has updated the screen. */
export const RACE_ERROR_CODES = [
  'already_answered',
  'call_over',
  'not_found',
  'not_in_call',
];

function showErrorUnlessRace(error) {
  if (!RACE_ERROR_CODES.includes(error.code)) {
    showErrorToast(error);
  }
}

const hasProvisionalCall = () =>
  useCallStore.getState().calls.some(call => call.isProvisional);

const listCachedMembers = memberIds =>
  (queryClient.getQueryData(['members']) ?? []).filter(({ id }) =>
    memberIds.includes(id),
  );

/**
 * The user's call commands. The server runs a socket's commands in order, and acknowledges
 * each with the resulting call. None rejects: a failure is shown as a toast.
 */
export function createCommands(registry) {
  const runCommand = (event, payload, onError = showErrorToast) =>
    sendCommand(event, payload).then(registry.applyCall, onError);

  /** Takes the call off the screen without waiting for the acknowledgement. */
  const dismissCall = (event, callId) =>
    registry
      .hideCallUntilSettled(callId, sendCommand(event, { callId }))
      .then(registry.applyCall, showErrorUnlessRace);

  function leaveCall(callId) {
    registry.markCallLeft(callId);
    return dismissCall('call:end', callId);
  }

  /** Shows a provisional call until the server's call replaces it. */
  async function sendInvite(calleeIds) {
    if (hasProvisionalCall()) {
      return;
    }
    registry.clearCancelledInvite();
    const callId = uuid.v4();
    const callees = calleeIds && listCachedMembers(calleeIds);
    registry.applyCall(
      buildProvisionalCall(callId, callees, useSessionStore.getState()),
    );
    try {
      const call = await sendCommand('call:invite', { callId, calleeIds });
      // The server merges crossing calls under the first one's id, which a hang-up of `callId` misses.
      if (call.id !== callId && registry.hasLeftCall(callId)) {
        await leaveCall(call.id);
      } else {
        registry.applyCall(call);
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      registry.removeProvisionalCall(callId);
    }
  }

  return {
    leaveCall,
    startCall: calleeIds => sendInvite(calleeIds),
    startBroadcast: () => sendInvite(),

    /** `answeringCallId` starts the camera and the audio negotiation before the acknowledgement. */
    async answerCall(callId) {
      // A notification can answer a call that has ended, and no event then says so.
      const onError = findCall(callId) ? showErrorUnlessRace : showErrorToast;
      registry.clearCancelledInvite();
      useCallStore.setState({ answeringCallId: callId });
      await runCommand('call:answer', { callId }, onError);
      if (useCallStore.getState().answeringCallId === callId) {
        useCallStore.setState({ answeringCallId: null });
      }
    },

    declineCall: callId => dismissCall('call:reject', callId),

    async hangUp() {
      const call = selectCurrentCall(useCallStore.getState());
      if (call) {
        await leaveCall(call.id);
      }
    },

    holdCall: callId => runCommand('call:hold', { callId, isHeld: true }),
    /** The server puts this member's other call on hold, so this also swaps two calls. */
    resumeCall: callId => runCommand('call:hold', { callId, isHeld: false }),
    addParty: (callId, memberId) =>
      runCommand('call:add', { callId, memberId }),
    rejoinCall: callId => runCommand('call:rejoin', { callId }),
  };
}
