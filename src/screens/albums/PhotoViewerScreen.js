import { useState } from 'react';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useAlbum, useDeletePhoto, usePhotoList } from '@api/services/albums';
import DarkMessage from '@components/media/DarkMessage';
import ViewerFrame from '@components/media/ViewerFrame';
import { useCachedMedia } from '@hooks/useCachedMedia';
import { useFileExport } from '@hooks/useFileExport';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast } from '@store/toastStore';
import { getShortName } from '@utils/names';
import { formatDateTime } from '@utils/time';
import FullPhoto from './components/FullPhoto';
import PhotoStepper from './components/PhotoStepper';

const PRELOAD_DISTANCE = 5;

const PhotoViewerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { albumId } = route.params;
  const { data: album } = useAlbum(albumId);
  const { data: photos = [], loadMore } = usePhotoList(albumId);
  const deletePhoto = useDeletePhoto();
  const { saveFile, shareFile, isSaving, isSharing } = useFileExport();
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const { data: cachedUri } = useCachedMedia(photo?.imageUrl, 'jpg');
  const closeViewer = () => navigation.goBack();

  if (!photo) {
    return (
      <ViewerFrame title={album?.title} onClose={closeViewer}>
        <DarkMessage
          icon="image-off-outline"
          title={t('media.photos.deletedTitle')}
        />
      </ViewerFrame>
    );
  }

  const showAdjacentPhoto = step => {
    setPhotoId((photos[index + step] ?? photo).id);
    if (index + PRELOAD_DISTANCE >= photos.length) {
      loadMore();
    }
  };

  const confirmDeletion = async () => {
    const adjacentPhoto = photos[index + 1] ?? photos[index - 1];
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('media.photos.deleteTitle'),
      message: t('media.photos.deleteMessage'),
      confirmLabel: t('media.photos.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePhoto
        .mutateAsync(photo.id, {
          onSuccess: () =>
            adjacentPhoto ? setPhotoId(adjacentPhoto.id) : closeViewer(),
        })
        .catch(showErrorToast);
    }
  };

  const file = {
    uri: cachedUri,
    path: photo.imageUrl,
    fileName: `kinbell-${moment(photo.createdAt).format('YYYYMMDD-HHmmss')}.jpg`,
    mimeType: 'image/jpeg',
  };
  const name = getShortName(photo.createdByName);
  const photoCount = album?.photoCount ?? photos.length;

  return (
    <ViewerFrame
      title={formatDateTime(photo.createdAt)}
      subtitle={
        photo.callId
          ? t('media.photos.fromCall', { name })
          : t('media.photos.addedBy', { name })
      }
      onClose={closeViewer}
      accessory={
        photoCount > 1 && (
          <PhotoStepper
            index={index}
            photoCount={photoCount}
            onStep={showAdjacentPhoto}
          />
        )
      }
      actions={[
        {
          icon: 'download',
          label: t('media.photos.download'),
          isLoading: isSaving,
          onPress: () => saveFile(file),
        },
        {
          icon: 'share-variant',
          label: t('common.share'),
          isLoading: isSharing,
          onPress: () => shareFile(file),
        },
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isLoading: deletePhoto.isPending,
          onPress: confirmDeletion,
        },
      ]}
    >
      <FullPhoto key={photo.id} photo={photo} onStep={showAdjacentPhoto} />
    </ViewerFrame>
  );
};

export default PhotoViewerScreen;
