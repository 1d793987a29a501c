export const createFakeConnectivity = () => {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(true);
      return () => listeners.delete(listener);
    },
    setHasNetwork: hasNetwork =>
      listeners.forEach(listener => listener(hasNetwork)),
  };
};
