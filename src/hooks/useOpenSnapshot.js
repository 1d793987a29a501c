import { useSnapshotStore } from '@store/snapshotStore';

/** Returns the snapshot that is being shared in the call, or null. */
export const useOpenSnapshot = callId =>
  useSnapshotStore(({ snapshot }) =>
    snapshot?.callId === callId ? snapshot : null,
  );
