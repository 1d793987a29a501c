import { findCall, selectCurrentCall, useCallStore } from '@store/callStore';
import { useSessionStore } from '@store/sessionStore';
import { toDeviceCall } from './deviceCall';
import { announceCallEnd, announceDepartures } from './outcomes';

/** After an app restart, only the server's `leg` has the user's choices. */
const readMediaChoices = leg => ({
  ...(leg.audio === 'off' && { isMuted: true }),
  ...(leg.video === 'off' && { isVideoOff: true }),
});

function storeCall(call) {
  const isStored = Boolean(findCall(call.id));
  useCallStore.setState(({ calls }) => {
    const nextCalls = isStored
      ? calls.map(other => (other.id === call.id ? call : other))
      : [...calls, call];
    return {
      calls: nextCalls.sort(
        (first, second) => first.isHolding - second.isHolding,
      ),
      outcome: null,
      ...(call.isJoined && !isStored && readMediaChoices(call.self)),
    };
  });
}

function removeCall(callId) {
  useCallStore.setState(state => {
    const calls = state.calls.filter(({ id }) => id !== callId);
    return selectCurrentCall({ ...state, calls })
      ? { calls }
      : { calls, isMuted: false, isVideoOff: false };
  });
}

/** Ends a call whose last transition this device did not receive. A later event can restore it. */
function dropCall(callId) {
  const call = findCall(callId);
  removeCall(callId);
  announceCallEnd(call, { ...call, endReason: 'disconnected' });
}

/** Stores `call` while it involves this device, and tells the user who left or why it ended. */
function applyTransition(call) {
  const previous = findCall(call.id);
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

/** Decides which of the server's calls are in the call store. Nothing else adds or removes one. */
export function createCallRegistry() {
  // A version outlives its call, so that a late event cannot bring the call back.
  const versionsByCallId = new Map();
  const hiddenCallIds = new Set();
  const leftCallIds = new Set();
  // The server may have merged a cancelled invite into a call from one of these members.
  let cancelledCalleeIds = [];

  const isMergedInvite = call =>
    !findCall(call.id)?.isJoined &&
    call.joinedOthers.some(({ memberId }) =>
      cancelledCalleeIds.includes(memberId),
    );

  /** Returns whether `call` lists this device as joined although the user has hung up. */
  const predatesHangUp = call =>
    call.isJoined && (leftCallIds.has(call.id) || isMergedInvite(call));

  /** Ignores `serverCall` if it is stale, or predates the user's decline or hang-up. */
  function applyCall(serverCall) {
    const { id, version } = serverCall;
    const session = useSessionStore.getState();
    // An acknowledgement can arrive after a sign-out.
    if (!session.member || version < versionsByCallId.get(id)) {
      return;
    }
    versionsByCallId.set(id, version);

    const call = toDeviceCall(serverCall, session);
    // A command's result arrives twice: as its acknowledgement and as an event.
    const isDuplicate = findCall(id)?.version === version;
    const isDismissed = hiddenCallIds.has(id) || predatesHangUp(call);
    if (!isDuplicate && !isDismissed) {
      leftCallIds.delete(id);
      applyTransition(call);
    }
  }

  return {
    applyCall,

    /** Removes the call and ignores its updates until `promise` settles. Returns the result of `promise`. */
    async hideCallUntilSettled(callId, promise) {
      hiddenCallIds.add(callId);
      removeCall(callId);
      try {
        return await promise;
      } finally {
        hiddenCallIds.delete(callId);
      }
    },

    /** Ignores the call's updates for as long as they list this device as joined, across reconnections. */
    markCallLeft(callId) {
      const call = findCall(callId);
      leftCallIds.add(callId);
      if (call?.isProvisional) {
        cancelledCalleeIds = call.ringingOthers.map(({ memberId }) => memberId);
      }
    },
    hasLeftCall: callId => leftCallIds.has(callId),
    predatesHangUp,

    /** Call before the user joins a call, which may be with a callee of the cancelled invite. */
    clearCancelledInvite() {
      cancelledCalleeIds = [];
    },

    dropCall,

    /** Like `dropCall`, for a call in which the server may still list this device as joined. */
    leaveCallOffline(callId) {
      if (findCall(callId).isJoined) {
        leftCallIds.add(callId);
      }
      dropCall(callId);
    },

    /** Does nothing if the server's call has replaced the provisional one. */
    removeProvisionalCall(callId) {
      if (findCall(callId)?.isProvisional) {
        removeCall(callId);
      }
    },

    clear() {
      versionsByCallId.clear();
      hiddenCallIds.clear();
      leftCallIds.clear();
      cancelledCalleeIds = [];
    },
  };
}
