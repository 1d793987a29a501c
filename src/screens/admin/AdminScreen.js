import { useTranslation } from 'react-i18next';
import { refreshQueries } from '@api/queryClient';
import { useDeviceSummary } from '@api/services/devices';
import { useGroup } from '@api/services/groups';
import { useMemberList } from '@api/services/members';
import { useNurseRouteSummary } from '@api/services/nurseRoutes';
import {
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  SectionLabel,
  SkeletonList,
  StatusChip,
} from '@components/ui';
import GroupSettings from './components/GroupSettings';

const AdminScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const groupQuery = useGroup();
  const memberCount = useMemberList().data?.length;
  const deviceCount = useDeviceSummary().data?.deviceCount;
  const emptyRouteCount = useNurseRouteSummary().data?.needsReviewCount;

  const getLinkProps = routeName => ({
    subtitle: t(`admin.hints.${routeName}`),
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <Screen
      title={t('settings.rows.admin')}
      onRefresh={() => refreshQueries()}
      testID="admin"
    >
      <SectionLabel>{t('admin.sections.people')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="account-group"
          title={t('admin.members.title')}
          value={memberCount}
          {...getLinkProps('Members')}
        />
        <ListRow
          icon="bell-badge"
          tone="success"
          title={t('admin.reachability')}
          {...getLinkProps('Reachability')}
        />
      </ListGroup>

      <SectionLabel>{t('admin.sections.rules')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="call-split"
          tone="danger"
          title={t('alerts.routing.title')}
          {...getLinkProps('Routing')}
        >
          {emptyRouteCount > 0 && (
            <StatusChip
              icon="alert"
              tone="warning"
              label={t('admin.emptyRoutes', { count: emptyRouteCount })}
            />
          )}
        </ListRow>
        <ListRow
          icon="phone-check"
          title={t('calls.autoAnswer.title')}
          {...getLinkProps('AutoAnswerRules')}
        />
        <ListRow
          icon="cctv"
          tone="success"
          title={t('monitor.admin.title')}
          {...getLinkProps('MonitoringAdmin')}
        />
      </ListGroup>

      <SectionLabel>{t('admin.sections.equipment')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="gesture-tap-button"
          tone="warning"
          title={t('devices.list.title')}
          value={deviceCount}
          {...getLinkProps('Devices')}
        />
        <ListRow
          icon="key-variant"
          tone="held"
          title={t('devices.keys.title')}
          {...getLinkProps('GatewayKeys')}
        />
      </ListGroup>

      <SectionLabel>{t('admin.sections.group')}</SectionLabel>
      <QueryState
        query={groupQuery}
        skeleton={<SkeletonList rowCount={4} />}
        isCompact
      >
        {group => <GroupSettings group={group} />}
      </QueryState>
    </Screen>
  );
};

export default AdminScreen;
