import { reconnectNow } from '@api/socket';
import { findCall, useCallStore } from '@store/callStore';
import { useConnectionStore } from '@store/connectionStore';
import { useSessionStore } from '@store/sessionStore';
import { toDeviceCall } from './deviceCall';

/** Reconciles this device with the list of calls that the server sends on every connect. */
export function createReconnection({ registry, commands }) {
  let deferredAnswerCallId = null;
  let hasCallList = false;

  function dropUnlistedCalls(serverCalls) {
    const listedIds = serverCalls.map(({ id }) => id);
    for (const call of useCallStore.getState().calls) {
      // A provisional call's invite may have crossed the list.
      if (!call.isProvisional && !listedIds.includes(call.id)) {
        registry.dropCall(call.id);
      }
    }
  }

  function restoreCall(serverCall) {
    const call = toDeviceCall(serverCall, useSessionStore.getState());
    if (registry.predatesHangUp(call)) {
      // This device left while offline.
      commands.leaveCall(call.id);
    } else if (call.isJoined && !findCall(call.id)) {
      // The app restarted during the call.
      commands.rejoinCall(call.id);
    } else {
      registry.applyCall(serverCall);
    }
  }

  return {
    /** Going online updates this device's calls before the list is sent. Storing an unknown one would skip its rejoin. */
    applyCallUpdate(serverCall) {
      if (hasCallList || findCall(serverCall.id)) {
        registry.applyCall(serverCall);
      }
    },

    invalidateCallList() {
      hasCallList = false;
    },

    applyCallList(serverCalls) {
      hasCallList = true;
      dropUnlistedCalls(serverCalls);
      serverCalls.forEach(restoreCall);
      if (deferredAnswerCallId) {
        commands.answerCall(deferredAnswerCallId);
        deferredAnswerCallId = null;
      }
    },

    /** A notification's Answer button can start the app, so the answer waits for the call list. */
    async answerCallWhenConnected(callId) {
      if (useConnectionStore.getState().isConnected) {
        await commands.answerCall(callId);
      } else {
        deferredAnswerCallId = callId;
        reconnectNow();
      }
    },

    cancelDeferredAnswer() {
      deferredAnswerCallId = null;
    },
  };
}
