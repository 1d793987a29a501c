import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** False while the app is in the background, where a notification makes the sound instead. */
export const useIsAppActive = () =>
  useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
