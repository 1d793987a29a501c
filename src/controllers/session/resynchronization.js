import { subscribeToEvent } from '@api/socket';

/**
 * Calls `onResynchronization` when the server resends its state on an open socket, which it does
 * after its bus listener has missed events. Returns the unsubscribe function.
 */
export function subscribeToResynchronization(onResynchronization) {
  let hasReceivedState = false;
  const unsubscribers = [
    subscribeToEvent('nurse:state', () => {
      if (hasReceivedState) {
        onResynchronization();
      }
      hasReceivedState = true;
    }),
    // The first state can precede `connect`.
    subscribeToEvent('disconnect', () => {
      hasReceivedState = false;
    }),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
