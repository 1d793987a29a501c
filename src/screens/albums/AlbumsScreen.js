import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlbumList, useCreateAlbum } from '@api/services/albums';
import AlbumTitleSheet from '@components/media/AlbumTitleSheet';
import UploadList from '@components/media/UploadList';
import { usePatientScope } from '@components/media/usePatientScope';
import { EmptyState, IconButton, Screen } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useQueuedUploads } from '@store/uploadStore';
import { spacing } from '@theme';
import AlbumCard from './components/AlbumCard';
import Grid from './components/Grid';

const AlbumsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const fixedPatientId = route.params?.patientId;
  const [newAlbumPatientId, setNewAlbumPatientId] = useState(null);
  const scope = usePatientScope({
    fixedPatientId,
    pickerTitle: t('media.albums.choosePatient'),
    onChoose: setNewAlbumPatientId,
  });
  const albumsQuery = useAlbumList(scope.patientId);
  const createAlbum = useCreateAlbum();
  const uploads = useQueuedUploads(({ target }) => target.albumId);

  const openAlbum = ({ id, title }) =>
    navigation.navigate('Album', { albumId: id, title });

  const submitNewAlbum = async title =>
    openAlbum(
      await createAlbum.mutateAsync({ patientId: newAlbumPatientId, title }),
    );

  return (
    <Screen
      title={t('media.albums.title')}
      eyebrow={scope.getPatientName(fixedPatientId)}
      width="wide"
      isScrollable={false}
      actions={
        <IconButton
          icon="folder-plus-outline"
          label={t('media.albums.create')}
          onPress={scope.choosePatient}
        />
      }
    >
      {scope.controls}
      <Grid
        query={albumsQuery}
        minCellWidth={hasLargeText ? 280 : 160}
        gap={spacing.md}
        header={uploads.length > 0 && <UploadList uploads={uploads} />}
        empty={
          <EmptyState
            icon="image-multiple"
            title={t('media.albums.emptyTitle')}
            message={t('media.albums.emptyMessage')}
            actionLabel={t('media.albums.createFirst')}
            actionIcon="plus"
            onAction={scope.choosePatient}
          />
        }
        renderCell={album => (
          <AlbumCard
            album={album}
            showsPatient={!scope.patientId}
            onPress={() => openAlbum(album)}
          />
        )}
      />
      {newAlbumPatientId && (
        <AlbumTitleSheet
          title={t('media.albums.create')}
          subtitle={scope.getPatientName(newAlbumPatientId)}
          submitLabel={t('media.albums.submit')}
          onSubmit={submitNewAlbum}
          onClose={() => setNewAlbumPatientId(null)}
        />
      )}
    </Screen>
  );
};

export default AlbumsScreen;
