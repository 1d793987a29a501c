import { useEffect } from 'react';
import { useAdapters } from '@hooks/useAdapters';
import { resolveConfirmation } from '@store/dialogStore';
import { useTouchStore } from '@store/touchStore';

export const SETUP_IDLE_TIMEOUT_MS = 10 * 60 * 1000;

/** Closes set-up after a period with no touch or key, so that the Call button comes back by itself. */
export const useReturnHome = (navigation, isHomeFocused) => {
  const { keyEvents } = useAdapters();

  useEffect(() => {
    if (isHomeFocused) {
      return undefined;
    }
    let timer;
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        resolveConfirmation(false);
        navigation.popToTop();
      }, SETUP_IDLE_TIMEOUT_MS);
    };

    restartTimer();
    const unsubscribers = [
      useTouchStore.subscribe(restartTimer),
      keyEvents.subscribe(restartTimer),
      keyEvents.subscribeToUncapturedKeys(restartTimer),
    ];
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach(unsubscribe => unsubscribe());
    };
  }, [isHomeFocused, keyEvents, navigation]);
};
