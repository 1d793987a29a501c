const createSubscribeFunction = listeners => listener => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

export const createFakeKeyEvents = () => {
  const capturedKeyListeners = new Set();
  const uncapturedKeyListeners = new Set();
  const fake = {
    pairedDeviceId: null,
    isLearning: false,
    setPairedDevice: pairedDeviceId => Object.assign(fake, { pairedDeviceId }),
    setLearning: isLearning => Object.assign(fake, { isLearning }),
    subscribe: createSubscribeFunction(capturedKeyListeners),
    subscribeToUncapturedKeys: createSubscribeFunction(uncapturedKeyListeners),
    pressKey: key => capturedKeyListeners.forEach(listener => listener(key)),
    pressUncapturedKey: () =>
      uncapturedKeyListeners.forEach(listener => listener()),
  };
  return fake;
};
