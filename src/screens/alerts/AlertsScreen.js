import { useTranslation } from 'react-i18next';
import { queryClient } from '@api/queryClient';
import { useGroup } from '@api/services/groups';
import NoticeList from '@components/devices/NoticeList';
import {
  EmptyState,
  IconButton,
  ListGroup,
  Notice,
  QueryState,
  Screen,
  SectionLabel,
} from '@components/ui';
import { useActiveNoticeCount } from '@hooks/useActiveNoticeCount';
import { useIsOffline } from '@store/connectionStore';
import AlertRow from './components/AlertRow';
import OpenAlertCard from './components/OpenAlertCard';
import { useAlertList } from './useAlertList';

const AlertsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const groupName = useGroup().data?.name;
  const alertsQuery = useAlertList();
  const isOffline = useIsOffline();
  const noticeCount = useActiveNoticeCount();

  const renderAlerts = (Component, alerts) =>
    alerts.map(alert => (
      <Component
        key={alert.id}
        alert={alert}
        onPress={() =>
          navigation.navigate('AlertDetail', { nurseCallId: alert.id })
        }
      />
    ));

  const renderRows = (label, alerts = []) =>
    alerts.length > 0 && (
      <>
        <SectionLabel>{label}</SectionLabel>
        <ListGroup>{renderAlerts(AlertRow, alerts)}</ListGroup>
      </>
    );

  const renderCurrentAlerts = ({ open, acknowledged, closed }) => (
    <>
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('alerts.list.offlineTitle')}
          message={t('alerts.list.offline')}
        />
      )}
      {!isOffline && open.length + acknowledged.length + noticeCount === 0 && (
        <EmptyState
          icon="check-circle"
          tone="success"
          title={t('alerts.list.emptyTitle')}
          message={t('alerts.list.empty')}
          actionLabel={t('alerts.list.checkPhone')}
          onAction={() => navigation.navigate('Reachability')}
          isCompact={closed.length > 0}
        />
      )}
      {open.length > 0 && (
        <SectionLabel>
          {t('alerts.list.open', { total: open.length })}
        </SectionLabel>
      )}
      {renderAlerts(OpenAlertCard, open)}
      {renderRows(
        t('alerts.list.acknowledged', { total: acknowledged.length }),
        acknowledged,
      )}
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Alerts')}
      eyebrow={groupName}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      actions={
        <IconButton
          icon="history"
          label={t('alerts.list.history')}
          onPress={() =>
            navigation.navigate('History', { resource: 'nurseCalls' })
          }
        />
      }
    >
      <QueryState query={alertsQuery} isCompact>
        {renderCurrentAlerts}
      </QueryState>
      <NoticeList />
      {renderRows(t('alerts.list.recent'), alertsQuery.data?.closed)}
    </Screen>
  );
};

export default AlertsScreen;
