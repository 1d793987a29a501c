import { useTranslation } from 'react-i18next';
import { useStaffReachability } from '@api/services/push';
import WakeSettingList from '@components/push/WakeSettingList';
import {
  ListGroup,
  QueryState,
  Screen,
  SectionLabel,
  SkeletonList,
} from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useWakeSettings } from '@hooks/useWakeSettings';
import { useCurrentMember } from '@store/sessionStore';
import IphoneAdvice from './components/IphoneAdvice';
import StaffReachabilityRow from './components/StaffReachabilityRow';
import TestAlertCard from './components/TestAlertCard';
import WakeStatusCard from './components/WakeStatusCard';

const ReachabilityScreen = () => {
  const { t } = useTranslation();
  const isIphone = useAdapters().deviceInfo.platform === 'ios';
  const isAdmin = Boolean(useCurrentMember()?.isAdmin);
  const { wakeStatus } = useWakeSettings();
  const staffQuery = useStaffReachability({ enabled: isAdmin });

  return (
    <Screen
      title={t('push.reachability.title')}
      onRefresh={isAdmin ? staffQuery.refetch : undefined}
    >
      {isIphone ? (
        <IphoneAdvice />
      ) : (
        wakeStatus && <WakeStatusCard status={wakeStatus} />
      )}

      <SectionLabel>{t('push.reachability.thisPhone')}</SectionLabel>
      <WakeSettingList />

      {!isIphone && (
        <>
          <SectionLabel>{t('push.test.title')}</SectionLabel>
          <TestAlertCard />
        </>
      )}

      {isAdmin && (
        <>
          <SectionLabel>{t('push.staff.title')}</SectionLabel>
          <QueryState
            query={staffQuery}
            skeleton={<SkeletonList rowCount={3} />}
            isCompact
          >
            {staff => (
              <ListGroup>
                {staff.map(({ member, status }) => (
                  <StaffReachabilityRow
                    key={member.id}
                    member={member}
                    status={status}
                  />
                ))}
              </ListGroup>
            )}
          </QueryState>
        </>
      )}
    </Screen>
  );
};

export default ReachabilityScreen;
