import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemoveAvatar } from '@api/services/media';
import {
  Avatar,
  BottomSheet,
  Icon,
  ListGroup,
  ListRow,
  Touchable,
} from '@components/ui';
import { usePhotoPicker } from '@hooks/usePhotoPicker';
import { showErrorToast } from '@store/toastStore';
import { useQueuedUploads } from '@store/uploadStore';
import { colors, radii, spacing } from '@theme';
import { navigateTo } from '@utils/navigation';
import UploadList from './UploadList';

const AvatarPicker = ({ member, size = 96 }) => {
  const { t } = useTranslation();
  const destination = { kind: 'avatar', target: { memberId: member.id } };
  const pickPhotos = usePhotoPicker(destination, 1);
  const removeAvatar = useRemoveAvatar();
  const uploads = useQueuedUploads(
    ({ kind, target }) => kind === 'avatar' && target.memberId === member.id,
  );
  const [isOpen, setIsOpen] = useState(false);
  const sheetRef = useRef(null);
  const closeSheet = () => setIsOpen(false);

  const takePhoto = () => {
    closeSheet();
    navigateTo('TakePhoto', { destination, title: member.displayName });
  };

  const choosePhoto = async () => {
    await sheetRef.current.dismissOnIos();
    closeSheet();
    pickPhotos();
  };

  const removePhoto = () => {
    closeSheet();
    removeAvatar.mutateAsync(member.id).catch(showErrorToast);
  };

  return (
    <>
      <Touchable
        accessibilityLabel={t('media.avatar.change')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Avatar member={member} size={size} />
        <View style={styles.badge}>
          <Icon
            name={uploads.length > 0 ? 'cloud-upload' : 'camera'}
            size={16}
            color="onDark"
          />
        </View>
      </Touchable>
      <BottomSheet
        ref={sheetRef}
        isVisible={isOpen}
        title={t('media.avatar.title')}
        subtitle={t('media.avatar.hint')}
        leading={<Avatar member={member} />}
        onClose={closeSheet}
      >
        <UploadList uploads={uploads} />
        <ListGroup>
          <ListRow
            icon="camera"
            title={t('media.photos.take')}
            hasPreferredFocus
            onPress={takePhoto}
          />
          <ListRow
            icon="image-multiple"
            title={t('media.avatar.choose')}
            onPress={choosePhoto}
          />
          {member.avatarUrl ? (
            <ListRow
              icon="trash-can-outline"
              title={t('media.avatar.remove')}
              isDestructive
              onPress={removePhoto}
            />
          ) : null}
        </ListGroup>
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: radii.pill },
  badge: {
    backgroundColor: colors.primary,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    borderWidth: 3,
    bottom: -spacing.xs,
    padding: 6,
    position: 'absolute',
    right: -spacing.xs,
  },
});

export default AvatarPicker;
