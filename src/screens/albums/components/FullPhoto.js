import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import DarkMessage from '@components/media/DarkMessage';
import { useCachedMedia } from '@hooks/useCachedMedia';
import { colors } from '@theme';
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default FullPhoto;
