import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import DarkMessage from '@components/media/DarkMessage';
import { IconButton, Typography } from '@components/ui';
import { useCachedMedia } from '@hooks/useCachedMedia';
import { colors, radii, spacing } from '@theme';
import { getErrorMessage } from '@utils/errors';
import { formatDateTime } from '@utils/time';
import ZoomableView from './ZoomableView';

/** Shows the thumbnail until the full image has been downloaded. */
const FullPhoto = ({ photo, onStep }) => {
  const { t } = useTranslation();
  const original = useCachedMedia(photo.imageUrl, 'jpg');
  const thumbnail = useCachedMedia(photo.thumbnailUrl, 'jpg');
  const uri = original.data ?? thumbnail.data;

  if (uri) {
    return (
      <ZoomableView onSwipe={onStep}>
        <Image
          source={{ uri }}
          aria-label={t('media.photos.label', {
            time: formatDateTime(photo.createdAt),
          })}
          accessible
          resizeMode="contain"
          // Android otherwise decodes a local file at the view's size, which blurs when zoomed.
          resizeMethod="scale"
          style={styles.fill}
        />
      </ZoomableView>
    );
  }
  return original.isError ? (
    <DarkMessage
      icon="image-off-outline"
      title={t('common.query.errorTitle')}
      message={getErrorMessage(original.error)}
      actionLabel={t('common.retry')}
      onAction={() => original.refetch()}
    />
  ) : (
    <ActivityIndicator size="large" color={colors.accent} style={styles.fill} />
  );
};

/** `onStep` receives 1 for the next photo and -1 for the previous one. */
const PhotoPager = ({ photo, index, photoCount, onStep }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.fill}>
      <FullPhoto key={photo.id} photo={photo} onStep={onStep} />
      {photoCount > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-left"
            label={t('media.photos.previous')}
            variant="translucent"
            disabled={index === 0}
            onPress={() => onStep(-1)}
            style={styles.step}
          />
          <Typography variant="label" color="onDark" aria-live="polite">
            {t('media.photos.position', { number: index + 1, photoCount })}
          </Typography>
          <IconButton
            icon="chevron-right"
            label={t('media.photos.next')}
            variant="translucent"
            disabled={index === photoCount - 1}
            onPress={() => onStep(1)}
            style={styles.step}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.darkSurface,
    borderRadius: radii.pill,
    bottom: spacing.sm,
    flexDirection: 'row',
    position: 'absolute',
  },
  step: { backgroundColor: colors.transparent, borderRadius: radii.pill },
});

export default PhotoPager;
