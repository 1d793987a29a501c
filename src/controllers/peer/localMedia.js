const createSource = () => ({
  isRequested: false,
  isOpening: false,
  track: null,
  failure: null,
});

/**
 * Owns the camera and the microphone. Each is opened separately, so that one can fail
 * without the other. `onChange` receives the result of `getState` after each change.
 * `videoFormat` (`{ width, height, frameRate }`) replaces the adapter's default.
 */
export function createLocalMedia({ webrtc, onChange, videoFormat }) {
  const sources = { video: createSource(), audio: createSource() };
  let facingMode = 'user';

  const getState = () => ({
    videoTrack: sources.video.track,
    audioTrack: sources.audio.track,
    videoFailure: sources.video.failure,
    audioFailure: sources.audio.failure,
    facingMode,
  });

  function setCaptureResult(source, { track = null, failure = null }) {
    const previousTrack = source.track;
    Object.assign(source, { track, failure });
    onChange(getState());
    if (previousTrack) {
      webrtc.releaseTrack(previousTrack);
    }
  }

  async function openSource(kind) {
    const source = sources[kind];
    if (source.isOpening) {
      return;
    }
    source.isOpening = true;
    const { track, failure } = await webrtc.captureTrack(
      kind,
      facingMode,
      videoFormat,
    );
    source.isOpening = false;

    if (source.isRequested) {
      // A track ends by itself when its device is unplugged.
      track?.addEventListener('ended', () =>
        setCaptureResult(source, { failure: 'unavailable' }),
      );
      setCaptureResult(source, { track, failure });
    } else if (track) {
      webrtc.releaseTrack(track);
    }
  }

  async function setRequested(kind, isRequested) {
    const source = sources[kind];
    if (source.isRequested === isRequested) {
      return;
    }
    source.isRequested = isRequested;
    if (isRequested) {
      await openSource(kind);
    } else {
      setCaptureResult(source, {});
    }
  }

  /** Opens the devices of `kinds` and releases the others. */
  const setKinds = kinds =>
    Promise.all(
      Object.keys(sources).map(kind =>
        setRequested(kind, kinds.includes(kind)),
      ),
    );

  return {
    getState,
    setKinds,

    /** Reopens the device of `kind` if it failed, for example after a visit to the system settings. */
    async retryCapture(kind) {
      if (sources[kind].failure) {
        await openSource(kind);
      }
    },

    /** Rejects when the device has one camera. Does nothing while the camera is closed. */
    async flipCamera() {
      const { track } = sources.video;
      if (!track) {
        return;
      }
      const nextFacingMode = facingMode === 'user' ? 'environment' : 'user';
      await webrtc.switchCamera(track, nextFacingMode, videoFormat);
      // The camera may have been released during the switch.
      if (sources.video.track === track) {
        facingMode = nextFacingMode;
        onChange(getState());
      }
    },

    /** Releases both devices. The next `setKinds` starts with the front camera. */
    release() {
      facingMode = 'user';
      setKinds([]);
    },
  };
}
