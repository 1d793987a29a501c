import uuid from 'react-native-uuid';
import { sendCommand } from '@api/socket';
import { createPeer } from '@controllers/peer';
import { i18n } from '@i18n';
import { useMonitorStore } from '@store/monitorStore';
import { showToast } from '@store/toastStore';

export const CONNECT_TIMEOUT_MS = 20_000;
export const FRAME_CHECK_INTERVAL_MS = 3000;

const updateLiveView = changes =>
  useMonitorStore.setState(({ liveView }) => ({
    liveView: { ...liveView, ...changes },
  }));

/** The watching side: at most one receive-only connection, described by the store's `liveView`. */
export function createViewerSide({ adapters, signaling }) {
  let streamId = null;
  let peer = null;
  let connectTimer;
  let frameCheckTimer;

  function closeView(outcome) {
    clearTimeout(connectTimer);
    clearInterval(frameCheckTimer);
    updateLiveView({ state: 'ended', track: null, ...outcome });
    peer?.close();
    peer = streamId = null;
  }

  function interruptView(endReason) {
    if (streamId) {
      signaling.reportStop(streamId, endReason);
      closeView({ endReason });
    }
  }

  function setConnectionState(state) {
    if (state === useMonitorStore.getState().liveView.state) {
      return;
    }
    updateLiveView({ state });
    clearTimeout(connectTimer);
    if (state !== 'connected') {
      connectTimer = setTimeout(
        () => interruptView('mediaFailed'),
        CONNECT_TIMEOUT_MS,
      );
    }
  }

  /** A camera can fail while its connection stays up, and a frozen picture must not be labelled live. */
  function startFrameChecks(checkedPeer) {
    let lastFrameCount = 0;

    async function checkFrames() {
      const { framesDecoded } = await checkedPeer.readStatistics();
      if (peer !== checkedPeer) {
        return;
      }
      if (framesDecoded > lastFrameCount) {
        setConnectionState('connected');
      } else if (useMonitorStore.getState().liveView.state === 'connected') {
        setConnectionState('reconnecting');
      }
      lastFrameCount = framesDecoded;
    }

    frameCheckTimer = setInterval(
      () => checkFrames().catch(adapters.crashReporter.recordError),
      FRAME_CHECK_INTERVAL_MS,
    );
  }

  return {
    interruptView,
    getStreamId: () => streamId,
    flipRemoteCamera: () =>
      signaling.sendSignal(streamId, { type: 'flipCamera' }),

    async watchCamera(cameraId) {
      interruptView('stopped');
      const request = { streamId: uuid.v4(), cameraId };
      streamId = request.streamId;
      useMonitorStore.setState({ liveView: request });
      setConnectionState('connecting');
      try {
        await sendCommand('monitor:start', request);
      } catch (error) {
        if (streamId === request.streamId) {
          closeView({ error });
        }
      }
    },

    openPeer(stream) {
      peer = createPeer({
        webrtc: adapters.webrtc,
        iceServers: stream.iceServers,
        isPolite: false,
        direction: 'recvonly',
        sendSignal: signal => signaling.sendSignal(stream.streamId, signal),
        onRemoteTrack: track => updateLiveView({ track }),
        onStateChange: setConnectionState,
        onError: adapters.crashReporter.recordError,
      });
      peer.negotiateKinds(['video']);
      startFrameChecks(peer);
    },

    receiveSignal({ data }) {
      if (data.type === 'flipFailure') {
        showToast(i18n.t('monitor.singleCamera'), 'warning');
      } else {
        peer?.receiveSignal(data);
      }
    },

    handleEnd: endReason => closeView({ endReason }),
  };
}
