export const createFakeKeyEvents = () => {
  const listeners = new Set();
  const fake = {
    pairedDeviceId: null,
    isLearning: false,
    setPairedDevice: pairedDeviceId => Object.assign(fake, { pairedDeviceId }),
    setLearning: isLearning => Object.assign(fake, { isLearning }),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressKey: key => listeners.forEach(listener => listener(key)),
  };
  return fake;
};
