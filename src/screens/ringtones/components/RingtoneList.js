import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteRingtone, useSelectRingtone } from '@api/services/ringtones';
import { EmptyState, ListGroup, SectionLabel } from '@components/ui';
import { RINGTONE_SLOT_COUNT } from '@config/media';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast } from '@store/toastStore';
import { formatDuration } from '@utils/time';
import RingtonePreview from './RingtonePreview';
import RingtoneRow from './RingtoneRow';

const RingtoneList = ({ memberId, ringtones }) => {
  const { t } = useTranslation();
  const selectRingtone = useSelectRingtone(memberId);
  const deleteRingtone = useDeleteRingtone();
  const [previewed, setPreviewed] = useState(null);
  const selectedId = selectRingtone.isPending
    ? selectRingtone.variables
    : (ringtones.find(({ isSelected }) => isSelected)?.id ?? null);

  const getRowProps = ringtone => {
    const isPlaying = previewed?.id === ringtone.id;
    return {
      name: ringtone.name,
      isSelected: ringtone.id === selectedId,
      isPlaying,
      onSelect: () =>
        selectRingtone.mutateAsync(ringtone.id).catch(showErrorToast),
      onTogglePreview: () => setPreviewed(isPlaying ? null : ringtone),
    };
  };

  const confirmRemoval = async ({ id, name }) => {
    setPreviewed(null);
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('media.ringtones.removeTitle', { name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteRingtone.mutateAsync(id).catch(showErrorToast);
    }
  };

  const renderRingtone = ringtone => (
    <RingtoneRow
      key={ringtone.id}
      subtitle={formatDuration(ringtone.durationSeconds)}
      onRemove={() => confirmRemoval(ringtone)}
      {...getRowProps(ringtone)}
    />
  );

  return (
    <>
      <ListGroup>
        <RingtoneRow
          subtitle={t('media.ringtones.builtIn')}
          {...getRowProps({ id: null, name: t('media.ringtones.default') })}
        />
      </ListGroup>
      <SectionLabel>
        {t('media.ringtones.custom', {
          usedCount: ringtones.length,
          slotCount: RINGTONE_SLOT_COUNT,
        })}
      </SectionLabel>
      {ringtones.length > 0 ? (
        <ListGroup>{ringtones.map(renderRingtone)}</ListGroup>
      ) : (
        <EmptyState
          isCompact
          icon="music-note"
          title={t('media.ringtones.emptyTitle')}
          message={t('media.ringtones.emptyMessage')}
        />
      )}
      {previewed && (
        <RingtonePreview
          key={previewed.id}
          url={previewed.fileUrl}
          onEnd={() => setPreviewed(null)}
        />
      )}
    </>
  );
};

export default RingtoneList;
