import { create } from 'zustand';

/**
 * `calls` holds the calls that ring for this device or that it has joined, with those that
 * this member holds last. Each is the server's call plus the fields of `toDeviceCall`.
 */
export const useCallStore = create(() => ({
  calls: [],
  /** The call that the user has answered and the server has not confirmed yet. */
  answeringCallId: null,
  /** `{ type, members }`: how the last call ended, while the screen says so. */
  outcome: null,
  isMuted: false,
  isVideoOff: false,
  isForeground: true,
}));

export const resetCallStore = () =>
  useCallStore.setState(useCallStore.getInitialState());

/** The call on screen, or undefined. It is the only call that may send media. */
export const selectCurrentCall = ({ calls, answeringCallId }) =>
  calls.find(call => call.id === answeringCallId) ??
  calls.find(call => call.isJoined);

/** The joined call that waits on hold behind the current call, or undefined. */
export const selectBackgroundCall = state =>
  state.calls.find(call => call.isJoined && call !== selectCurrentCall(state));

/** Unanswered emergencies come first. The array is new each time, so a component needs `useShallow`. */
export const selectIncomingCalls = ({ calls, answeringCallId }) =>
  calls
    .filter(call => call.isIncoming && call.id !== answeringCallId)
    .sort(
      (first, second) =>
        second.isUnansweredEmergency - first.isUnansweredEmergency,
    );

export const selectIncomingCallId = state => selectIncomingCalls(state)[0]?.id;

export const selectIsCallRinging = state =>
  selectIncomingCalls(state).length > 0;

export const selectIsCallShowing = ({ calls }) => calls.length > 0;

export const findCall = callId =>
  useCallStore.getState().calls.find(call => call.id === callId);
