import { AppState } from 'react-native';
import { getSessionId, haru, ken } from '../../support/callFactories';
import {
  acknowledgeCommand,
  changeAppState,
  listSentPayloads,
  receiveEvent,
  refuseCommand,
  runAction,
} from '../../support/callHarness';
import {
  expectNothingCaptured,
  listStopReasons,
  receiveStream,
  receiveStreamEvent,
  receiveStreamOffer,
  startMonitorController,
} from '../../support/monitorHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

const RECORDING = { streamId: 'recording', kind: 'recording' };

test('a started stream sends video only', async () => {
  const { webrtc } = startMonitorController(haru);

  await receiveStream();

  expect(webrtc.getOpenKinds()).toEqual(['video']);
  expect(webrtc.connections[0].getSentKinds()).toEqual(['video']);
  expect(webrtc.connections[0].transceivers[0].direction).toBe('sendonly');
});

test('an offer for a stream that the server did not start opens nothing', async () => {
  const { webrtc } = startMonitorController(haru);

  await receiveStreamOffer();

  expectNothingCaptured(webrtc);
});

test.each([
  ['a touch', 'touched', ({ monitor }) => runAction(monitor.dismissQuietWatch)],
  [
    'a call',
    'call',
    ({ call }) =>
      runAction(() => {
        call.startBroadcast();
        call.hangUp();
      }),
  ],
  ['a lost socket', 'disconnected', () => receiveEvent('disconnect')],
  ['the background', 'notOnScreen', () => changeAppState('background')],
  ['disabling', 'disabled', () => receiveEvent('monitor:disabled')],
  ['signing out', 'disconnected', ({ monitor }) => runAction(monitor.stop)],
])(
  '%s ends every stream without waiting for the server',
  async (_cause, reason, interrupt) => {
    const harness = startMonitorController(haru);
    await receiveStream();
    await receiveStream(RECORDING);

    await interrupt(harness);

    expectNothingCaptured(harness.webrtc);
    expect(listStopReasons()).toEqual([reason, reason]);
  },
);

test('a late offer does not revive an ended stream', async () => {
  const { webrtc } = startMonitorController(haru);
  await receiveStream();

  await receiveStreamEvent('monitor:end', { reason: 'revoked' });
  await receiveStreamOffer();

  expectNothingCaptured(webrtc);
});

test('a camera that opens after its stream ended is released', async () => {
  const { webrtc } = startMonitorController(haru);
  const { captureTrack } = webrtc;
  let finishCapture;
  webrtc.captureTrack = kind =>
    new Promise(resolve => {
      finishCapture = () => resolve(captureTrack(kind));
    });
  await receiveStream();

  await receiveStreamEvent('monitor:end', { reason: 'stopped' });
  await runAction(finishCapture);

  expectNothingCaptured(webrtc);
});

test('the recording continues when the live view ends', async () => {
  const { webrtc } = startMonitorController(haru);
  await receiveStream();
  await receiveStream(RECORDING);

  await receiveStreamEvent('monitor:end', { reason: 'stopped' });

  expect(webrtc.getOpenConnections()).toEqual([webrtc.connections[1]]);
  expect(webrtc.connections[1].getSentKinds()).toEqual(['video']);
});

test('a restarted recorder gets a new connection', async () => {
  const { webrtc } = startMonitorController(haru);
  await receiveStream(RECORDING);

  await receiveStreamOffer(RECORDING.streamId);

  expect(
    webrtc.connections.map(({ connectionState }) => connectionState),
  ).toEqual(['closed', 'new']);
});

test('a stream that the server still lists after a reconnection is stopped', async () => {
  const { webrtc } = startMonitorController(haru);
  await receiveStream();
  await receiveEvent('disconnect');

  await receiveEvent('monitor:state', { streamIds: ['view'] });

  expectNothingCaptured(webrtc);
  expect(listStopReasons()).toEqual(['disconnected', 'disconnected']);
});

test('a stream whose end event was missed closes with the next state', async () => {
  const { webrtc } = startMonitorController(haru);
  await receiveStream();

  await receiveEvent('monitor:state', { streamIds: [] });

  expectNothingCaptured(webrtc);
});

