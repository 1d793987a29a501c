import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SlideIn } from '@components/ui';
import { maxWidths, spacing } from '@theme';

// Clears the call timer and the badge of a second incoming call.
const CALL_HEADER_HEIGHT = 80;

/** Floats its children over the top of a call screen. `width` is a key of `maxWidths`. */
const CallBannerFrame = ({ width, children }) => {
  const top = useSafeAreaInsets().top + CALL_HEADER_HEIGHT;
  return (
    <SlideIn
      offset={-24}
      style={[styles.frame, { maxWidth: maxWidths[width], top }]}
    >
      {children}
    </SlideIn>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    position: 'absolute',
    width: '100%',
  },
});

export default CallBannerFrame;
