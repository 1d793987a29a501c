import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** Returns an animated value that springs to `target`, or jumps there under reduced motion. */
export const useSpringValue = (target, initialValue = target) => {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(target);
      return undefined;
    }
    const animation = Animated.spring(value, {
      toValue: target,
      stiffness: 420,
      damping: 38,
      mass: 1,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, target, value]);

  return value;
};
