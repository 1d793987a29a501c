// Kept apart from the socket, which is replaced at each sign-in.
const subscriptions = new Set();

/** Calls `handler` for a server event, or for `connect` or `disconnect`. Returns the unsubscribe function. */
export const subscribeToEvent = (event, handler) => {
  const subscription = { event, handler };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
};

export const dispatchEvent = (event, payload) =>
  [...subscriptions]
    .filter(subscription => subscription.event === event)
    .forEach(({ handler }) => handler(payload));
