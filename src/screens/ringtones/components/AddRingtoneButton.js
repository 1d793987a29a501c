import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, HeaderButton } from '@components/ui';
import { RINGTONE_SLOT_COUNT } from '@config/media';
import { useAdapters } from '@hooks/useAdapters';
import { useControllers } from '@hooks/useControllers';
import { showErrorToast } from '@store/toastStore';
import { MAX_NAME_LENGTH } from '@utils/forms';
import { MediaError } from '@utils/MediaError';

const deriveName = fileName =>
  [...fileName.replace(/\.\w+$/, '').trim()].slice(0, MAX_NAME_LENGTH).join('');

/** `usedSlotCount` includes the ringtones that are still in the upload queue. */
const AddRingtoneButton = ({ memberId, usedSlotCount, isInHeader }) => {
  const { t } = useTranslation();
  const { mediaPicker } = useAdapters();
  const { upload } = useControllers();

  const addition = useMutation({
    mutationFn: async () => {
      if (usedSlotCount >= RINGTONE_SLOT_COUNT) {
        throw new MediaError(
          'ringtone_limit',
          'Every ringtone slot is in use.',
        );
      }
      const [file] = await mediaPicker.pickAudio();
      if (file) {
        const name = deriveName(file.name) || t('media.uploads.kinds.ringtone');
        await upload.enqueueUpload({
          kind: 'ringtone',
          target: { memberId, name },
          uri: file.uri,
        });
      }
    },
    onError: showErrorToast,
  });

  const ButtonComponent = isInHeader ? HeaderButton : Button;
  return (
    <ButtonComponent
      icon="music-note-plus"
      label={t('media.ringtones.add')}
      isLoading={addition.isPending}
      onPress={() => addition.mutate()}
    />
  );
};

export default AddRingtoneButton;
