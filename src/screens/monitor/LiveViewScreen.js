import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import ViewerFrame from '@components/media/ViewerFrame';
import { useCamera } from '@hooks/useCameras';
import { useControllers } from '@hooks/useControllers';
import { useLayout } from '@hooks/useLayout';
import { useWakeLock } from '@hooks/useWakeLock';
import { useIsConnected } from '@store/connectionStore';
import { useMonitorStore } from '@store/monitorStore';
import LiveDetails from './components/LiveDetails';
import LiveStage from './components/LiveStage';
import RecordSheet from './components/RecordSheet';
import ViewEndMessage from './components/ViewEndMessage';
import { useRecordingStop } from './useRecordingStop';

const LiveViewScreen = ({ navigation, route }) => {
  const { cameraId } = route.params;
  const { t } = useTranslation();
  const { call, monitor } = useControllers();
  const { isLandscape } = useLayout();
  const isConnected = useIsConnected();
  const liveView = useMonitorStore(state => state.liveView);
  const camera = useCamera(cameraId).data;
  const recording = camera?.recording;
  const { stopRecording, isStopping } = useRecordingStop(recording);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLive = liveView?.state === 'connected';

  useWakeLock();
  useFocusEffect(
    useCallback(() => {
      monitor.watchCamera(cameraId);
      return monitor.stopWatching;
    }, [monitor, cameraId]),
  );

  const recordAction = recording
    ? {
        icon: 'stop',
        label: t('monitor.recording.stop'),
        variant: 'danger',
        isLoading: isStopping,
        onPress: stopRecording,
      }
    : {
        icon: 'record-circle',
        label: t('monitor.live.record'),
        disabled: !isLive,
        onPress: () => setIsSheetOpen(true),
      };
  const actions = [
    {
      icon: 'camera-flip',
      label: t('monitor.live.flip'),
      disabled: !isLive,
      onPress: monitor.flipRemoteCamera,
    },
    recordAction,
    {
      icon: 'video',
      label: t('monitor.live.call'),
      variant: 'accent',
      disabled: !isConnected,
      onPress: () => call.startCall([camera.member.id]),
    },
  ];

  return (
    <ViewerFrame
      title={camera?.member.displayName}
      subtitle={camera?.deviceName}
      actions={camera && actions}
      onClose={() => navigation.goBack()}
    >
      {liveView?.state === 'ended' ? (
        <ViewEndMessage
          liveView={liveView}
          onRetry={() => monitor.watchCamera(cameraId)}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <Pressable
            accessible={false}
            focusable={false}
            tabIndex={-1}
            onLongPress={recording ? stopRecording : undefined}
            style={styles.content}
          >
            <LiveStage liveView={liveView} recording={recording} />
            {camera && !isLandscape && <LiveDetails camera={camera} />}
          </Pressable>
        </ScrollView>
      )}
      {isSheetOpen && camera && (
        <RecordSheet camera={camera} onClose={() => setIsSheetOpen(false)} />
      )}
    </ViewerFrame>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default LiveViewScreen;
