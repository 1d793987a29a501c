import { StyleSheet, View } from 'react-native';
import { useOverlayRegistration } from '@hooks/useIsCovered';
import { useOverlayStore } from '@store/overlayStore';

/** The area of a call screen: the whole window, less the CallBanner of the alert layer. */
const CallFrame = ({ children }) => {
  const top = useOverlayStore(state => state.callBannerHeight);
  // Every covered control would otherwise render again as one call screen replaces another.
  useOverlayRegistration();
  return (
    <View testID="call-frame" style={[StyleSheet.absoluteFill, { top }]}>
      {children}
    </View>
  );
};

export default CallFrame;
