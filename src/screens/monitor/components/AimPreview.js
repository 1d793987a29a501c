import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import DarkMessage from '@components/media/DarkMessage';
import OverlayLabel from '@components/OverlayLabel';
import { IconButton } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useControllers } from '@hooks/useControllers';
import { useIsAppActive } from '@hooks/useIsAppActive';
import { useIsHidden } from '@hooks/useIsHidden';
import { useMonitorStore } from '@store/monitorStore';
import { colors, spacing } from '@theme';

/** Shows what a viewer would see. It holds the camera only while it is visible. */
const AimPreview = ({ style }) => {
  const { t } = useTranslation();
  const { VideoView } = useAdapters().webrtc;
  const { monitor } = useControllers();
  const { videoTrack, videoFailure } = useMonitorStore(
    state => state.localMedia,
  );
  const isAppActive = useIsAppActive();
  const isVisible = !useIsHidden() && isAppActive;

  useEffect(() => {
    monitor.setPreviewing(isVisible);
    return () => monitor.setPreviewing(false);
  }, [monitor, isVisible]);

  return (
    <View style={[styles.preview, style]} testID="aim-preview">
      {videoTrack && (
        <>
          <VideoView
            track={videoTrack}
            objectFit="contain"
            style={StyleSheet.absoluteFill}
          />
          <OverlayLabel
            icon="lock"
            text={t('monitor.cameraMode.previewLabel')}
            style={styles.label}
          />
          <IconButton
            icon="camera-flip"
            label={t('monitor.live.flip')}
            onPress={monitor.flipOwnCamera}
            style={styles.flipButton}
          />
        </>
      )}
      {videoFailure && (
        <DarkMessage
          icon="video-off-outline"
          title={t('monitor.endReasons.cameraUnavailable.title')}
          message={t('monitor.endReasons.cameraUnavailable.message')}
        />
      )}
      {!videoTrack && !videoFailure && (
        <ActivityIndicator size="large" color={colors.accent} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 4 / 3,
    backgroundColor: colors.darkBackground,
    justifyContent: 'center',
  },
  label: { left: spacing.md, position: 'absolute', top: spacing.md },
  flipButton: { bottom: spacing.md, position: 'absolute', right: spacing.md },
});

export default AimPreview;
