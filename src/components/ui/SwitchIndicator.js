import { Animated, StyleSheet, View } from 'react-native';
import { useSpringValue } from '@hooks/useSpringValue';
import { colors, radii } from '@theme';

const THUMB_TRAVEL = 20;

/** Draws a switch. The enclosing row is the control, so a remote has one focus stop. */
const SwitchIndicator = ({ isOn }) => {
  const translateX = useSpringValue(isOn ? THUMB_TRAVEL : 0);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.inputBorder,
    borderRadius: radii.pill,
    padding: 3,
    width: 50,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    height: 24,
    width: 24,
  },
});

export default SwitchIndicator;
