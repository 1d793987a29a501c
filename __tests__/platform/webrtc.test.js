import { NativeModules } from 'react-native';

// The library's JavaScript runs unchanged; only its native module is replaced.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: jest.fn(),
  getUserMedia: jest.fn(),
  mediaStreamTrackApplyConstraints: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
};
NativeModules.WebRTCModule = nativeModule;
const { webrtc } = require('../../src/platform/webrtc');

const stubCapturedTracks = tracks =>
  nativeModule.getUserMedia.mockImplementation((_constraints, onSuccess) =>
    onSuccess('stream-1', tracks),
  );

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.requestPermission.mockResolvedValue(true);
  stubCapturedTracks([
    { id: 'track-1', kind: 'video', enabled: true, readyState: 'live' },
  ]);
});

it('reports a refused permission as denied', async () => {
  nativeModule.requestPermission.mockResolvedValue(false);

  expect(await webrtc.captureTrack('video', 'user')).toEqual({
    failure: 'denied',
  });
});

it('reports a native capture error as unavailable', async () => {
  nativeModule.getUserMedia.mockImplementation(
    (_constraints, _onSuccess, onFailure) =>
      onFailure('DOMException', 'AbortError'),
  );

  expect(await webrtc.captureTrack('video', 'user')).toEqual({
    failure: 'unavailable',
  });
});

it('reports a stream without tracks as unavailable', async () => {
  stubCapturedTracks([]);

  expect(await webrtc.captureTrack('video', 'user')).toEqual({
    failure: 'unavailable',
  });
});

it('keeps the capture format when it switches the camera', async () => {
  const { track } = await webrtc.captureTrack('video', 'user');
  const [{ video }] = nativeModule.getUserMedia.mock.lastCall;

  await webrtc.switchCamera(track, 'environment');

  expect(nativeModule.mediaStreamTrackApplyConstraints).toHaveBeenCalledWith(
    'track-1',
    { ...video, facingMode: 'environment' },
  );
});

it('frees the native track and its stream', async () => {
  const { track } = await webrtc.captureTrack('video', 'user');

  webrtc.releaseTrack(track);

  expect(nativeModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track-1');
  expect(nativeModule.mediaStreamRelease).toHaveBeenCalledWith('stream-1');
});

it("renders a track's own stream, above other video when it is an overlay", async () => {
  const { track } = await webrtc.captureTrack('video', 'user');

  expect(webrtc.VideoView({ track, isOverlay: true }).props).toMatchObject({
    streamURL: 'stream-1',
    zOrder: 1,
  });
});
