import { StatusBar, StyleSheet, View } from 'react-native';
import CrashFallback from '@components/app/CrashFallback';
import DialogHost from '@components/app/DialogHost';
import ErrorBoundary from '@components/app/ErrorBoundary';
import OfflineBannerFrame from '@components/app/OfflineBannerFrame';
import ToastHost from '@components/app/ToastHost';
import LockScreenCover from '@components/push/LockScreenCover';
import { useAdapters } from '@hooks/useAdapters';
import { LayerContext, useIsCovered } from '@hooks/useIsCovered';
import AlertOverlay from '@screens/alerts/AlertOverlay';
import CallOverlay from '@screens/call/CallOverlay';
import MonitorOverlay from '@screens/monitor/MonitorOverlay';
import { useSessionStore } from '@store/sessionStore';
import { recordTouch } from '@store/touchStore';
import RootNavigator from './RootNavigator';

const OVERLAYS_BOTTOM_TO_TOP = [
  MonitorOverlay,
  LockScreenCover,
  CallOverlay,
  AlertOverlay,
];

/** Stacks the navigator, overlays and toasts. Each layer has its own error boundary, so a broken screen cannot hide a call. */
const LayerHost = () => {
  const { crashReporter } = useAdapters();
  const isMember = useSessionStore(state => state.member !== null);
  const isCovered = useIsCovered();
  const boundaryProps = {
    Fallback: CrashFallback,
    onError: crashReporter.recordError,
  };

  return (
    <>
      <StatusBar barStyle="dark-content" />
      {/* Were it collapsable, each change of `aria-hidden` would detach the native screens. */}
      <View
        aria-hidden={isCovered}
        collapsable={false}
        onTouchStart={recordTouch}
        style={styles.navigator}
      >
        <ErrorBoundary {...boundaryProps}>
          <OfflineBannerFrame>
            <RootNavigator />
          </OfflineBannerFrame>
          <DialogHost />
        </ErrorBoundary>
      </View>
      {isMember &&
        OVERLAYS_BOTTOM_TO_TOP.map((Overlay, index) => (
          <LayerContext key={index} value={index + 1}>
            <ErrorBoundary {...boundaryProps}>
              <Overlay />
            </ErrorBoundary>
          </LayerContext>
        ))}
      <ToastHost />
    </>
  );
};

const styles = StyleSheet.create({
  navigator: { flex: 1 },
});

export default LayerHost;
