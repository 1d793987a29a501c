import uuid from 'react-native-uuid';
import { ApiError } from '@api/client';
import { sendCommand, subscribeToEvent } from '@api/socket';
import { MAX_STROKE_POINT_COUNT } from '@config/media';
import { findCall, selectCurrentCall, useCallStore } from '@store/callStore';
import { useSessionStore } from '@store/sessionStore';
import { useSnapshotStore } from '@store/snapshotStore';
import { showErrorToast } from '@store/toastStore';
import { navigateTo } from '@utils/navigation';
import { createFrameCapture } from './capture';
import { createOutbox } from './outbox';
import { applyChange } from './strokes';

const getMember = () => useSessionStore.getState().member;

const getSnapshot = () => useSnapshotStore.getState().snapshot;

/** A snapshot is hidden on hold, and when no staff member remains to close it. */
const selectSharingCallId = state => {
  const call = selectCurrentCall(state);
  const hasStaff = call?.participants.some(
    ({ role, state: legState }) => role === 'staff' && legState === 'joined',
  );
  return hasStaff && call.state === 'active' ? call.id : null;
};

const selectIsUnanswered = ({ calls }, callId) =>
  calls.some(({ id, answeredAt }) => id === callId && !answeredAt);

/** Shares a snapshot in a call. The store holds the server's state plus the unsent local changes. */
export const createSnapshotController = ({ adapters }) => {
  const capture = createFrameCapture(adapters);
  // The last snapshot of each call that stopped showing it, by call id.
  const hiddenSnapshots = new Map();
  let unsubscribers = [];
  let strokeId = null;

  // A refusal or a lost connection needs no report: the next connection synchronizes again.
  const reportUnexpectedError = error => {
    if (!(error instanceof ApiError)) {
      adapters.crashReporter.recordError(error);
    }
  };

  const synchronizeSnapshot = () => {
    const callId = selectSharingCallId(useCallStore.getState());
    if (callId) {
      sendCommand('snapshot:sync', { callId }).catch(reportUnexpectedError);
    }
  };

  const outbox = createOutbox({
    onRefusal: error => {
      strokeId = null;
      synchronizeSnapshot();
      if (error.code === 'stroke_limit') {
        showErrorToast(error);
      }
    },
  });

  const storeSnapshot = snapshot =>
    useSnapshotStore.setState({
      snapshot: outbox.getChanges().reduce(applyChange, snapshot),
    });

  const submitChange = (event, fields) => {
    const snapshot = getSnapshot();
    if (snapshot) {
      const payload = { snapshotId: snapshot.id, ...fields };
      outbox.addChange({ event, payload });
      storeSnapshot(snapshot);
    }
  };

  const handleState = ({ callId, snapshot }) => {
    if (callId === selectSharingCallId(useCallStore.getState())) {
      hiddenSnapshots.delete(callId);
      storeSnapshot(snapshot);
    }
  };

  const hideSnapshot = () => {
    const snapshot = getSnapshot();
    if (snapshot) {
      hiddenSnapshots.set(snapshot.callId, snapshot);
    }
    storeSnapshot(null);
  };

  const offerSnapshotsOfEndedCalls = () => {
    for (const [callId, snapshot] of hiddenSnapshots) {
      if (!findCall(callId)) {
        hiddenSnapshots.delete(callId);
        if (getMember()?.role === 'staff') {
          navigateTo('UnsavedSnapshot', { snapshot });
        }
      }
    }
  };

  const handleCallChange = (state, previousState) => {
    const callId = selectSharingCallId(state);
    if (callId !== selectSharingCallId(previousState)) {
      hideSnapshot();
      // A call that has just been answered has no snapshot yet.
      if (!selectIsUnanswered(previousState, callId)) {
        synchronizeSnapshot();
      }
    }
    offerSnapshotsOfEndedCalls();
  };

  /** `point` is `[x, y]`, as fractions of the image's width and height. */
  const extendStroke = point => {
    const snapshot = getSnapshot();
    if (!snapshot || !strokeId) {
      return;
    }
    const { points = [] } =
      snapshot.strokes.find(({ id }) => id === strokeId) ?? {};
    if (points.length === MAX_STROKE_POINT_COUNT) {
      beginStroke(points.at(-1));
      extendStroke(point);
      return;
    }
    submitChange('stroke', {
      strokeId,
      authorId: getMember().id,
      color: snapshot.strokeColors[getMember().role],
      offset: points.length,
      points: [point],
    });
  };

  const beginStroke = point => {
    strokeId = uuid.v4();
    extendStroke(point);
  };

  return {
    start() {
      unsubscribers = [
        useCallStore.subscribe(handleCallChange),
        subscribeToEvent('connect', synchronizeSnapshot),
        subscribeToEvent('snapshot:state', handleState),
        subscribeToEvent('snapshot:request', ({ callId }) =>
          capture
            .shareFrame({ callId, patientId: getMember().id })
            .catch(reportUnexpectedError),
        ),
        ...['stroke', 'stroke:undo'].map(event =>
          subscribeToEvent(event, payload =>
            storeSnapshot(applyChange(getSnapshot(), { event, payload })),
          ),
        ),
      ];
    },

    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      outbox.clearChanges();
      storeSnapshot(null);
    },

    registerSource: capture.registerSource,
    takeSnapshot: capture.takeSnapshot,
    beginStroke,
    extendStroke,
    undoStroke: id => submitChange('stroke:undo', { strokeId: id }),
    closeSnapshot: () => submitChange('snapshot:close'),
  };
};
