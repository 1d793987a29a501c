import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';

const DEFAULT_VIDEO_FORMAT = { width: 960, height: 720, frameRate: 24 };

// RTCView renders a stream and looks up its track only once, so each track has its own stream.
const streamsByTrack = new WeakMap();

/** Remote audio plays as soon as it is negotiated. Remote video needs a `VideoView`. */
function createPeerConnection(configuration) {
  const connection = new RTCPeerConnection(configuration);
  connection.addEventListener('track', ({ track }) => {
    streamsByTrack.set(track, new MediaStream([track]));
  });
  return connection;
}

/**
 * Opens the camera (`kind` 'video') or the microphone ('audio'), requesting permission if needed.
 * Resolves with `{ track }`, or with `{ failure }` set to 'denied' or 'unavailable'.
 */
async function captureTrack(
  kind,
  facingMode,
  videoFormat = DEFAULT_VIDEO_FORMAT,
) {
  const constraints = kind === 'video' ? { ...videoFormat, facingMode } : true;
  let stream;
  try {
    stream = await mediaDevices.getUserMedia({ [kind]: constraints });
  } catch (error) {
    return {
      failure: error.name === 'SecurityError' ? 'denied' : 'unavailable',
    };
  }
  const [track] = stream.getTracks();
  if (!track) {
    stream.release();
    return { failure: 'unavailable' };
  }
  streamsByTrack.set(track, stream);
  return { track };
}

/** Rejects when the device has no camera for `facingMode`. */
function switchCamera(track, facingMode, videoFormat = DEFAULT_VIDEO_FORMAT) {
  // `applyConstraints` resets every omitted constraint, so the format is repeated.
  return track.applyConstraints({ ...videoFormat, facingMode });
}

/** Frees a track's native objects. Release a remote track before its connection closes. */
function releaseTrack(track) {
  track.stop();
  streamsByTrack.get(track).release();
}

/** `isOverlay` draws this view above other video views, as a self-view needs on Android. */
const VideoView = ({
  track,
  objectFit = 'cover',
  isMirrored = false,
  isOverlay = false,
  onDimensionsChange,
  style,
}) => (
  <RTCView
    streamURL={streamsByTrack.get(track).toURL()}
    objectFit={objectFit}
    mirror={isMirrored}
    zOrder={isOverlay ? 1 : 0}
    onDimensionsChange={event => onDimensionsChange?.(event.nativeEvent)}
    style={style}
  />
);

export const webrtc = {
  createPeerConnection,
  captureTrack,
  switchCamera,
  releaseTrack,
  VideoView,
};
