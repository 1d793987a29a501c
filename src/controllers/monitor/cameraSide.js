import { createLocalMedia, createPeer } from '@controllers/peer';
import { useMonitorStore } from '@store/monitorStore';

// A camera may stream for hours, so it captures less than a call does.
const VIDEO_FORMAT = { width: 640, height: 480, frameRate: 15 };

const getFailureReason = failure =>
  failure === 'unavailable' ? 'cameraUnavailable' : 'cameraDenied';

/**
 * The watched side. A peer connection exists only for a stream that the server started,
 * and the camera is open only for such a stream or for the on-screen preview.
 */
export function createCameraSide({ adapters, signaling }) {
  const { webrtc, permissions, crashReporter } = adapters;
  const streams = new Map();
  const localMedia = createLocalMedia({
    webrtc,
    videoFormat: VIDEO_FORMAT,
    onChange: state => {
      useMonitorStore.setState({ localMedia: state });
      if (state.videoFailure) {
        interruptStreams(getFailureReason(state.videoFailure));
      }
      streams.forEach(({ peer }) =>
        peer?.setLocalTrack('video', state.videoTrack),
      );
    },
  });

  function synchronizeCamera() {
    const outgoingKinds = [...streams.values()].map(({ kind }) => kind);
    useMonitorStore.setState({ outgoingKinds });
    const { isPreviewing } = useMonitorStore.getState();
    localMedia.setKinds(streams.size > 0 || isPreviewing ? ['video'] : []);
  }

  function closeStreams(streamIds) {
    for (const streamId of streamIds) {
      streams.get(streamId)?.peer?.close();
      streams.delete(streamId);
    }
    synchronizeCamera();
  }

  /** Stops sending first, and only then tells the server. */
  function interruptStreams(reason) {
    const streamIds = [...streams.keys()];
    closeStreams(streamIds);
    streamIds.forEach(streamId => signaling.reportStop(streamId, reason));
  }

  function openPeer(streamId, stream) {
    stream.peer?.close();
    stream.peer = createPeer({
      webrtc,
      iceServers: stream.iceServers,
      isPolite: true,
      direction: 'sendonly',
      sendSignal: signal => signaling.sendSignal(streamId, signal),
      onError: crashReporter.recordError,
    });
    stream.peer.setLocalTrack('video', localMedia.getState().videoTrack);
  }

  return {
    closeStreams,
    interruptStreams,
    flipCamera: localMedia.flipCamera,
    release: localMedia.release,
    listStreamIds: () => [...streams.keys()],

    async startStream({ streamId, kind, iceServers }) {
      streams.set(streamId, { kind, iceServers, peer: null });
      // Capturing without the permission would show the system's prompt to the watched person.
      const status = await permissions.checkPermission('camera');
      if (status === 'granted') {
        synchronizeCamera();
      } else {
        interruptStreams(getFailureReason(status));
      }
    },

    receiveSignal({ streamId, data }) {
      const stream = streams.get(streamId);
      if (!stream) {
        return;
      }
      if (data.type === 'flipCamera') {
        localMedia
          .flipCamera()
          .catch(() => signaling.sendSignal(streamId, { type: 'flipFailure' }));
        return;
      }
      // The recorder never renegotiates, so each of its offers is a new connection.
      if (!stream.peer || stream.kind === 'recording') {
        openPeer(streamId, stream);
      }
      stream.peer.receiveSignal(data);
    },

    setPreviewing(isPreviewing) {
      useMonitorStore.setState({ isPreviewing });
      synchronizeCamera();
    },
  };
}
