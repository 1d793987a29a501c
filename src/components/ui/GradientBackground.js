import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients } from '@theme';

/** Fills its parent, behind its siblings. `gradient` is a key of the theme's `gradients`. */
const GradientBackground = ({ gradient }) => {
  const gradientId = useId();
  const [topColor, bottomColor] = gradients[gradient];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  background: { pointerEvents: 'none' },
});

export default GradientBackground;
