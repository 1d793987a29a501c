import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import OverlayLabel from '@components/OverlayLabel';
import { Typography } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useElapsedTime } from '@hooks/useElapsedTime';
import { useLayout } from '@hooks/useLayout';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { colors, spacing } from '@theme';

const DEFAULT_VIDEO_SIZE = { width: 4, height: 3 };

const RecordingLabel = ({ stream }) => {
  const { t } = useTranslation();
  const time = useElapsedTime(stream.startedAt);
  return (
    <OverlayLabel
      icon="record-circle"
      text={t('monitor.recording.running', { time })}
      style={styles.recordingLabel}
    />
  );
};

/** The uncropped picture. A frozen one is darkened, so that it is not mistaken for live video. */
const LiveStage = ({ liveView, recording }) => {
  const { t } = useTranslation();
  const { VideoView } = useAdapters().webrtc;
  const { isLandscape } = useLayout();
  const [videoSize, setVideoSize] = useState(null);
  const { width, height } = videoSize ?? DEFAULT_VIDEO_SIZE;
  const aspectRatio = Math.max(1, width / height);
  const [stageSize, onLayout] = useMeasuredSize();
  const isLive = liveView?.state === 'connected';

  return (
    <View
      style={[
        styles.stage,
        isLandscape ? styles.landscapeStage : { aspectRatio },
      ]}
      onLayout={onLayout}
      testID="live-stage"
    >
      {liveView?.track && (
        <VideoView
          track={liveView.track}
          objectFit="contain"
          onDimensionsChange={size =>
            setVideoSize(size.height > 0 ? size : null)
          }
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isLive && (
        <View style={[StyleSheet.absoluteFill, styles.progress]}>
          <ActivityIndicator size="large" color={colors.accent} />
          <Typography aria-live="polite" color="onDark">
            {liveView?.state === 'reconnecting'
              ? t('monitor.live.reconnecting')
              : t('monitor.live.connecting')}
          </Typography>
        </View>
      )}
      <View style={[styles.labels, { width: stageSize.height * aspectRatio }]}>
        {isLive && (
          <OverlayLabel
            icon="access-point"
            iconColor="accent"
            text={t('monitor.live.label')}
          />
        )}
        {recording && <RecordingLabel stream={recording} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.darkSurface },
  landscapeStage: { backgroundColor: colors.darkBackground, flex: 1 },
  progress: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    gap: spacing.md,
    justifyContent: 'center',
  },
  labels: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
    maxWidth: '100%',
    padding: spacing.md,
  },
  recordingLabel: { backgroundColor: colors.danger },
});

export default LiveStage;
