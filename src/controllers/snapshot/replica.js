import { useSnapshotStore } from '@store/snapshotStore';
import { createOutbox } from './outbox';
import { applyChange } from './strokes';

export const getSnapshot = () => useSnapshotStore.getState().snapshot;

/**
 * Keeps the stored snapshot equal to the server's, plus the local changes that the server has not
 * acknowledged. `onRefusal` receives the error of a refused change.
 */
export const createReplica = ({ onRefusal }) => {
  const outbox = createOutbox({ onRefusal });

  const setSnapshot = snapshot =>
    useSnapshotStore.setState({
      snapshot: outbox.getChanges().reduce(applyChange, snapshot),
    });

  return {
    setSnapshot,

    applyRemoteChange(event, payload) {
      setSnapshot(applyChange(getSnapshot(), { event, payload }));
    },

    submitLocalChange(event, fields) {
      const snapshot = getSnapshot();
      if (snapshot) {
        const payload = { snapshotId: snapshot.id, ...fields };
        outbox.addChange({ event, payload });
        setSnapshot(snapshot);
      }
    },

    clearState() {
      outbox.clearChanges();
      setSnapshot(null);
    },
  };
};
