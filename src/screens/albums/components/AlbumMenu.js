import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAlbum, useRenameAlbum } from '@api/services/albums';
import AlbumTitleSheet from '@components/media/AlbumTitleSheet';
import { BottomSheet, IconButton, ListGroup, ListRow } from '@components/ui';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast } from '@store/toastStore';

const AlbumMenu = ({ album, onDeleted }) => {
  const { t } = useTranslation();
  const renameAlbum = useRenameAlbum(album.id);
  const deleteAlbum = useDeleteAlbum();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const confirmDeletion = async () => {
    closeSheet();
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('media.albums.deleteTitle', { title: album.title }),
      message: t('media.albums.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAlbum.mutateAsync(album.id).then(onDeleted, showErrorToast);
    }
  };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('media.albums.options')}
        onPress={() => setOpenSheet('menu')}
      />
      <BottomSheet
        isVisible={openSheet === 'menu'}
        title={album.title}
        subtitle={t('media.albums.photoCount', { count: album.photoCount })}
        onClose={closeSheet}
      >
        <ListGroup>
          <ListRow
            icon="pencil-outline"
            title={t('media.albums.rename')}
            hasPreferredFocus
            onPress={() => setOpenSheet('rename')}
          />
          <ListRow
            icon="trash-can-outline"
            title={t('media.albums.delete')}
            isDestructive
            onPress={confirmDeletion}
          />
        </ListGroup>
      </BottomSheet>
      {openSheet === 'rename' && (
        <AlbumTitleSheet
          title={t('media.albums.rename')}
          initialTitle={album.title}
          submitLabel={t('common.save')}
          onSubmit={title => renameAlbum.mutateAsync({ title })}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default AlbumMenu;
