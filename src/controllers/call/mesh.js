import { useConnectionStore } from '@store/connectionStore';
import { openLink } from './link';
import { closeLink } from './linkClosing';

/** An answer that fails with the socket may still have reached the server. */
const isAnswerRefused = (plan, nextPlan) =>
  plan.isAnswered &&
  !nextPlan.isAnswered &&
  useConnectionStore.getState().isConnected;

/** After a refused answer a link has negotiated audio, which would keep both microphones open. */
const canReuseLink = ({ plan }, nextPlan) =>
  plan.key === nextPlan.key &&
  plan.generation === nextPlan.generation &&
  !isAnswerRefused(plan, nextPlan);

/** Keeps one link for each entry of `planPeers`. */
export function createMesh({ webrtc, sendSignal, onError }) {
  const linksByKey = new Map();
  let iceServers = [];
  let localTracks = { video: null, audio: null };

  function applyPlan(plan) {
    const link =
      linksByKey.get(plan.key) ??
      openLink({ plan, webrtc, iceServers, sendSignal, onError });
    linksByKey.set(plan.key, link);
    link.applyPlan(plan, localTracks);
    return link;
  }

  function removeLink(link) {
    linksByKey.delete(link.plan.key);
    link.detachPeer();
  }

  return {
    findLink: key => linksByKey.get(key),

    /** On a new socket, a call's event can open a link before the ICE servers arrive. */
    setIceServers(nextIceServers) {
      iceServers = nextIceServers;
      linksByKey.forEach(({ peer }) => peer.setIceServers(iceServers));
    },

    /** `tracks` is `{ video, audio }`; a null track sends nothing. */
    applyPlans(plans, tracks) {
      localTracks = tracks;
      for (const link of [...linksByKey.values()]) {
        if (!plans.some(plan => canReuseLink(link, plan))) {
          removeLink(link);
          closeLink(link);
        }
      }
      plans.forEach(applyPlan);
    },

    /** Closes `link`, and returns a new link with the same plan. */
    replaceLink(link) {
      removeLink(link);
      link.peer.close();
      return applyPlan(link.plan);
    },

    restartInterruptedPeers() {
      linksByKey.forEach(({ peer }) => peer.restartIfInterrupted());
    },
  };
}
