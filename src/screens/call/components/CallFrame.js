import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useOverlayStore } from '@store/overlayStore';

/** The area of a call screen: the whole window, less the CallBanner of the alert layer. */
const CallFrame = ({ children }) => {
  const insets = useSafeAreaInsets();
  const bannerHeight = useOverlayStore(state => state.callBannerHeight);
  const remainingInsets = useMemo(
    () => (bannerHeight > 0 ? { ...insets, top: 0 } : insets),
    [bannerHeight, insets],
  );

  return (
    <View
      testID="call-frame"
      style={[StyleSheet.absoluteFill, { top: bannerHeight }]}
    >
      <SafeAreaInsetsContext value={remainingInsets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
};

export default CallFrame;
