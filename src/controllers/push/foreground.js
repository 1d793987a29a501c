import { AppState } from 'react-native';
import { useConnectionStore } from '@store/connectionStore';

/** Returns whether the app is on screen with a socket, and so rings without a notification. */
export const canRingInApp = () =>
  AppState.currentState === 'active' &&
  useConnectionStore.getState().isConnected;

/** Calls `listener` each time the result of `canRingInApp` changes. */
export const observeInAppRinging = listener => {
  let previousValue = canRingInApp();
  const checkValue = () => {
    if (canRingInApp() !== previousValue) {
      previousValue = !previousValue;
      listener();
    }
  };
  AppState.addEventListener('change', checkValue);
  useConnectionStore.subscribe(checkValue);
};
