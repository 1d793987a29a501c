import { findCall, useCallStore } from '@store/callStore';
import { useSessionStore } from '@store/sessionStore';
import { toDeviceCall } from './deviceCall';
import { announceCallEnd, announceDepartures } from './outcomes';

function storeCall(call) {
  useCallStore.setState(({ calls }) => {
    const nextCalls = findCall(call.id)
      ? calls.map(other => (other.id === call.id ? call : other))
      : [...calls, call];
    return {
      calls: nextCalls.sort(
        (first, second) => first.isHolding - second.isHolding,
      ),
      outcome: null,
    };
  });
}

function removeCall(callId) {
  useCallStore.setState(state => {
    const calls = state.calls.filter(({ id }) => id !== callId);
    return calls.some(call => call.isJoined)
      ? { calls }
      : { calls, isMuted: false, isVideoOff: false };
  });
}

/** Applies the server's call states to the call store. */
export function createCallRegistry() {
  // A version outlives its call, so that a late event cannot bring the call back.
  const versionsByCallId = new Map();
  const suppressedCallIds = new Set();

  function applyCall(serverCall) {
    const session = useSessionStore.getState();
    const isStale = serverCall.version < versionsByCallId.get(serverCall.id);
    // An acknowledgement can arrive after a sign-out.
    if (isStale || !session.member) {
      return;
    }
    versionsByCallId.set(serverCall.id, serverCall.version);
    const previous = findCall(serverCall.id);
    // A command's result arrives twice: as its acknowledgement and as an event.
    const isDuplicate = previous?.version === serverCall.version;
    if (isDuplicate || suppressedCallIds.has(serverCall.id)) {
      return;
    }

    const call = toDeviceCall(serverCall, session);
    if (call.isJoined || call.isIncoming) {
      storeCall(call);
      if (previous?.isJoined) {
        announceDepartures(previous, call);
      }
    } else if (previous) {
      removeCall(call.id);
      announceCallEnd(previous, call);
    }
  }

  return {
    applyCall,
    removeCall,

    /** Ends a call whose last transition this device did not receive. */
    dropCall(callId) {
      const call = findCall(callId);
      if (call.isJoined) {
        suppressedCallIds.add(callId);
      }
      removeCall(callId);
      announceCallEnd(call, { ...call, endReason: 'disconnected' });
    },

    /** Removes a call that the user has left, and ignores its updates until `unsuppressCall`. */
    suppressCall(callId) {
      suppressedCallIds.add(callId);
      removeCall(callId);
    },
    unsuppressCall: callId => suppressedCallIds.delete(callId),

    /** Ends every suppression, and returns the ids that were suppressed. */
    takeSuppressedCallIds() {
      const callIds = [...suppressedCallIds];
      suppressedCallIds.clear();
      return callIds;
    },

    clear() {
      versionsByCallId.clear();
      suppressedCallIds.clear();
    },
  };
}
