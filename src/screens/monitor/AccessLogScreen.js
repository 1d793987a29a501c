import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccessLog } from '@api/services/cameras';
import DayGroupedList from '@components/DayGroupedList';
import {
  EmptyState,
  ListRow,
  QueryState,
  Screen,
  StatusChip,
  Typography,
} from '@components/ui';
import { spacing } from '@theme';
import { formatDuration, formatTime } from '@utils/time';

const ACTION_TILES = {
  enabled: { icon: 'cctv', tone: 'success' },
  disabled: { icon: 'cctv-off', tone: 'neutral' },
  watched: { icon: 'eye', tone: 'primary' },
  recorded: { icon: 'record-circle', tone: 'danger' },
  openedRecording: { icon: 'play-circle', tone: 'held' },
  deletedRecording: { icon: 'trash-can-outline', tone: 'warning' },
};

/** "9:40 AM", followed by an ended stream's length and any end reason other than a plain stop. */
function formatEntryTime({ createdAt, stream }, t) {
  const parts = [formatTime(createdAt)];
  if (stream?.endedAt) {
    parts.push(
      formatDuration(
        (Date.parse(stream.endedAt) - Date.parse(stream.startedAt)) / 1000,
      ),
    );
    if (stream.endReason !== 'stopped') {
      parts.push(t(`monitor.endReasons.${stream.endReason}.title`));
    }
  }
  return parts.join(' · ');
}

const AccessLogScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useAccessLog();

  const renderRow = entry => (
    <ListRow
      {...ACTION_TILES[entry.action]}
      accessible
      focusable
      title={t(`monitor.log.actions.${entry.action}`, {
        name: entry.memberName,
      })}
      subtitle={`${entry.deviceMemberName} · ${entry.deviceName}`}
    >
      <Typography variant="caption" color="textMuted" style={styles.detail}>
        {formatEntryTime(entry, t)}
      </Typography>
      {entry.stream?.endedAt === null && (
        <StatusChip
          icon="access-point"
          tone="success"
          label={t('monitor.log.inProgress')}
          style={styles.detail}
        />
      )}
    </ListRow>
  );

  return (
    <Screen title={t('monitor.log.title')} isScrollable={false}>
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="eye-off-outline"
            title={t('monitor.log.emptyTitle')}
            message={t('monitor.log.emptyMessage')}
            actionLabel={t('monitor.log.chooseDevices')}
            onAction={() => navigation.goBack()}
          />
        }
      >
        {() => (
          <DayGroupedList
            query={query}
            getTime={entry => entry.createdAt}
            renderRow={renderRow}
          />
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  detail: { marginTop: spacing.xs },
});

export default AccessLogScreen;
