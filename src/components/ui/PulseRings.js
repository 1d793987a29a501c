import { Animated, StyleSheet, View } from 'react-native';
import { useLoopProgress } from '@hooks/useLoopProgress';
import { colors, radii } from '@theme';

const MAX_SCALE = 1.5;

// The outer ring starts where the inner ring ends, so the loop has no visible restart.
const RINGS = [
  { scale: [1, 1.25], opacity: [0.34, 0.17] },
  { scale: [1.25, MAX_SCALE], opacity: [0.17, 0] },
];

/** Rings that spread from a round child whose diameter is `size`. */
const PulseRings = ({ size, color = colors.onDark, children }) => {
  const progress = useLoopProgress(1100);
  const interpolate = outputRange =>
    progress.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <View
      style={[
        styles.container,
        { height: size * MAX_SCALE, width: size * MAX_SCALE },
      ]}
    >
      {RINGS.map((ring, index) => (
        <Animated.View
          key={index}
          style={[
            styles.ring,
            {
              backgroundColor: color,
              height: size,
              opacity: interpolate(ring.opacity),
              transform: [{ scale: interpolate(ring.scale) }],
              width: size,
            },
          ]}
        />
      ))}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: radii.pill, position: 'absolute' },
});

export default PulseRings;
