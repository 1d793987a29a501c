import { summarizeStatistics } from './statistics';

/** A short `disconnected` state usually recovers without an ICE restart. */
export const DISCONNECTED_TIMEOUT_MS = 2000;
/** Signals are not buffered while a socket is down, so an offer or its answer can be lost. */
export const NEGOTIATION_TIMEOUT_MS = 6000;

/** With one bundled transport, a kind that is added later needs no ICE or DTLS handshake. */
const buildConfiguration = iceServers => ({
  iceServers,
  bundlePolicy: 'max-bundle',
});

/**
 * Wraps one RTCPeerConnection. The impolite side creates every offer and the polite side
 * only answers, so offers never collide.
 *
 * @param {object} options
 * @param {object} options.webrtc The WebRTC adapter.
 * @param {object[]} options.iceServers
 * @param {boolean} options.isPolite Must differ between the two sides.
 * @param {'sendrecv' | 'sendonly' | 'recvonly'} [options.direction]
 * @param {(signal: object) => void} options.sendSignal Delivers to the other side's `receiveSignal`.
 * @param {(track: object) => void} [options.onRemoteTrack]
 * @param {(state: 'connected' | 'reconnecting') => void} [options.onStateChange] The initial state is 'connecting'.
 * @param {(error: Error) => void} options.onError
 */
export function createPeer({
  webrtc,
  iceServers,
  isPolite,
  direction = 'sendrecv',
  sendSignal,
  onRemoteTrack,
  onStateChange,
  onError,
}) {
  const connection = webrtc.createPeerConnection(
    buildConfiguration(iceServers),
  );
  const offeredKinds = new Set();
  const localTracks = { audio: null, video: null };
  const remoteTracks = new Set();
  const queuedCandidates = [];
  let lastOfferNumber = 0;
  let lastAnsweredOfferNumber = 0;
  let state = 'connecting';
  let restartTimer;
  let isClosed = false;

  /** Returns a function that runs operations one at a time, in call order. */
  function createQueue() {
    let lastOperation = Promise.resolve();
    return operation => {
      lastOperation = lastOperation
        .then(() => (isClosed ? undefined : operation()))
        .catch(error => {
          // Closing the connection rejects the operation that is in progress.
          if (!isClosed) {
            onError(error);
          }
        });
      return lastOperation;
    };
  }
  // The queues are separate so that the first video frame does not wait for the audio negotiation.
  const enqueueNegotiation = createQueue();
  const enqueueTrackChange = createQueue();

  async function attachLocalTracks() {
    for (const { sender, receiver } of connection.getTransceivers()) {
      const { kind } = receiver.track;
      const track = localTracks[kind];
      if (sender.track !== track) {
        await sender.replaceTrack(track);
        // react-native-webrtc resolves even when the replacement failed.
        if (sender.track !== track) {
          throw new Error(`replaceTrack failed for the ${kind} sender.`);
        }
      }
    }
  }

  async function applyRemoteDescription({ type, sdp }) {
    await connection.setRemoteDescription({ type, sdp });
    for (const candidate of queuedCandidates.splice(0)) {
      await connection.addIceCandidate(candidate);
    }
  }

  /** Sends `description` before applying it, so that it precedes its candidates. */
  function publishLocalDescription(description, offerNumber) {
    sendSignal({ type: description.type, sdp: description.sdp, offerNumber });
    return connection.setLocalDescription(description);
  }

  async function sendOffer(offerOptions) {
    scheduleIceRestart(NEGOTIATION_TIMEOUT_MS);
    lastOfferNumber += 1;
    await publishLocalDescription(
      await connection.createOffer(offerOptions),
      lastOfferNumber,
    );
  }

  const signalHandlers = {
    async offer(signal) {
      await applyRemoteDescription(signal);
      for (const transceiver of connection.getTransceivers()) {
        transceiver.direction = direction;
      }
      await publishLocalDescription(
        await connection.createAnswer(),
        signal.offerNumber,
      );
      await enqueueTrackChange(attachLocalTracks);
    },
    async answer(signal) {
      if (signal.offerNumber < lastOfferNumber) {
        return;
      }
      await applyRemoteDescription(signal);
      lastAnsweredOfferNumber = signal.offerNumber;
      cancelIceRestartIfEstablished();
    },
    async candidate({ candidate }) {
      if (connection.remoteDescription) {
        await connection.addIceCandidate(candidate);
      } else {
        queuedCandidates.push(candidate);
      }
    },
  };

  /** Does nothing on the polite side, whose transport the other side's offer restarts. */
  async function restartIce() {
    if (!isPolite) {
      await enqueueNegotiation(() => sendOffer({ iceRestart: true }));
    }
  }

  function scheduleIceRestart(delayMs) {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartIce, delayMs);
  }

  /** Compares offer numbers, because `signalingState` is still 'stable' while an offer is being created. */
  const isEstablished = () =>
    connection.connectionState === 'connected' &&
    lastAnsweredOfferNumber === lastOfferNumber;

  function cancelIceRestartIfEstablished() {
    if (isEstablished()) {
      clearTimeout(restartTimer);
    }
  }

  function setState(nextState) {
    if (nextState !== state) {
      state = nextState;
      onStateChange?.(state);
    }
  }

  connection.addEventListener('connectionstatechange', () => {
    if (isClosed) {
      return;
    }
    const { connectionState } = connection;
    if (connectionState === 'connected') {
      cancelIceRestartIfEstablished();
      setState('connected');
    } else if (['disconnected', 'failed'].includes(connectionState)) {
      scheduleIceRestart(
        connectionState === 'failed' ? 0 : DISCONNECTED_TIMEOUT_MS,
      );
      if (state === 'connected') {
        setState('reconnecting');
      }
    }
  });
  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate && !isClosed) {
      sendSignal({ type: 'candidate', candidate: candidate.toJSON() });
    }
  });
  connection.addEventListener('track', ({ track }) => {
    remoteTracks.add(track);
    onRemoteTrack?.(track);
  });

  return {
    /** Offers those of `kinds` that are new. The polite side accepts the kinds that it is offered. */
    async negotiateKinds(kinds) {
      const newKinds = kinds.filter(kind => !offeredKinds.has(kind));
      if (isPolite || newKinds.length === 0) {
        return;
      }
      newKinds.forEach(kind => offeredKinds.add(kind));
      await enqueueNegotiation(async () => {
        newKinds.forEach(kind =>
          connection.addTransceiver(kind, { direction }),
        );
        await sendOffer();
        await enqueueTrackChange(attachLocalTracks);
      });
    },

    /** Sends `track`, or nothing if it is null. No renegotiation is needed. */
    async setLocalTrack(kind, track) {
      if (localTracks[kind] !== track) {
        localTracks[kind] = track;
        await enqueueTrackChange(attachLocalTracks);
      }
    },

    receiveSignal: signal =>
      enqueueNegotiation(() => signalHandlers[signal.type](signal)),

    /** Takes effect when ICE next starts or restarts. */
    setIceServers: nextIceServers =>
      connection.setConfiguration(buildConfiguration(nextIceServers)),

    /** Skips the retry delay, for signals that were lost while the socket was down. */
    async restartIfInterrupted() {
      if (!isEstablished()) {
        await restartIce();
      }
    },

    readStatistics: async () =>
      summarizeStatistics(await connection.getStats()),

    close() {
      if (isClosed) {
        return;
      }
      isClosed = true;
      clearTimeout(restartTimer);
      remoteTracks.forEach(track => webrtc.releaseTrack(track));
      connection.close();
    },
  };
}
