import { MAX_STROKE_POINT_COUNT } from '@config/media';
import { RETRY_DELAY_MS, SEND_INTERVAL_MS } from '@controllers/snapshot/outbox';
import { navigateTo } from '@utils/navigation';
import {
  buildActiveCall,
  buildCall,
  buildEndedCall,
  buildEndedLeg,
  buildHeldCall,
  buildJoinedLeg,
  buildRingingCall,
  buildRingingLeg,
  edith,
  haru,
  ken,
  maria,
} from '../../support/callFactories';
import {
  acknowledgeCommand,
  advanceTime,
  disconnectSocket,
  getToastMessage,
  listSentPayloads,
  receiveCall,
  receiveEvent,
  reconnectSocket,
  refuseCommand,
  runAction,
} from '../../support/callHarness';
import { BLUE, buildSnapshot, RED } from '../../support/mediaFactories';
import {
  getSnapshot,
  joinCall,
  receiveSnapshot,
} from '../../support/snapshotHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));
jest.mock('@utils/navigation');

const [FIRST, SECOND, THIRD] = [0.1, 0.2, 0.3].map(x => [x, 0.5]);

beforeEach(() => navigateTo.mockClear());

async function openSnapshot(member = maria, call = undefined) {
  const { controller } = await joinCall(member, call);
  await receiveSnapshot(buildSnapshot());
  return controller;
}

const receiveStroke = (offset, points) =>
  receiveEvent('stroke', {
    snapshotId: 'snapshot-1',
    strokeId: 'remote',
    color: RED,
    offset,
    points,
  });

test.each([
  ['staff', maria, BLUE],
  ['a patient', haru, RED],
])(
  'a stroke by %s is drawn at once in the role’s colour',
  async (_, member, color) => {
    const controller = await openSnapshot(member);

    controller.beginStroke(FIRST);

    expect(getSnapshot().strokes).toMatchObject([{ color, points: [FIRST] }]);
  },
);

test('points drawn while a command is in flight go in one further command', async () => {
  const controller = await openSnapshot();
  controller.beginStroke(FIRST);
  await advanceTime(SEND_INTERVAL_MS);

  controller.extendStroke(SECOND);
  controller.extendStroke(THIRD);
  await acknowledgeCommand('stroke');
  await advanceTime(SEND_INTERVAL_MS);

  const reference = {
    snapshotId: 'snapshot-1',
    strokeId: getSnapshot().strokes[0].id,
  };
  expect(listSentPayloads('stroke')).toEqual([
    { ...reference, offset: 0, points: [FIRST] },
    { ...reference, offset: 1, points: [SECOND, THIRD] },
  ]);
});

test('a repeated stroke event adds no points', async () => {
  await openSnapshot();

  await receiveStroke(0, [FIRST]);
  await receiveStroke(1, [SECOND]);
  await receiveStroke(1, [SECOND]);

  expect(getSnapshot().strokes).toMatchObject([{ points: [FIRST, SECOND] }]);
});

test('a stroke at the point limit continues as a new stroke', async () => {
  const controller = await openSnapshot();

  controller.beginStroke(FIRST);
  Array(MAX_STROKE_POINT_COUNT).fill(SECOND).forEach(controller.extendStroke);

  expect(getSnapshot().strokes.map(({ points }) => points.length)).toEqual([
    MAX_STROKE_POINT_COUNT,
    2,
  ]);
});

test('a stroke drawn offline is sent after reconnecting', async () => {
  const controller = await openSnapshot();
  await disconnectSocket();
  controller.beginStroke(FIRST);
  await advanceTime(RETRY_DELAY_MS);

  await reconnectSocket([buildActiveCall([maria, haru])]);
  await advanceTime(RETRY_DELAY_MS);

  expect(listSentPayloads('stroke')).toMatchObject([{ points: [FIRST] }]);
});

test('the server’s state does not erase an unsent stroke', async () => {
  const controller = await openSnapshot();
  controller.beginStroke(FIRST);

  await receiveSnapshot(
    buildSnapshot({
      strokes: [{ id: 'missed', color: RED, points: [SECOND] }],
    }),
  );

  expect(getSnapshot().strokes.map(({ color }) => color)).toEqual([RED, BLUE]);
});

