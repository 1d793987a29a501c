import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAlbumList, useCreateAlbum } from '@api/services/albums';
import {
  BottomSheet,
  Button,
  ListGroup,
  ListRow,
  Notice,
  QueryState,
} from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useControllers } from '@hooks/useControllers';
import { showToast } from '@store/toastStore';
import { radii } from '@theme';
import { getErrorMessage } from '@utils/errors';
import AlbumTitleSheet from '../AlbumTitleSheet';
import Thumbnail from '../Thumbnail';

/** Asks for an album, then flattens the view in `canvasRef` and queues it for upload. */
const SaveSnapshotSheet = ({ snapshot, canvasRef, onSaved, onClose }) => {
  const { t } = useTranslation();
  const { viewCapture } = useAdapters();
  const { upload } = useControllers();
  const albumsQuery = useAlbumList(snapshot.patientId);
  const createAlbum = useCreateAlbum();
  const [isNamingAlbum, setIsNamingAlbum] = useState(false);

  const saveToAlbum = async album => {
    await upload.enqueueUpload({
      kind: 'snapshot',
      target: { albumId: album.id, snapshotId: snapshot.id },
      uri: await viewCapture.captureView(canvasRef.current),
    });
    showToast(t('media.snapshot.saving', { album: album.title }));
    onSaved();
  };
  const saving = useMutation({ mutationFn: saveToAlbum });

  const saveToNewAlbum = async title =>
    saving.mutate(
      await createAlbum.mutateAsync({ patientId: snapshot.patientId, title }),
    );

  if (isNamingAlbum) {
    return (
      <AlbumTitleSheet
        title={t('media.albums.create')}
        initialTitle={t('media.snapshot.defaultAlbum')}
        submitLabel={t('common.save')}
        onSubmit={saveToNewAlbum}
        onClose={() => setIsNamingAlbum(false)}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      title={t('media.snapshot.chooseAlbum')}
      onClose={onClose}
      footer={
        <Button
          icon="plus"
          label={t('media.albums.create')}
          variant="tinted"
          isLoading={saving.isPending}
          onPress={() => setIsNamingAlbum(true)}
        />
      }
    >
      {saving.isError && (
        <Notice tone="danger" message={getErrorMessage(saving.error)} />
      )}
      <QueryState
        query={albumsQuery}
        isCompact
        empty={<Notice message={t('media.snapshot.noAlbums')} />}
      >
        {albums => (
          <ListGroup>
            {albums.map(album => (
              <ListRow
                key={album.id}
                title={album.title}
                subtitle={t('media.albums.photoCount', {
                  count: album.photoCount,
                })}
                leading={
                  <Thumbnail url={album.coverUrl} style={styles.cover} />
                }
                disabled={saving.isPending}
                onPress={() => saving.mutate(album)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      {albumsQuery.hasNextPage && (
        <Button
          label={t('media.albums.showMore')}
          variant="text"
          isLoading={albumsQuery.isFetchingNextPage}
          onPress={albumsQuery.loadMore}
        />
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  cover: { borderRadius: radii.md, height: 52, width: 52 },
});

export default SaveSnapshotSheet;
