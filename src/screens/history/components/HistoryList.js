import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHistoryList } from '@api/services/history';
import DayGroupedList from '@components/DayGroupedList';
import CallRow from '@components/history/CallRow';
import TimeZoneHint from '@components/history/TimeZoneHint';
import { EmptyState, Notice, QueryState } from '@components/ui';
import { useIsOffline } from '@store/connectionStore';
import { spacing } from '@theme';
import { getGroupTime } from '@utils/callHistory';
import { navigateTo } from '@utils/navigation';
import NurseCallRow from './NurseCallRow';

const LISTS = {
  calls: {
    emptyIcon: 'phone-log',
    tabName: 'People',
    getTime: call => getGroupTime(call, call.startedAt),
    renderRow: call => <CallRow call={call} />,
  },
  nurseCalls: {
    emptyIcon: 'bell-check',
    tabName: 'Alerts',
    getTime: nurseCall => getGroupTime(nurseCall, nurseCall.receivedAt),
    renderRow: nurseCall => <NurseCallRow nurseCall={nurseCall} />,
  },
};

/** `onClearFilter` is undefined when `filter` already matches every record. */
const HistoryList = ({ resource, filter, onClearFilter }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useHistoryList(resource, filter);
  const { emptyIcon, tabName, getTime, renderRow } = LISTS[resource];

  const emptyProps = onClearFilter
    ? {
        message: t('history.list.noMatch'),
        actionLabel: t('history.list.showAll'),
        onAction: onClearFilter,
      }
    : {
        message: t(`history.list.${resource}.emptyMessage`),
        actionLabel: t(`history.list.${resource}.emptyAction`),
        onAction: () => navigateTo(tabName),
      };

  return (
    <QueryState
      query={query}
      empty={
        <EmptyState
          icon={emptyIcon}
          title={t(`history.list.${resource}.emptyTitle`)}
          {...emptyProps}
        />
      }
    >
      {([newestRecord]) => (
        <DayGroupedList
          query={query}
          getTime={getTime}
          renderRow={renderRow}
          ListHeaderComponent={
            <>
              {(isOffline || query.isRefetchError) && (
                <Notice
                  tone="neutral"
                  icon="cloud-off-outline"
                  message={t('history.list.cached')}
                  style={styles.hint}
                />
              )}
              <TimeZoneHint
                groupTime={getTime(newestRecord)}
                style={styles.hint}
              />
            </>
          }
          testID="history-list"
        />
      )}
    </QueryState>
  );
};

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.md },
});

export default HistoryList;
