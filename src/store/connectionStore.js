import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  isConnected: false,
  hasNetwork: true,
  hasSocketFailed: false,
  hasRequestFailed: false,
}));

/** True while the socket is up. Calling depends on it. */
export const useIsConnected = () =>
  useConnectionStore(state => state.isConnected && state.hasNetwork);

/** True once a failure is known, so the first connection attempt shows no banner. */
export const useIsOffline = () =>
  useConnectionStore(
    state =>
      !state.hasNetwork ||
      (!state.isConnected && (state.hasSocketFailed || state.hasRequestFailed)),
  );
