import NetInfo from '@react-native-community/netinfo';

// The default reachability probe contacts Google. The socket shows whether our server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `listener(hasNetwork)` now and on each change. Returns the unsubscribe function. */
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
};
