import { ApiError } from '@api/client';
import { sendCommand, subscribeToEvent } from '@api/socket';
import { selectCurrentCall, useCallStore } from '@store/callStore';
import { useSessionStore } from '@store/sessionStore';
import { showErrorToast } from '@store/toastStore';
import { createFrameCapture } from './capture';
import { createDrawing } from './drawing';
import { createReplica, getSnapshot } from './replica';
import { createUnsavedSnapshots } from './unsavedSnapshots';

/**
 * A snapshot is hidden on hold, and when no staff member remains to close it.
 * The server refuses it to a device whose answer it has not received.
 */
const selectSharingCallId = state => {
  const call = selectCurrentCall(state);
  const hasStaff = call?.participants.some(
    ({ role, state: legState }) => role === 'staff' && legState === 'joined',
  );
  return hasStaff && call.isJoined && call.state === 'active' ? call.id : null;
};

const selectIsUnanswered = ({ calls }, callId) =>
  calls.some(({ id, answeredAt }) => id === callId && !answeredAt);

/** Routes call changes and socket events to the shared snapshot of the current call. */
export const createSnapshotController = ({ adapters }) => {
  const capture = createFrameCapture(adapters);
  const replica = createReplica({ onRefusal: error => handleRefusal(error) });
  const drawing = createDrawing(replica);
  const unsavedSnapshots = createUnsavedSnapshots();
  let unsubscribers = [];

  // A refusal or a lost connection needs no report: the next connection synchronizes again.
  const reportUnexpectedError = error => {
    if (!(error instanceof ApiError)) {
      adapters.crashReporter.recordError(error);
    }
  };

  /** The server replies with a `snapshot:state` event. */
  const requestState = () => {
    const callId = selectSharingCallId(useCallStore.getState());
    if (callId) {
      sendCommand('snapshot:sync', { callId }).catch(reportUnexpectedError);
    }
  };

  const handleState = ({ callId, snapshot }) => {
    if (callId === selectSharingCallId(useCallStore.getState())) {
      unsavedSnapshots.discardSnapshot(callId);
      replica.setSnapshot(snapshot);
    }
  };

  /** The refused change is still drawn, until the server's state replaces it. */
  const handleRefusal = error => {
    drawing.cancelStroke();
    requestState();
    if (error.code === 'stroke_limit') {
      showErrorToast(error);
    }
  };

  const handleCaptureRequest = ({ callId }) => {
    const patientId = useSessionStore.getState().member.id;
    capture.shareFrame({ callId, patientId }).catch(reportUnexpectedError);
  };

  const hideSnapshot = () => {
    const snapshot = getSnapshot();
    if (snapshot) {
      unsavedSnapshots.keepSnapshot(snapshot);
      replica.setSnapshot(null);
    }
  };

  const handleCallChange = (state, previousState) => {
    const callId = selectSharingCallId(state);
    if (callId !== selectSharingCallId(previousState)) {
      hideSnapshot();
      // A call that has just been answered has no snapshot yet.
      if (!selectIsUnanswered(previousState, callId)) {
        requestState();
      }
    }
    unsavedSnapshots.offerSnapshotsOfEndedCalls();
  };

  const subscribeToChange = event =>
    subscribeToEvent(event, payload =>
      replica.applyRemoteChange(event, payload),
    );

  return {
    start() {
      unsubscribers = [
        useCallStore.subscribe(handleCallChange),
        // The call list follows any gap in the events. The call controller starts first and has applied it.
        subscribeToEvent('call:state', requestState),
        subscribeToEvent('snapshot:state', handleState),
        subscribeToEvent('snapshot:request', handleCaptureRequest),
        subscribeToChange('stroke'),
        subscribeToChange('stroke:undo'),
      ];
    },

    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      replica.clearState();
    },

    registerSource: capture.registerSource,
    takeSnapshot: capture.takeSnapshot,
    beginStroke: drawing.beginStroke,
    extendStroke: drawing.extendStroke,
    undoStroke: strokeId =>
      replica.submitLocalChange('stroke:undo', { strokeId }),
    closeSnapshot: () => replica.submitLocalChange('snapshot:close'),
  };
};
