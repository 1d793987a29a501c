import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/ui';

const EmptyMemberList = ({ isSearchResult, onInvite }) => {
  const { t } = useTranslation();
  return isSearchResult ? (
    <EmptyState
      icon="account-search"
      title={t('common.memberSearch.emptyTitle')}
      message={t('common.memberSearch.noMatch')}
    />
  ) : (
    <EmptyState
      icon="home-heart"
      title={t('people.list.emptyTitle')}
      message={t('people.list.emptyMessage')}
      actionLabel={t('people.list.addPatient')}
      actionIcon="account-plus"
      onAction={onInvite}
    />
  );
};

export default EmptyMemberList;
