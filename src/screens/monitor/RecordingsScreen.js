import { useTranslation } from 'react-i18next';
import { useMember } from '@api/services/members';
import { useRecordingList, useRetentionPolicy } from '@api/services/recordings';
import DayGroupedList from '@components/DayGroupedList';
import { EmptyState, QueryState, Screen, Typography } from '@components/ui';
import RecordingRow from './components/RecordingRow';

const RetentionNote = () => {
  const { t } = useTranslation();
  const { data: policy } = useRetentionPolicy();
  return policy ? (
    <Typography variant="small" color="textMuted" align="center">
      {policy.retentionDays
        ? t('monitor.recordings.keptForDays', { days: policy.retentionDays })
        : t('monitor.recordings.keptIndefinitely')}
    </Typography>
  ) : null;
};

const RecordingsScreen = ({ navigation, route }) => {
  const memberId = route.params?.memberId;
  const { t } = useTranslation();
  const { data: member } = useMember(memberId);
  const query = useRecordingList(memberId);

  return (
    <Screen
      title={t('monitor.recordings.title')}
      eyebrow={member?.displayName}
      isScrollable={false}
    >
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="filmstrip"
            title={t('monitor.recordings.emptyTitle')}
            message={t('monitor.recordings.emptyMessage')}
            actionLabel={t('monitor.recordings.openCameras')}
            actionIcon="cctv"
            onAction={() => navigation.popTo('Monitor', { memberId })}
          />
        }
      >
        {() => (
          <DayGroupedList
            query={query}
            getTime={recording => recording.startedAt}
            renderRow={recording => (
              <RecordingRow recording={recording} showsMember={!memberId} />
            )}
            footer={<RetentionNote />}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default RecordingsScreen;
