/**
 * Returns a function that passes messages to `handleMessage` one at a time. It skips a waiting
 * message once a later one has the same `collapseKey`, such as the ring of a call that has ended.
 */
export const createMessageQueue = handleMessage => {
  const latestMessages = new Map();
  let previousResult = Promise.resolve();

  const handleIfLatest = async message => {
    if (latestMessages.get(message.collapseKey) === message) {
      latestMessages.delete(message.collapseKey);
      await handleMessage(message);
    }
  };

  return message => {
    latestMessages.set(message.collapseKey, message);
    // A failure reaches the caller of its own message, and does not block the next.
    previousResult = Promise.allSettled([previousResult]).then(() =>
      handleIfLatest(message),
    );
    return previousResult;
  };
};
