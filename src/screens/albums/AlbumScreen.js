import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlbum, usePhotoList } from '@api/services/albums';
import Thumbnail from '@components/media/Thumbnail';
import UploadList from '@components/media/UploadList';
import {
  Button,
  EmptyState,
  HeaderButton,
  Screen,
  Touchable,
} from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { usePhotoPicker } from '@hooks/usePhotoPicker';
import { useQueuedUploads } from '@store/uploadStore';
import { radii, spacing } from '@theme';
import { formatDateTime } from '@utils/time';
import AlbumMenu from './components/AlbumMenu';
import Grid from './components/Grid';

const MAX_SELECTION_COUNT = 20;

const AlbumScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { isCompact, isLandscape } = useLayout();
  const { albumId } = route.params;
  const { data: album, error } = useAlbum(albumId);
  const photosQuery = usePhotoList(albumId);
  const uploads = useQueuedUploads(({ target }) => target.albumId === albumId);
  const destination = { kind: 'photo', target: { albumId } };
  const pickPhotos = usePhotoPicker(destination, MAX_SELECTION_COUNT);
  const { title } = album ?? route.params;

  if (error?.code === 'not_found') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="image-off-outline"
          tone="neutral"
          title={t('media.albums.deletedTitle')}
          actionLabel={t('media.albums.showAll')}
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  const choosePhotosProps = {
    icon: 'image-plus',
    label: t('media.photos.choose'),
    variant: 'tinted',
    onPress: pickPhotos,
  };
  const takePhotoProps = {
    icon: 'camera',
    label: t('media.photos.take'),
    variant: 'primary',
    onPress: () => navigation.navigate('TakePhoto', { destination, title }),
  };

  const renderPhoto = photo => (
    <Touchable
      accessibilityLabel={t('media.photos.label', {
        time: formatDateTime(photo.createdAt),
      })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { albumId, photoId: photo.id })
      }
      focusStyle={styles.focusedPhoto}
    >
      <Thumbnail url={photo.thumbnailUrl} style={styles.photo} />
    </Touchable>
  );

  return (
    <Screen
      title={title}
      eyebrow={album?.patientName}
      width="wide"
      isScrollable={false}
      actions={
        <>
          {isLandscape && <HeaderButton {...choosePhotosProps} />}
          {isLandscape && <HeaderButton {...takePhotoProps} />}
          {album && (
            <AlbumMenu album={album} onDeleted={() => navigation.goBack()} />
          )}
        </>
      }
      footer={
        !isLandscape && (
          <View style={styles.buttons}>
            <Button {...choosePhotosProps} style={styles.button} />
            <Button {...takePhotoProps} style={styles.button} />
          </View>
        )
      }
    >
      <Grid
        query={photosQuery}
        minCellWidth={isCompact ? 108 : 170}
        gap={6}
        header={uploads.length > 0 && <UploadList uploads={uploads} />}
        empty={
          <EmptyState
            icon="camera-plus-outline"
            title={t('media.photos.emptyTitle')}
            message={t('media.photos.emptyMessage')}
          />
        }
        renderCell={renderPhoto}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.md },
  focusedPhoto: { borderRadius: radii.md, outlineOffset: -1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});

export default AlbumScreen;