test('a refused stroke is explained and erased by the next state', async () => {
  const controller = await openSnapshot();
  controller.beginStroke(FIRST);
  await advanceTime(SEND_INTERVAL_MS);

  await refuseCommand('stroke', 'stroke_limit');
  await receiveSnapshot(buildSnapshot());

  expect(getToastMessage()).toMatch('This snapshot is full');
  expect(getSnapshot().strokes).toEqual([]);
});

test('the snapshot is hidden on hold, and requested again afterwards', async () => {
  await openSnapshot(haru);

  await receiveCall(buildHeldCall(maria, haru));
  expect(getSnapshot()).toBeNull();
  await receiveCall(buildActiveCall([maria, haru]));

  expect(listSentPayloads('snapshot:sync')).toHaveLength(2);
});

test('no snapshot is requested for a call that has just been answered', async () => {
  await joinCall(maria, buildRingingCall(maria, haru));

  await receiveCall(buildActiveCall([maria, haru]));

  expect(listSentPayloads('snapshot:sync')).toEqual([]);
});

test('an added party requests the snapshot once it has joined', async () => {
  const call = buildActiveCall([maria, haru]);
  const { callController } = await joinCall(ken, {
    ...call,
    participants: [...call.participants, buildRingingLeg(ken)],
  });

  await runAction(() => callController.answerCall('call-1'));
  expect(listSentPayloads('snapshot:sync')).toEqual([]);
  await acknowledgeCommand('call:answer', buildActiveCall([maria, haru, ken]));

  expect(listSentPayloads('snapshot:sync')).toEqual([{ callId: 'call-1' }]);
});

test('the snapshot is requested for a call that was answered while offline', async () => {
  await joinCall(haru, buildRingingCall(maria, haru));
  await disconnectSocket();

  await receiveEvent('connect');
  await reconnectSocket([buildActiveCall([maria, haru])]);

  expect(listSentPayloads('snapshot:sync')).toEqual([{ callId: 'call-1' }]);
});

test('the snapshot is requested when the server resends its state on an open socket', async () => {
  await joinCall(haru, buildRingingCall(maria, haru));
  const call = buildActiveCall([maria, haru]);
  await receiveCall(call);

  await receiveEvent('call:state', { calls: [call], iceServers: [] });

  expect(listSentPayloads('snapshot:sync')).toEqual([{ callId: 'call-1' }]);
});

test('a patient’s snapshot closes when the last staff member leaves', async () => {
  await openSnapshot(haru, buildActiveCall([maria, haru, edith]));

  await receiveCall(
    buildCall([
      buildEndedLeg(maria, 'hungUp'),
      buildJoinedLeg(haru),
      buildJoinedLeg(edith),
    ]),
  );

  expect(getSnapshot()).toBeNull();
});

test('staff can still save a snapshot when the call ends', async () => {
  await openSnapshot();
  const snapshot = getSnapshot();

  await receiveCall(buildEndedCall([maria, haru], 'hungUp'));

  expect(navigateTo).toHaveBeenCalledWith('UnsavedSnapshot', { snapshot });
});

test('staff can still save a snapshot when the call ends on hold', async () => {
  await openSnapshot();
  const snapshot = getSnapshot();
  await receiveCall(buildHeldCall(maria, haru));

  await receiveCall(buildEndedCall([maria, haru], 'hungUp'));

  expect(navigateTo).toHaveBeenCalledWith('UnsavedSnapshot', { snapshot });
});

test('a snapshot that was closed after a hold is not offered again', async () => {
  const controller = await openSnapshot();
  await receiveCall(buildHeldCall(maria, haru));
  await receiveCall(buildActiveCall([maria, haru]));
  await receiveSnapshot(buildSnapshot());
  controller.closeSnapshot();

  await receiveCall(buildEndedCall([maria, haru], 'hungUp'));

  expect(navigateTo).not.toHaveBeenCalled();
});
