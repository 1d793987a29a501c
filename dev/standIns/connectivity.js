// `navigator.onLine` is false on a loopback-only host, so only the events are followed.
export const createConnectivityStandIn = () => ({
  subscribe(listener) {
    const abortController = new AbortController();
    const options = { signal: abortController.signal };
    window.addEventListener('online', () => listener(true), options);
    window.addEventListener('offline', () => listener(false), options);
    listener(true);
    return () => abortController.abort();
  },
});
