/** Closing a connection occupies the WebRTC thread, which would delay the answered call's first frame. */
export const UNANSWERED_CLOSE_DELAY_MS = 1000;

/** An unanswered link has no track, so it can close late. */
export function closeLink({ plan, peer }) {
  if (plan.isAnswered) {
    peer.close();
  } else {
    setTimeout(peer.close, UNANSWERED_CLOSE_DELAY_MS);
  }
}
