import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@theme';

/** Keeps the white status bar readable over bright video. */
const StatusBarBackdrop = () => {
  const { top } = useSafeAreaInsets();
  const boxShadow = `0 0 ${top}px ${top}px ${colors.backdrop}`;
  return top > 0 && <View style={[styles.backdrop, { boxShadow }]} />;
};

const styles = StyleSheet.create({
  backdrop: {
    height: 1,
    position: 'absolute',
    // A shadow is not drawn under its own view, so the view stays off screen.
    top: -1,
    width: '100%',
  },
});

export default StatusBarBackdrop;
