// These functions run in the page before the app loads, so they cannot use this module's scope.

/** Drops remote ICE candidates that are not on loopback, and lists connections in `window.peerConnections`. */
export function instrumentPeerConnections(iceTransportPolicy) {
  const isAllowed = line =>
    !line.includes('candidate:') || line.split(' ')[4] === '127.0.0.1';

  window.peerConnections = [];
  window.RTCPeerConnection = class extends window.RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy });
      window.peerConnections.push(this);
    }

    setConfiguration(configuration) {
      super.setConfiguration({ ...configuration, iceTransportPolicy });
    }

    async addIceCandidate(candidate) {
      if (isAllowed(candidate?.candidate ?? '')) {
        await super.addIceCandidate(candidate);
      }
    }

    setRemoteDescription({ type, sdp }) {
      const allowedSdp = sdp?.split('\r\n').filter(isAllowed).join('\r\n');
      return super.setRemoteDescription({ type, sdp: allowedSdp });
    }
  };
}

/** Chromium's offline emulation leaves established WebSockets open; a phone that loses its network does not. */
export function closeWebSocketsWhenOffline() {
  window.WebSocket = class extends window.WebSocket {
    constructor(...args) {
      super(...args);
      window.addEventListener('offline', () => {
        this.close();
        // The closing handshake cannot complete while offline.
        this.dispatchEvent(new CloseEvent('close'));
      });
    }
  };
}
