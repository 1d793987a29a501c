import { createPeer, rateQuality } from '@controllers/peer';
import {
  getPeerKey,
  INITIAL_PEER_STATUS,
  useCallMediaStore,
} from '@store/callMediaStore';
import { addVideoBitrates } from './videoBitrates';

const STATISTICS_INTERVAL_MS = 3000;
/** Closing a connection occupies the WebRTC thread, which would delay the answered call's first frame. */
export const UNANSWERED_CLOSE_DELAY_MS = 1000;

function updatePeerStatus(key, changes) {
  useCallMediaStore.setState(({ peers }) => ({
    peers: {
      ...peers,
      [key]: { ...INITIAL_PEER_STATUS, ...peers[key], ...changes },
    },
  }));
}

function removePeerStatus(key) {
  useCallMediaStore.setState(({ peers: { [key]: removed, ...peers } }) => ({
    peers,
  }));
}

/** Keeps one peer connection for each entry of `planPeers`, and their status in the media store. */
export function createMesh({ webrtc, sendSignal, onError }) {
  const linksByKey = new Map();
  let iceServers = [];
  let localTracks = { video: null, audio: null };

  /** A link that has been removed can still report and signal until its connection closes. */
  const isCurrentLink = link => linksByKey.get(link.plan.key) === link;

  function updateLinkStatus(link, changes) {
    if (isCurrentLink(link)) {
      updatePeerStatus(link.plan.key, changes);
    }
  }

  function sendLinkSignal(link, signal) {
    const { callId, sessionId, generation } = link.plan;
    if (isCurrentLink(link)) {
      sendSignal(callId, sessionId, { ...signal, generation });
    }
  }

  async function sampleStatistics(link) {
    const previous = link.statistics;
    const current = {
      ...(await link.peer.readStatistics()),
      expectsVideo: link.plan.expectsVideo,
    };
    link.statistics = current;
    if (previous) {
      updateLinkStatus(link, {
        quality: rateQuality(previous, current),
        // Android only logs a camera failure, so missing frames are its one symptom.
        isVideoStalled:
          previous.expectsVideo &&
          current.expectsVideo &&
          current.framesDecoded === previous.framesDecoded,
      });
    }
  }

  function openLink(plan) {
    const peer = createPeer({
      webrtc,
      iceServers,
      isPolite: plan.isPolite,
      onError,
      sendSignal: signal => sendLinkSignal(link, signal),
      onStateChange: state => updateLinkStatus(link, { state }),
      onRemoteTrack: track => {
        if (track.kind === 'video') {
          updateLinkStatus(link, { videoTrack: track });
        }
      },
    });
    const link = { plan, peer, hasReceivedOffer: false, statistics: null };
    link.statisticsTimer = setInterval(
      () => sampleStatistics(link).catch(onError),
      STATISTICS_INTERVAL_MS,
    );
    linksByKey.set(plan.key, link);
    return link;
  }

  function removeLink({ plan, statisticsTimer }) {
    linksByKey.delete(plan.key);
    clearInterval(statisticsTimer);
    removePeerStatus(plan.key);
  }

  /** An unanswered link has no track, so it can close late. */
  function closeLink(link) {
    removeLink(link);
    if (link.plan.isAnswered) {
      link.peer.close();
    } else {
      setTimeout(link.peer.close, UNANSWERED_CLOSE_DELAY_MS);
    }
  }

  function applyPlan(plan) {
    const link = linksByKey.get(plan.key) ?? openLink(plan);
    link.plan = plan;
    link.peer.setLocalTrack('video', plan.isSending ? localTracks.video : null);
    link.peer.setLocalTrack('audio', plan.isSending ? localTracks.audio : null);
    link.peer.negotiateKinds(plan.kinds);
    return link;
  }

  function replaceLink(link) {
    removeLink(link);
    link.peer.close();
    return applyPlan(link.plan);
  }

  /** A device that was offline while ringing can leave one side with a connection that the other has closed. */
  function receiveOffer(link, offer) {
    const isFirstOffer = offer.offerNumber === 1;
    if (!isFirstOffer && !link.hasReceivedOffer) {
      sendLinkSignal(link, { type: 'reset' });
      return;
    }
    const currentLink =
      isFirstOffer && link.hasReceivedOffer ? replaceLink(link) : link;
    currentLink.hasReceivedOffer = true;
    currentLink.peer.receiveSignal(offer);
  }

  return {
    setIceServers(nextIceServers) {
      iceServers = nextIceServers;
    },

    /** `tracks` is `{ video, audio }`; a null track sends nothing. */
    applyPlans(plans, tracks) {
      localTracks = tracks;
      for (const link of [...linksByKey.values()]) {
        const { key, generation } = link.plan;
        if (
          !plans.some(
            plan => plan.key === key && plan.generation === generation,
          )
        ) {
          closeLink(link);
        }
      }
      plans.forEach(applyPlan);
    },

    /** Drops a signal for a connection that has been closed or replaced. */
    receiveSignal({ callId, fromSessionId, data }) {
      const link = linksByKey.get(getPeerKey(callId, fromSessionId));
      if (!link || link.plan.generation !== data.generation) {
        return;
      }
      const signal = data.sdp
        ? { ...data, sdp: addVideoBitrates(data.sdp) }
        : data;
      if (signal.type === 'offer') {
        receiveOffer(link, signal);
      } else if (signal.type === 'reset') {
        replaceLink(link);
      } else {
        link.peer.receiveSignal(signal);
      }
    },

    restartInterruptedPeers() {
      linksByKey.forEach(({ peer }) => peer.restartIfInterrupted());
    },
  };
}
