import { useTranslation } from 'react-i18next';
import { useMember } from '@api/services/members';
import { useRingtoneList } from '@api/services/ringtones';
import UploadList from '@components/media/UploadList';
import { QueryState, Screen, Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useCurrentMember } from '@store/sessionStore';
import { useQueuedUploads } from '@store/uploadStore';
import AddRingtoneButton from './components/AddRingtoneButton';
import RingtoneList from './components/RingtoneList';

const RingtonesScreen = ({ route }) => {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const currentMember = useCurrentMember();
  const { data: otherMember } = useMember(route.params?.memberId);
  const memberId = route.params?.memberId ?? currentMember.id;
  const ringtonesQuery = useRingtoneList(memberId);
  const uploads = useQueuedUploads(
    ({ kind, target }) => kind === 'ringtone' && target.memberId === memberId,
  );
  const pendingCount = uploads.filter(({ errorCode }) => !errorCode).length;
  const addButton = ringtonesQuery.data && (
    <AddRingtoneButton
      memberId={memberId}
      usedSlotCount={ringtonesQuery.data.length + pendingCount}
      isInHeader={isLandscape}
    />
  );

  return (
    <Screen
      title={t('media.ringtones.title')}
      eyebrow={otherMember?.displayName}
      onRefresh={ringtonesQuery.refetch}
      actions={isLandscape && addButton}
      footer={!isLandscape && addButton}
    >
      <UploadList uploads={uploads} />
      <QueryState query={ringtonesQuery}>
        {ringtones => (
          <>
            <RingtoneList memberId={memberId} ringtones={ringtones} />
            <Typography variant="small" color="textMuted">
              {t('media.ringtones.hint')}
            </Typography>
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default RingtonesScreen;
