import { AppState } from 'react-native';
import { selectSoundingAlerts, useAlertStore } from '@store/alertStore';
import { selectIsCallShowing, useCallStore } from '@store/callStore';
import { usePushStore } from '@store/pushStore';
import { useSessionStore } from '@store/sessionStore';

// Covers the gap between acknowledging an alert and the start of the call back.
const RELEASE_DELAY_MS = 3_000;

const hasCallOrAlert = () => {
  const memberId = useSessionStore.getState().member?.id;
  return (
    usePushStore.getState().rings.length > 0 ||
    selectIsCallShowing(useCallStore.getState()) ||
    selectSoundingAlerts(useAlertStore.getState(), memberId).length > 0
  );
};

/**
 * Lets the app show over the lock screen only during a call or an alert, and sets
 * `isOverLockScreen`, which hides every other screen, for as long as it does.
 */
export const observeLockScreen = ({ systemSettings, crashReporter }) => {
  let showsWhenLocked = false;
  let releaseTimer = null;

  const updateCover = async () => {
    const isLocked = await systemSettings.isDeviceLocked();
    // After the release, the app stays visible until the lock screen has replaced it.
    const isStillVisible =
      usePushStore.getState().isOverLockScreen &&
      AppState.currentState === 'active';
    usePushStore.setState({
      isOverLockScreen: isLocked && (showsWhenLocked || isStillVisible),
    });
  };

  const setShowsWhenLocked = value => {
    clearTimeout(releaseTimer);
    releaseTimer = null;
    if (value !== showsWhenLocked) {
      showsWhenLocked = value;
      systemSettings.setShowWhenLocked(value);
    }
    updateCover().catch(crashReporter.recordError);
  };

  const updateLockScreen = () => {
    if (hasCallOrAlert()) {
      setShowsWhenLocked(true);
    } else if (showsWhenLocked && AppState.currentState === 'active') {
      releaseTimer ??= setTimeout(
        () => setShowsWhenLocked(false),
        RELEASE_DELAY_MS,
      );
    } else {
      setShowsWhenLocked(false);
    }
  };

  AppState.addEventListener('change', updateLockScreen);
  useCallStore.subscribe(updateLockScreen);
  useAlertStore.subscribe(updateLockScreen);
  usePushStore.subscribe(({ rings }, previous) => {
    if (rings !== previous.rings) {
      updateLockScreen();
    }
  });
};
