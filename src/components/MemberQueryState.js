import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useMember } from '@api/services/members';
import { EmptyState, QueryState } from './ui';

/** Renders `children(member)` while `memberId` is in the group. */
const MemberQueryState = ({ memberId, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <QueryState
      query={useMember(memberId)}
      isEmpty={member => member === null}
      empty={
        <EmptyState
          icon="account-off"
          tone="neutral"
          title={t('admin.member.absentTitle')}
          message={t('admin.member.absentMessage')}
          actionLabel={t('people.sheet.history')}
          onAction={() => navigation.navigate('History', { memberId })}
        />
      }
    >
      {children}
    </QueryState>
  );
};

export default MemberQueryState;
