import { useRef, useState } from 'react';
import { Animated } from 'react-native';

const DISMISS_DISTANCE = 80;

/** Returns responder props for a drag handle, and the downward offset that follows the finger. */
export const useDragToDismiss = onDismiss => {
  const [offset] = useState(() => new Animated.Value(0));
  const startY = useRef(0);

  const getDistance = event =>
    Math.max(0, event.nativeEvent.pageY - startY.current);
  const restorePosition = () =>
    Animated.timing(offset, {
      toValue: 0,
      duration: 150,
      useNativeDriver: true,
    }).start();

  const handleProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: event => {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => offset.setValue(getDistance(event)),
    onResponderRelease: event => {
      restorePosition();
      if (getDistance(event) > DISMISS_DISTANCE) {
        onDismiss();
      }
    },
    onResponderTerminationRequest: () => false,
    onResponderTerminate: restorePosition,
  };

  return { offset, handleProps };
};
