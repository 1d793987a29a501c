import { createPeer } from '@controllers/peer';
import { removePeerStatus, updatePeerStatus } from '@store/callMediaStore';
import { startQualitySampling } from './linkQuality';

/** Binds one peer connection to `plan`, an entry of `planPeers`. */
export function openLink({ plan, webrtc, iceServers, sendSignal, onError }) {
  const { key, callId, sessionId, generation, isPolite } = plan;
  let isAttached = true;

  function updateStatus(changes) {
    if (isAttached) {
      updatePeerStatus(key, changes);
    }
  }

  const peer = createPeer({
    webrtc,
    iceServers,
    isPolite,
    onError,
    sendSignal: signal => {
      if (isAttached) {
        sendSignal(callId, sessionId, { ...signal, generation });
      }
    },
    onStateChange: state => updateStatus({ state }),
    onRemoteTrack: track => {
      if (track.kind === 'video') {
        updateStatus({ videoTrack: track });
      }
    },
  });

  const link = {
    plan,
    peer,

    applyPlan(nextPlan, { video, audio }) {
      link.plan = nextPlan;
      peer.setLocalTrack('video', nextPlan.isSending ? video : null);
      peer.setLocalTrack('audio', nextPlan.isSending ? audio : null);
      peer.negotiateKinds(nextPlan.kinds);
    },

    /** Stops the signals and status updates of `peer`, which produces them until it closes. */
    detachPeer() {
      isAttached = false;
      stopQualitySampling();
      removePeerStatus(key);
    },
  };
  const stopQualitySampling = startQualitySampling(link, {
    onSample: updateStatus,
    onError,
  });
  return link;
}
