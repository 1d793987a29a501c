import { Animated } from 'react-native';
import { useSpringValue } from '@hooks/useSpringValue';

/** Moves its children into position on mount, from `offset` dp below. */
const SlideIn = ({ offset = 24, style, ...viewProps }) => {
  const progress = useSpringValue(1, 0);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [offset, 0],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View
      style={[style, { transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
};

export default SlideIn;
