import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '@components/ui';
import { setCallBannerHeight } from '@store/overlayStore';
import { colors, tones } from '@theme';

/** A full-width banner at the top of a call. CallFrame moves the call below it, so it covers nothing. */
const CallBanner = ({ tone, style, children, ...viewProps }) => {
  const insets = useSafeAreaInsets();
  useEffect(() => () => setCallBannerHeight(0), []);

  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <View
        role="alert"
        aria-live="assertive"
        onLayout={({ nativeEvent }) =>
          setCallBannerHeight(nativeEvent.layout.height)
        }
        style={[
          {
            backgroundColor: tones[tone].background,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
          style,
        ]}
        {...viewProps}
      >
        <FontScaleLimit>{children}</FontScaleLimit>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.darkBackground,
    position: 'absolute',
    top: 0,
    width: '100%',
  },
});

export default CallBanner;
