import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStaffReachability } from '@api/services/push';
import PagedList from '@components/PagedList';
import WakeSettingList from '@components/push/WakeSettingList';
import {
  GroupedRow,
  QueryState,
  Screen,
  SectionLabel,
  SkeletonList,
} from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useWakeSettings } from '@hooks/useWakeSettings';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';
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

  const staff = (isAdmin && staffQuery.data) || [];

  const header = (
    <View style={styles.header}>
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
        <View>
          <SectionLabel isInList>{t('push.staff.title')}</SectionLabel>
          <QueryState
            query={staffQuery}
            skeleton={<SkeletonList rowCount={3} />}
            isCompact
          >
            {() => null}
          </QueryState>
        </View>
      )}
    </View>
  );

  const renderItem = ({ item: { member, status }, index }) => (
    <GroupedRow isFirst={index === 0} isLast={index === staff.length - 1}>
      <StaffReachabilityRow member={member} status={status} />
    </GroupedRow>
  );

  return (
    <Screen title={t('push.reachability.title')} isScrollable={false}>
      <PagedList
        query={staffQuery}
        data={staff}
        keyExtractor={({ member }) => member.id}
        renderItem={renderItem}
        onRefresh={isAdmin ? staffQuery.refetch : undefined}
        ListHeaderComponent={header}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});

export default ReachabilityScreen;
