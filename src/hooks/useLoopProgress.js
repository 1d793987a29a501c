import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** Returns an animated value that repeats from 0 to 1, or rests at 0.25 under reduced motion. */
export const useLoopProgress = durationMs => {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(0.25);
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [durationMs, isMotionReduced, progress]);

  return progress;
};
