import { useEffect, useState } from 'react';

const REQUIRED_PRESS_COUNT = 5;
const MIN_PRESS_COUNT_FOR_HINT = 2;
export const GESTURE_TIMEOUT_MS = 3_000;

/**
 * Calls `onComplete` after five presses in a row. The gesture is active from the moment its
 * control is focused or pressed, and resets after a pause.
 */
export const useSetupGesture = onComplete => {
  const [pressCount, setPressCount] = useState(null);
  const isActive = pressCount !== null;

  useEffect(() => {
    if (pressCount === null) {
      return undefined;
    }
    const timer = setTimeout(() => setPressCount(null), GESTURE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pressCount]);

  const handlePress = () => {
    const nextCount = (pressCount ?? 0) + 1;
    setPressCount(nextCount < REQUIRED_PRESS_COUNT ? nextCount : null);
    if (nextCount === REQUIRED_PRESS_COUNT) {
      onComplete();
    }
  };

  return {
    isActive,
    isHintVisible: pressCount >= MIN_PRESS_COUNT_FOR_HINT,
    remainingCount: REQUIRED_PRESS_COUNT - pressCount,
    handleFocus: () => setPressCount(count => count ?? 0),
    handlePress,
  };
};
