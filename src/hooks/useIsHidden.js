import { useCallback, useContext, useSyncExternalStore } from 'react';
import { NavigationContext } from '@react-navigation/native';
import { useIsCovered } from './useIsCovered';

/** Unlike `useIsFocused`, this also works in an overlay, which is outside the navigator. */
const useIsScreenBlurred = () => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const unsubscribers = ['focus', 'blur'].map(event =>
        navigation?.addListener(event, listener),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation?.isFocused() === false,
  );
};

/** Returns whether an overlay or another screen is above the calling component. */
export const useIsHidden = () => {
  const isCovered = useIsCovered();
  return useIsScreenBlurred() || isCovered;
};
