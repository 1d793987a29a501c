import { getPeerKey } from '@store/callMediaStore';
import { addVideoBitrates } from './videoBitrates';

/** Delivers each signal to its link in `mesh`, and resets a link that only one side has replaced. */
export function createSignalRouter({ mesh, sendSignal }) {
  const linksWithOffer = new WeakSet();

  /** A device that was offline while ringing can leave one side with a connection that the other has closed. */
  function routeOffer(link, offer) {
    const isFirstOffer = offer.offerNumber === 1;
    const hasReceivedOffer = linksWithOffer.has(link);
    if (!isFirstOffer && !hasReceivedOffer) {
      const { callId, sessionId, generation } = link.plan;
      sendSignal(callId, sessionId, { type: 'reset', generation });
      return;
    }
    const currentLink =
      isFirstOffer && hasReceivedOffer ? mesh.replaceLink(link) : link;
    linksWithOffer.add(currentLink);
    currentLink.peer.receiveSignal(offer);
  }

  return {
    /** Drops a signal for a connection that has been closed or replaced. */
    routeSignal({ callId, fromSessionId, data }) {
      const link = mesh.findLink(getPeerKey(callId, fromSessionId));
      if (!link || link.plan.generation !== data.generation) {
        return;
      }
      const signal = data.sdp
        ? { ...data, sdp: addVideoBitrates(data.sdp) }
        : data;
      if (signal.type === 'offer') {
        routeOffer(link, signal);
      } else if (signal.type === 'reset') {
        mesh.replaceLink(link);
      } else {
        link.peer.receiveSignal(signal);
      }
    },
  };
}
