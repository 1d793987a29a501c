import { Animated } from 'react-native';
import { useLoopProgress } from '@hooks/useLoopProgress';
import { colors, radii } from '@theme';

const Skeleton = ({
  width = '100%',
  height = 16,
  radius = radii.sm,
  style,
}) => {
  const opacity = useLoopProgress(1600).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [0.5, 1, 0.5],
  });
  return (
    <Animated.View
      style={[
        {
          backgroundColor: colors.surfaceMuted,
          borderRadius: radius,
          height,
          opacity,
          width,
        },
        style,
      ]}
    />
  );
};

export default Skeleton;
