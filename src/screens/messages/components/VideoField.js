import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Thumbnail from '@components/media/Thumbnail';
import VideoPlayerModal from '@components/media/VideoPlayerModal';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  Notice,
  Typography,
} from '@components/ui';
import { MAX_VIDEO_SECONDS } from '@config/media';
import { validateFileSize } from '@controllers/upload/files';
import { useAdapters } from '@hooks/useAdapters';
import { showErrorToast } from '@store/toastStore';
import { radii, spacing } from '@theme';
import { getErrorMessage } from '@utils/errors';
import { MediaError } from '@utils/MediaError';
import { formatTimer } from '@utils/time';

const recordVideo = async ({ mediaPicker, permissions }) => {
  const status = await permissions.requestPermission('camera');
  if (status !== 'granted') {
    throw new MediaError(
      status === 'unavailable' ? 'no_camera' : 'picker_denied',
      `The camera permission is ${status}.`,
    );
  }
  return mediaPicker.recordVideo({ maxSeconds: MAX_VIDEO_SECONDS });
};

const pickVideo = ({ mediaPicker }) => mediaPicker.pickVideo();

const validateVideo = async (fileSystem, { uri, durationSeconds = 0 }) => {
  if (Math.floor(durationSeconds) > MAX_VIDEO_SECONDS) {
    throw new MediaError(
      'video_too_long',
      `The video is longer than ${MAX_VIDEO_SECONDS} seconds.`,
    );
  }
  await validateFileSize(fileSystem, uri, 'video');
};

const AttachedVideo = ({ video, onRemove }) => {
  const { t } = useTranslation();
  const [isPlaying, setIsPlaying] = useState(false);
  return (
    <Card style={styles.attachment}>
      <ListRow
        title={t('media.compose.watchVideo')}
        subtitle={video.durationSeconds && formatTimer(video.durationSeconds)}
        leading={<Thumbnail isVideo style={styles.poster} />}
        hasChevron={false}
        onPress={() => setIsPlaying(true)}
        style={styles.attachmentRow}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('media.compose.removeVideo')}
        variant="muted"
        onPress={onRemove}
      />
      {isPlaying && (
        <VideoPlayerModal
          url={video.uri}
          title={t('media.compose.watchVideo')}
          onClose={() => setIsPlaying(false)}
        />
      )}
    </Card>
  );
};

/** The field's value is `{uri, durationSeconds}` or null. */
const VideoField = ({ control, name, rules }) => {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { field } = useController({ control, name, rules });
  const selection = useMutation({
    mutationFn: async selectVideo => {
      const [video] = await selectVideo(adapters);
      if (video) {
        await validateVideo(adapters.fileSystem, video);
        field.onChange(video);
      }
    },
  });
  const isSelecting = selectVideo =>
    selection.isPending && selection.variables === selectVideo;

  return (
    <View style={styles.field}>
      <Typography variant="label">{t('media.compose.videoLabel')}</Typography>
      {field.value ? (
        <AttachedVideo
          video={field.value}
          onRemove={() => field.onChange(null)}
        />
      ) : (
        <View style={styles.buttons}>
          <Button
            icon="video-plus"
            label={t('media.compose.recordVideo')}
            variant="tinted"
            isLoading={isSelecting(recordVideo)}
            onPress={() => selection.mutate(recordVideo)}
            style={styles.button}
          />
          <Button
            icon="play-box-multiple"
            label={t('media.compose.chooseVideo')}
            variant="tinted"
            isLoading={isSelecting(pickVideo)}
            onPress={() => selection.mutate(pickVideo)}
            style={styles.button}
          />
        </View>
      )}
      {selection.isError && (
        <Notice
          tone="danger"
          message={getErrorMessage(selection.error)}
          actionLabel={t('common.openSettings')}
          onAction={
            selection.error.code === 'picker_denied'
              ? () => adapters.permissions.openSettings().catch(showErrorToast)
              : undefined
          }
        />
      )}
      <Typography variant="small" color="textMuted">
        {t('media.compose.videoHint')}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  attachment: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: 0,
    paddingRight: spacing.sm,
  },
  attachmentRow: { flex: 1 },
  poster: { borderRadius: radii.md, height: 56, width: 72 },
});

export default VideoField;