test('a stream is refused while the app is in the background', async () => {
  const { webrtc } = startMonitorController(haru);
  const { currentState } = AppState;
  AppState.currentState = 'background';

  await receiveStream();
  AppState.currentState = currentState;

  expect(webrtc.capturedTracks).toEqual([]);
  expect(listStopReasons()).toEqual(['notOnScreen']);
});

test('a denied permission is reported without a capture attempt', async () => {
  const { adapters, webrtc } = startMonitorController(haru);
  adapters.permissions.statuses.camera = 'denied';

  await receiveStream();

  expect(webrtc.capturedTracks).toEqual([]);
  expect(listStopReasons()).toEqual(['cameraDenied']);
});

test('a missing camera is reported', async () => {
  const { webrtc } = startMonitorController(haru);
  webrtc.captureFailures.video = 'unavailable';

  await receiveStream();

  expect(listStopReasons()).toEqual(['cameraUnavailable']);
});

test('a device with one camera reports a failed flip', async () => {
  const { webrtc } = startMonitorController(haru);
  webrtc.cameraCount = 1;
  await receiveStream();

  await receiveEvent('monitor:signal', {
    streamId: 'view',
    data: { type: 'flipCamera' },
  });

  expect(listSentPayloads('monitor:signal').at(-1).data).toEqual({
    type: 'flipFailure',
  });
});

describe('on a staff device', () => {
  const receiveOwnStream = () => receiveStream({ cameraId: getSessionId(ken) });

  const listRequestedModes = () =>
    listSentPayloads('monitor:cameraMode').map(({ isOn }) => isOn);

  async function startCameraMode() {
    const harness = startMonitorController(ken);
    await runAction(harness.monitor.enterCameraMode);
    await acknowledgeCommand('monitor:cameraMode');
    return harness;
  }

  test('a stream is refused outside camera mode', async () => {
    const { webrtc } = startMonitorController(ken);

    await receiveOwnStream();

    expect(webrtc.capturedTracks).toEqual([]);
  });

  test('a stream uses the camera that was chosen in the preview', async () => {
    const { monitor, webrtc } = await startCameraMode();
    await runAction(() => monitor.setPreviewing(true));
    await runAction(monitor.flipOwnCamera);
    await runAction(() => monitor.setPreviewing(false));

    await receiveOwnStream();

    expect(webrtc.connections[0].transceivers[0].sender.track.facingMode).toBe(
      'environment',
    );
  });

  test('camera mode is requested again after a reconnection', async () => {
    await startCameraMode();

    await receiveEvent('monitor:state', { streamIds: [] });

    expect(listSentPayloads('monitor:cameraMode')).toEqual([
      { isOn: true },
      { isOn: true },
    ]);
  });

  test('a lost end of camera mode is reported after a reconnection', async () => {
    const { monitor } = await startCameraMode();
    await runAction(monitor.dismissQuietWatch);
    await refuseCommand('monitor:cameraMode', 'offline');

    await receiveEvent('monitor:state', { streamIds: [] });

    expect(listRequestedModes()).toEqual([true, false, false]);
  });

  test('an acknowledged end of camera mode is not repeated', async () => {
    const { monitor } = await startCameraMode();
    await runAction(monitor.dismissQuietWatch);
    await acknowledgeCommand('monitor:cameraMode');

    await receiveEvent('monitor:state', { streamIds: [] });

    expect(listRequestedModes()).toEqual([true, false]);
  });

  test('an unacknowledged start of camera mode is withdrawn after a reconnection', async () => {
    const { monitor } = startMonitorController(ken);
    await runAction(() => monitor.enterCameraMode().catch(() => {}));
    await refuseCommand('monitor:cameraMode', 'offline');

    await receiveEvent('monitor:state', { streamIds: [] });

    expect(listRequestedModes()).toEqual([true, false]);
  });

  test('camera mode ends if monitoring was disabled while offline', async () => {
    const { webrtc } = await startCameraMode();
    await receiveEvent('monitor:state', { streamIds: [] });

    await refuseCommand('monitor:cameraMode', 'camera_disabled');
    await receiveOwnStream();

    expect(webrtc.capturedTracks).toEqual([]);
  });
});
