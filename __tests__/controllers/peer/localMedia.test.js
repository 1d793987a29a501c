import { createLocalMedia } from '@controllers/peer';
import { createFakeWebrtc } from '../../support/fakes/webrtc';

function createMedia() {
  const webrtc = createFakeWebrtc();
  return { webrtc, media: createLocalMedia({ webrtc, onChange: () => {} }) };
}

it('releases a camera that opens after the release', async () => {
  const { webrtc, media } = createMedia();

  const opening = media.setKinds(['video']);
  media.release();
  await opening;

  expect(webrtc.capturedTracks).toMatchObject([{ isReleased: true }]);
});

it('opens the camera once when it is toggled while opening', async () => {
  const { webrtc, media } = createMedia();

  await Promise.all([
    media.setKinds(['video']),
    media.setKinds([]),
    media.setKinds(['video']),
  ]);

  expect(webrtc.capturedTracks).toMatchObject([{ isReleased: false }]);
});

it('reports an unplugged camera as unavailable', async () => {
  const { media } = createMedia();
  await media.setKinds(['video']);

  media.getState().videoTrack.dispatchEvent(new Event('ended'));

  expect(media.getState()).toMatchObject({
    videoTrack: null,
    videoFailure: 'unavailable',
  });
});

it('keeps the facing mode when the device has one camera', async () => {
  const { webrtc, media } = createMedia();
  webrtc.cameraCount = 1;
  await media.setKinds(['video']);

  await expect(media.flipCamera()).rejects.toThrow('No camera');

  expect(media.getState().facingMode).toBe('user');
});

it('starts with the front camera after a release during a flip', async () => {
  const { media } = createMedia();
  await media.setKinds(['video']);
  const flipping = media.flipCamera();
  media.release();
  await flipping;

  await media.setKinds(['video']);

  expect(media.getState().videoTrack.facingMode).toBe('user');
});
