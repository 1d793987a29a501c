import { useEffect } from 'react';
import { useAdapters } from '@hooks/useAdapters';
import { useIsAwaitingHelp } from '@hooks/useIsAwaitingHelp';
import { resolveConfirmation } from '@store/dialogStore';
import { useTouchStore } from '@store/touchStore';

export const SETUP_IDLE_TIMEOUT_MS = 10 * 60 * 1000;

const closeSetup = navigation => {
  resolveConfirmation(false);
  navigation.popToTop();
};

/**
 * Closes set-up after a period with no touch or key, so that the Call button comes back by itself,
 * and on an emergency, whose status is on the home screen.
 */
export const useReturnHome = (navigation, isHomeFocused) => {
  const { keyEvents } = useAdapters();
  const isAwaitingHelp = useIsAwaitingHelp();

  useEffect(() => {
    if (isAwaitingHelp && !navigation.isFocused()) {
      closeSetup(navigation);
    }
  }, [isAwaitingHelp, navigation]);

  useEffect(() => {
    if (isHomeFocused) {
      return undefined;
    }
    let timer;
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => closeSetup(navigation), SETUP_IDLE_TIMEOUT_MS);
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
