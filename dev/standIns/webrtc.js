import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import {
  createIllustrationSource,
  createToneSource,
} from './generatedMedia/sources';

const PERMISSION_NAMES = { video: 'camera', audio: 'microphone' };
// Chromium lists its test pattern under this label.
const TEST_PATTERN_LABEL = /^fake_device/;
const VIDEO_STYLE = { height: '100%', position: 'absolute', width: '100%' };

const VideoView = ({
  track,
  objectFit = 'cover',
  isMirrored = false,
  onDimensionsChange,
  style,
}) => {
  const videoRef = useRef(null);
  const transform = isMirrored ? 'scaleX(-1)' : 'none';

  useEffect(() => {
    videoRef.current.srcObject = new MediaStream([track]);
  }, [track]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        onResize={({ target }) =>
          onDimensionsChange?.({
            width: target.videoWidth,
            height: target.videoHeight,
          })
        }
        style={{ ...VIDEO_STYLE, objectFit, transform }}
      />
    </View>
  );
};

async function hasWebcam() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(
    ({ kind, label }) =>
      kind === 'videoinput' && !TEST_PATTERN_LABEL.test(label),
  );
}

/** Plays a remote audio track, which the native library does by itself. */
function createAudioOutput(track) {
  const audio = Object.assign(new Audio(), {
    autoplay: true,
    srcObject: new MediaStream([track]),
  });
  return { release: () => audio.pause() };
}

/**
 * Uses the browser's WebRTC. Without a webcam it captures an illustration and a tone.
 * Tests change the simulated hardware through `window.standInMedia`.
 */
export function createWebrtcStandIn({ deviceKind, deniedPermissions }) {
  const resourcesByTrack = new WeakMap();
  const webcamDetection = hasWebcam();
  const hardware = {
    cameraCount: deviceKind === 'tv' ? 1 : 2,
    cameraStartDelayMs: 0,
    missingKinds: [],
    capturedTracks: [],
    ...window.standInMedia,
  };
  window.standInMedia = hardware;

  async function openTrack(kind, facingMode) {
    if (kind === 'video' && hardware.cameraStartDelayMs > 0) {
      await new Promise(resolve =>
        setTimeout(resolve, hardware.cameraStartDelayMs),
      );
    }
    if (await webcamDetection) {
      const stream = await navigator.mediaDevices.getUserMedia({
        [kind]: true,
      });
      return stream.getTracks()[0];
    }
    const source =
      kind === 'video'
        ? createIllustrationSource(facingMode)
        : createToneSource();
    resourcesByTrack.set(source.track, source);
    return source.track;
  }

  return {
    VideoView,

    createPeerConnection(configuration) {
      const connection = new RTCPeerConnection(configuration);
      connection.addEventListener('track', ({ track }) => {
        if (track.kind === 'audio') {
          resourcesByTrack.set(track, createAudioOutput(track));
        }
      });
      return connection;
    },

    async captureTrack(kind, facingMode) {
      if (deniedPermissions.includes(PERMISSION_NAMES[kind])) {
        return { failure: 'denied' };
      }
      if (hardware.missingKinds.includes(kind)) {
        return { failure: 'unavailable' };
      }
      try {
        const track = await openTrack(kind, facingMode);
        hardware.capturedTracks.push(track);
        return { track };
      } catch (error) {
        return {
          failure: error.name === 'NotAllowedError' ? 'denied' : 'unavailable',
        };
      }
    },

    async switchCamera(track, facingMode) {
      const illustration = resourcesByTrack.get(track);
      if (!illustration || hardware.cameraCount < 2) {
        throw new Error(`No camera has facingMode "${facingMode}".`);
      }
      illustration.setFacingMode(facingMode);
    },

    releaseTrack(track) {
      track.stop();
      resourcesByTrack.get(track)?.release();
    },
  };
}
