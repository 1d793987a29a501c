import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from '@store/overlayStore';

/** The area of a call screen: the whole window, less the CallBanner of the alert layer. */
const CallFrame = ({ children }) => {
  const top = useOverlayStore(state => state.callBannerHeight);
  return (
    <View testID="call-frame" style={[StyleSheet.absoluteFill, { top }]}>
      {children}
    </View>
  );
};

export default CallFrame;
