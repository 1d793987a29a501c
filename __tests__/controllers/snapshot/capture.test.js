import { REMOTE_CAPTURE_TIMEOUT_MS } from '@controllers/snapshot/capture';
import { useSnapshotStore } from '@store/snapshotStore';
import {
  buildCall,
  buildJoinedLeg,
  haru,
  maria,
} from '../../support/callFactories';
import {
  acknowledgeCommand,
  advanceTime,
  getToastMessage,
  listSentPayloads,
  receiveEvent,
  runAction,
} from '../../support/callHarness';
import '../../support/mediaFactories';
import { joinCall } from '../../support/snapshotHarness';
import { refuseWith, stubApi } from '../../support/stubApi';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

const SUBJECT = { callId: 'call-1', patientId: haru.id };
const BLANK_IMAGE = refuseWith(422, 'blank_image');

async function showCall({
  member = maria,
  call,
  response = { id: 'media-1' },
} = {}) {
  stubApi({ 'POST /media': response });
  const { controller, adapters } = await joinCall(member, call);
  [maria, haru].forEach(({ id }) =>
    controller.registerSource({ memberId: id, view: `${id}-view` }),
  );
  return {
    captureView: adapters.viewCapture.captureView,
    takeSnapshot: () => runAction(() => controller.takeSnapshot(SUBJECT)),
  };
}

test('the patient’s tile is captured, uploaded and shared', async () => {
  const { captureView, takeSnapshot } = await showCall();

  await takeSnapshot();

  expect(captureView).toHaveBeenCalledWith('haru-view');
  expect(listSentPayloads('snapshot:share')).toEqual([
    { ...SUBJECT, mediaId: 'media-1' },
  ]);
});

test('a second press during a capture is ignored', async () => {
  const { captureView, takeSnapshot } = await showCall();

  await takeSnapshot();
  await takeSnapshot();

  expect(captureView).toHaveBeenCalledTimes(1);
});

test('a blank capture is not shared, and the patient’s device is asked', async () => {
  const { takeSnapshot } = await showCall({ response: BLANK_IMAGE });

  await takeSnapshot();

  expect(listSentPayloads('snapshot:share')).toEqual([]);
  expect(listSentPayloads('snapshot:request')).toEqual([SUBJECT]);
});

test('an error is shown if the patient’s device shares nothing either', async () => {
  const { takeSnapshot } = await showCall({ response: BLANK_IMAGE });
  await takeSnapshot();
  await acknowledgeCommand('snapshot:request');

  await advanceTime(REMOTE_CAPTURE_TIMEOUT_MS);

  expect(getToastMessage()).toMatch('The snapshot came out blank');
  expect(useSnapshotStore.getState().isCapturing).toBe(false);
});

test('a patient’s device answers a request with its own preview', async () => {
  const { captureView } = await showCall({ member: haru });

  await receiveEvent('snapshot:request', { callId: 'call-1' });

  expect(captureView).toHaveBeenCalledWith('haru-view');
  expect(listSentPayloads('snapshot:share')).toHaveLength(1);
});

test('nothing is captured while the patient’s camera is off', async () => {
  const call = buildCall([
    buildJoinedLeg(maria),
    buildJoinedLeg(haru, { video: 'off' }),
  ]);
  const { captureView, takeSnapshot } = await showCall({ call });

  await takeSnapshot();

  expect(captureView).not.toHaveBeenCalled();
  expect(getToastMessage()).toMatch('Their camera is off');
});
