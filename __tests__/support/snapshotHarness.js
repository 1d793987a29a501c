/** Drives the snapshot controller inside a call. The test file mocks `@api/socket` with `./stubSocket`. */
import { createSnapshotController } from '@controllers/snapshot';
import { useSnapshotStore } from '@store/snapshotStore';
import { buildActiveCall, haru, maria } from './callFactories';
import { receiveCall, receiveEvent, startCallController } from './callHarness';

let startedController;

afterEach(() => startedController.stop());

export async function joinCall(member, call = buildActiveCall([maria, haru])) {
  const { adapters, controller: callController } = startCallController(member);
  startedController = createSnapshotController({ adapters });
  startedController.start();
  await receiveCall(call);
  return { controller: startedController, callController, adapters };
}

export const receiveSnapshot = snapshot =>
  receiveEvent('snapshot:state', { callId: 'call-1', snapshot });

export const getSnapshot = () => useSnapshotStore.getState().snapshot;
