import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteRingtone, useSelectRingtone } from '@api/services/ringtones';
import { Icon, ListGroup, SectionLabel, Typography } from '@components/ui';
import { RINGTONE_SLOT_COUNT } from '@config/media';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast } from '@store/toastStore';
import { spacing } from '@theme';
import { formatDuration } from '@utils/time';
import RingtonePreview from './RingtonePreview';
import RingtoneRow from './RingtoneRow';

const SLOTS = Array.from(
  { length: RINGTONE_SLOT_COUNT },
  (_, index) => index + 1,
);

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

  const renderSlot = slot => {
    const ringtone = ringtones.find(candidate => candidate.slot === slot);
    return ringtone ? (
      <RingtoneRow
        key={slot}
        subtitle={t('media.ringtones.slot', {
          slot,
          duration: formatDuration(ringtone.durationSeconds),
        })}
        onRemove={() => confirmRemoval(ringtone)}
        {...getRowProps(ringtone)}
      />
    ) : (
      <View key={slot} style={styles.emptySlot}>
        <Icon name="music-note-outline" color="inputBorder" />
        <Typography color="textMuted">
          {t('media.ringtones.emptySlot', { slot })}
        </Typography>
      </View>
    );
  };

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
      <ListGroup>{SLOTS.map(renderSlot)}</ListGroup>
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

const styles = StyleSheet.create({
  emptySlot: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
});

export default RingtoneList;
