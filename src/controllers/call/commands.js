import uuid from 'react-native-uuid';
import { isConnectionError } from '@api/client';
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

const isRaceError = error => RACE_ERROR_CODES.includes(error.code);

const getCurrentCallId = () => selectCurrentCall(useCallStore.getState())?.id;

const listCachedMembers = memberIds =>
  (queryClient.getQueryData(['members']) ?? []).filter(({ id }) =>
    memberIds.includes(id),
  );

/** The user's call commands. None rejects: a failure is shown as a toast. */
export function createCommands(registry) {
  let pendingInvite = null;

  const runCommand = (event, payload) =>
    sendCommand(event, payload).then(registry.applyCall, showErrorToast);

  /** Leaves at once, also while offline: the call then stays suppressed until the server is told. */
  async function leaveCall(callId) {
    registry.suppressCall(callId);
    try {
      registry.applyCall(await sendCommand('call:end', { callId }));
    } catch (error) {
      if (isConnectionError(error)) {
        return;
      }
      if (!isRaceError(error)) {
        showErrorToast(error);
      }
    }
    registry.unsuppressCall(callId);
  }

  async function sendInvite(calleeIds) {
    if (pendingInvite) {
      return;
    }
    const callId = uuid.v4();
    pendingInvite = { callId, isCancelled: false };
    const acknowledgement = sendCommand('call:invite', { callId, calleeIds });
    const callees = calleeIds && listCachedMembers(calleeIds);
    registry.applyCall(
      buildProvisionalCall(callId, callees, useSessionStore.getState()),
    );
    try {
      const call = await acknowledgement;
      if (pendingInvite.isCancelled) {
        leaveCall(call.id);
      }
      registry.applyCall(call);
      // When two people call each other at once, the server joins the second to the first call.
      if (call.id !== callId) {
        registry.removeCall(callId);
      }
    } catch (error) {
      registry.removeCall(callId);
      showErrorToast(error);
    } finally {
      pendingInvite = null;
    }
  }

  return {
    leaveCall,
    startCall: calleeIds => sendInvite(calleeIds),
    startBroadcast: () => sendInvite(),

    /** Starts the camera and the audio negotiation without waiting for the acknowledgement. */
    async answerCall(callId) {
      const isOnScreen = Boolean(findCall(callId));
      const acknowledgement = sendCommand('call:answer', { callId });
      useCallStore.setState({ answeringCallId: callId });
      try {
        registry.applyCall(await acknowledgement);
      } catch (error) {
        if (!isOnScreen || !isRaceError(error)) {
          showErrorToast(error);
        }
      } finally {
        useCallStore.setState({ answeringCallId: null });
      }
    },

    async declineCall(callId) {
      registry.suppressCall(callId);
      try {
        registry.applyCall(await sendCommand('call:reject', { callId }));
      } catch (error) {
        if (!isRaceError(error)) {
          showErrorToast(error);
        }
      } finally {
        registry.unsuppressCall(callId);
      }
    },

    async hangUp() {
      const callId = getCurrentCallId();
      if (!callId) {
        return;
      }
      if (callId === pendingInvite?.callId) {
        pendingInvite.isCancelled = true;
        registry.suppressCall(callId);
      } else {
        await leaveCall(callId);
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
