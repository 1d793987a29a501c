import {
  CONNECT_TIMEOUT_MS,
  FRAME_CHECK_INTERVAL_MS,
} from '@controllers/monitor/viewerSide';
import { useMonitorStore } from '@store/monitorStore';
import { getSessionId, haru, ken, maria } from '../../support/callFactories';
import {
  advanceTime,
  changeAppState,
  getToastMessage,
  listSentPayloads,
  refuseCommand,
  runAction,
} from '../../support/callHarness';
import {
  listStopReasons,
  receiveStreamEvent,
  startMonitorController,
} from '../../support/monitorHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

const getLiveView = () => useMonitorStore.getState().liveView;

async function requestView() {
  const harness = startMonitorController(maria);
  await runAction(() => harness.monitor.watchCamera(getSessionId(haru)));
  return { ...harness, ...listSentPayloads('monitor:start')[0] };
}

async function startView() {
  const harness = await requestView();
  await receiveStreamEvent('monitor:start', { streamId: harness.streamId });
  return harness;
}

test('the viewer offers to receive video and captures nothing', async () => {
  const { webrtc } = await startView();

  expect(webrtc.connections[0].getKinds()).toEqual(['video']);
  expect(webrtc.connections[0].transceivers[0].direction).toBe('recvonly');
  expect(webrtc.capturedTracks).toEqual([]);
});

test('an ended view keeps its reason and closes its connection', async () => {
  const { streamId, webrtc } = await startView();

  await receiveStreamEvent('monitor:end', { streamId, reason: 'touched' });

  expect(getLiveView()).toMatchObject({ state: 'ended', endReason: 'touched' });
  expect(webrtc.getOpenConnections()).toEqual([]);
});

test('a refused view keeps the error', async () => {
  await requestView();

  await refuseCommand('monitor:start', 'camera_offline');

  expect(getLiveView().error.code).toBe('camera_offline');
});

test('a view that starts after the viewer left opens no connection', async () => {
  const { monitor, streamId, webrtc } = await requestView();

  await runAction(monitor.stopWatching);
  await receiveStreamEvent('monitor:start', { streamId });

  expect(webrtc.connections).toEqual([]);
  expect(listStopReasons()).toContain('stopped');
});

test.each([
  ['mediaFailed', () => advanceTime(CONNECT_TIMEOUT_MS)],
  ['stopped', () => changeAppState('background')],
  ['call', ({ call }) => runAction(() => call.startCall([ken.id]))],
])(
  'the viewer stops the stream with the reason %s',
  async (reason, interrupt) => {
    await interrupt(await startView());

    expect(listStopReasons()).toEqual([reason]);
  },
);

test('a view that receives frames does not time out', async () => {
  const [connection] = (await startView()).webrtc.connections;
  connection.getStats = async () =>
    new Map([['video', { type: 'inbound-rtp', framesDecoded: Date.now() }]]);

  await runAction(() => connection.setConnectionState('connected'));
  await advanceTime(2 * CONNECT_TIMEOUT_MS);

  expect(getLiveView().state).toBe('connected');
});

test('a connected view without new frames stops being live', async () => {
  const [connection] = (await startView()).webrtc.connections;

  await runAction(() => connection.setConnectionState('connected'));
  await advanceTime(FRAME_CHECK_INTERVAL_MS);

  expect(getLiveView().state).toBe('reconnecting');
});

test('the starter of a recording is told why it failed', async () => {
  startMonitorController(maria);

  await receiveStreamEvent('monitor:end', {
    kind: 'recording',
    reason: 'storageFull',
  });

  expect(getToastMessage()).toBe('Recording ended. Storage is full.');
});
