import { View } from 'react-native';

const createTrack = (kind, facingMode) =>
  Object.assign(new EventTarget(), { kind, facingMode, isReleased: false });

/** Follows RTCPeerConnection's signaling states. A test drives the transport with `setConnectionState`. */
class FakePeerConnection extends EventTarget {
  connectionState = 'new';
  signalingState = 'stable';
  remoteDescription = null;
  transceivers = [];
  candidates = [];

  constructor(configuration) {
    super();
    this.configuration = configuration;
  }

  setConfiguration(configuration) {
    this.configuration = configuration;
  }

  addTransceiver(kind, { direction }) {
    const sender = {
      track: null,
      async replaceTrack(track) {
        sender.track = track;
      },
    };
    this.transceivers.push({
      direction,
      sender,
      receiver: { track: createTrack(kind) },
    });
  }

  getTransceivers() {
    return this.transceivers;
  }

  /** The SDP is JSON: `{ kinds, iceRestart }`. */
  async createOffer({ iceRestart = false } = {}) {
    return {
      type: 'offer',
      sdp: JSON.stringify({ kinds: this.getKinds(), iceRestart }),
    };
  }

  async createAnswer() {
    return { type: 'answer', sdp: JSON.stringify({ kinds: this.getKinds() }) };
  }

  async setLocalDescription({ type }) {
    this.signalingState = type === 'offer' ? 'have-local-offer' : 'stable';
  }

  async setRemoteDescription(description) {
    if (description.type === 'answer' && this.signalingState === 'stable') {
      throw new Error('An answer is invalid in signalingState "stable".');
    }
    const previousKinds = this.remoteDescription
      ? JSON.parse(this.remoteDescription.sdp).kinds
      : [];
    this.remoteDescription = description;
    this.signalingState =
      description.type === 'offer' ? 'have-remote-offer' : 'stable';
    JSON.parse(description.sdp).kinds.forEach((kind, index) => {
      if (!this.transceivers[index]) {
        this.addTransceiver(kind, { direction: 'recvonly' });
      }
      if (!previousKinds.includes(kind)) {
        this.emitEvent('track', this.transceivers[index].receiver);
      }
    });
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) {
      throw new Error('addIceCandidate requires a remote description.');
    }
    this.candidates.push(candidate);
  }

  async getStats() {
    return new Map();
  }

  close() {
    this.connectionState = 'closed';
  }

  emitEvent(type, fields) {
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.emitEvent('connectionstatechange');
  }

  getKinds() {
    return this.transceivers.map(({ receiver }) => receiver.track.kind);
  }

  getSentKinds() {
    return this.transceivers.flatMap(({ sender }) => sender.track?.kind ?? []);
  }
}

const VideoView = viewProps => <View testID="video-view" {...viewProps} />;

/** Set `captureFailures.video` or `.audio` to 'denied' or 'unavailable' to make a capture fail. */
export function createFakeWebrtc() {
  const webrtc = {
    connections: [],
    capturedTracks: [],
    captureFailures: {},
    cameraCount: 2,
    VideoView,

    getOpenKinds: () =>
      webrtc.capturedTracks
        .filter(track => !track.isReleased)
        .map(track => track.kind),
    getOpenConnections: () =>
      webrtc.connections.filter(
        ({ connectionState }) => connectionState !== 'closed',
      ),

    createPeerConnection(configuration) {
      const connection = new FakePeerConnection(configuration);
      webrtc.connections.push(connection);
      return connection;
    },

    async captureTrack(kind, facingMode) {
      if (webrtc.captureFailures[kind]) {
        return { failure: webrtc.captureFailures[kind] };
      }
      const track = createTrack(kind, facingMode);
      webrtc.capturedTracks.push(track);
      return { track };
    },

    async switchCamera(track, facingMode) {
      if (webrtc.cameraCount < 2) {
        throw new Error(`No camera has facingMode "${facingMode}".`);
      }
      track.facingMode = facingMode;
    },

    releaseTrack(track) {
      track.isReleased = true;
    },
  };
  return webrtc;
}
