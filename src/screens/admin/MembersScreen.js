import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshQueries } from '@api/queryClient';
import { useMemberList } from '@api/services/members';
import {
  Avatar,
  EmptyState,
  GroupedRow,
  HeaderButton,
  ListRow,
  QueryState,
  Screen,
  ScreenList,
  SearchField,
  SectionLabel,
} from '@components/ui';
import { useCurrentMember } from '@store/sessionStore';
import { createNameComparator, filterByName } from '@utils/names';
import { formatRole } from '@utils/roles';
import PendingInvites from './components/PendingInvites';

const MIN_SEARCHABLE_COUNT = 8;

const sortByRoleAndName = members => {
  const compareNames = createNameComparator();
  return [...members].sort(
    (a, b) => a.role.localeCompare(b.role) || compareNames(a, b),
  );
};

const MembersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const viewerId = useCurrentMember().id;
  const query = useMemberList();
  const [searchText, setSearchText] = useState('');
  const members = query.data ?? [];
  const matches = sortByRoleAndName(filterByName(members, searchText));

  const renderItem = ({ item: member, index }) => {
    const role = formatRole(member);
    const isFirst = member.role !== matches[index - 1]?.role;
    return (
      <>
        {isFirst && (
          <SectionLabel isInList>
            {t(`admin.members.section.${member.role}`)}
          </SectionLabel>
        )}
        <GroupedRow
          isFirst={isFirst}
          isLast={member.role !== matches[index + 1]?.role}
        >
          <ListRow
            leading={<Avatar member={member} />}
            name={member.displayName}
            subtitle={
              member.id === viewerId
                ? `${role} · ${t('admin.members.you')}`
                : role
            }
            onPress={() =>
              navigation.navigate('MemberAdmin', { memberId: member.id })
            }
            testID="admin-member-row"
          />
        </GroupedRow>
      </>
    );
  };

  return (
    <Screen
      title={t('admin.members.title')}
      isScrollable={false}
      actions={
        <HeaderButton
          icon="account-plus"
          label={t('admin.members.invite')}
          onPress={() => navigation.navigate('InviteMember')}
        />
      }
    >
      {(members.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField
          placeholder={t('common.memberSearch.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <QueryState
        query={query}
        isEmpty={() => matches.length === 0}
        empty={
          <EmptyState
            icon="account-search"
            title={t('common.memberSearch.emptyTitle')}
            message={t('common.memberSearch.noMatch')}
          />
        }
      >
        {() => (
          <ScreenList
            data={matches}
            keyExtractor={member => member.id}
            renderItem={renderItem}
            onRefresh={() => refreshQueries()}
            ListHeaderComponent={searchText ? null : PendingInvites}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default MembersScreen;
