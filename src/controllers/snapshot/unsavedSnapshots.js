import { findCall } from '@store/callStore';
import { useSessionStore } from '@store/sessionStore';
import { navigateTo } from '@utils/navigation';

/** Keeps each snapshot that was hidden without being closed, so that staff can save it after the call. */
export const createUnsavedSnapshots = () => {
  const snapshotsByCallId = new Map();

  return {
    keepSnapshot(snapshot) {
      snapshotsByCallId.set(snapshot.callId, snapshot);
    },

    discardSnapshot(callId) {
      snapshotsByCallId.delete(callId);
    },

    offerSnapshotsOfEndedCalls() {
      for (const [callId, snapshot] of snapshotsByCallId) {
        if (!findCall(callId)) {
          snapshotsByCallId.delete(callId);
          if (useSessionStore.getState().member?.role === 'staff') {
            navigateTo('UnsavedSnapshot', { snapshot });
          }
        }
      }
    },
  };
};
