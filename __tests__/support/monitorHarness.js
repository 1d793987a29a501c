/** Drives the real monitor and call controllers. A test file that uses it mocks `@api/socket` with `./stubSocket`. */
import { act } from '@testing-library/react-native';
import { createMonitorController } from '@controllers/monitor';
import { getSessionId, haru, maria } from './callFactories';
import {
  listSentPayloads,
  receiveEvent,
  startCallController,
} from './callHarness';

let startedController;

afterEach(() => {
  act(() => startedController.stop());
});

export function startMonitorController(member) {
  const { adapters, webrtc, controller: call } = startCallController(member);
  startedController = createMonitorController({ adapters });
  startedController.start();
  return { adapters, webrtc, call, monitor: startedController };
}

export const receiveStreamEvent = (event, fields) =>
  receiveEvent(event, {
    streamId: 'view',
    kind: 'live',
    cameraId: getSessionId(haru),
    startedBy: maria.id,
    iceServers: [],
    ...fields,
  });

export const receiveStreamOffer = (streamId = 'view') =>
  receiveEvent('monitor:signal', {
    streamId,
    data: { type: 'offer', sdp: JSON.stringify({ kinds: ['video'] }) },
  });

export async function receiveStream(fields = {}) {
  await receiveStreamEvent('monitor:start', fields);
  await receiveStreamOffer(fields.streamId);
}

export const listStopReasons = () =>
  listSentPayloads('monitor:stop').map(({ reason }) => reason);

export function expectNothingCaptured(webrtc) {
  expect(webrtc.getOpenConnections()).toEqual([]);
  expect(webrtc.getOpenKinds()).toEqual([]);
}
