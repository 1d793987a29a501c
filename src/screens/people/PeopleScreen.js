import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useGroup } from '@api/services/groups';
import { useFirstMemberPage, useMemberList } from '@api/services/members';
import AlertBanner from '@components/alerts/AlertBanner';
import ReachabilityWarning from '@components/push/ReachabilityWarning';
import {
  IconButton,
  QueryState,
  Screen,
  ScreenList,
  SearchField,
  SectionLabel,
  SkeletonList,
} from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useOpenAlerts } from '@hooks/useOpenAlerts';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';
import { filterByName } from '@utils/names';
import EmptyMemberList from './components/EmptyMemberList';
import MemberRow from './components/MemberRow';
import MemberSheet from './components/MemberSheet';
import SetupGuide from './components/SetupGuide';
import { buildMemberListItems, describeMember } from './memberList';

const PeopleScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const currentMember = useCurrentMember();
  const groupName = useGroup().data?.name;
  const openAlerts = useOpenAlerts();
  const now = useNow();
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const listQuery = useMemberList();
  const firstPageQuery = useFirstMemberPage({ enabled: listQuery.isPending });
  // Counts, search results and the guide need every member, so they wait for the whole list.
  const isPartial =
    listQuery.isPending && firstPageQuery.isSuccess && searchText === '';
  const membersQuery = isPartial ? firstPageQuery : listQuery;

  const memberById = useMemo(
    () => new Map(membersQuery.data?.map(member => [member.id, member])),
    [membersQuery.data],
  );
  const items = useMemo(() => {
    const otherMembers = [...memberById.values()].filter(
      ({ id }) => id !== currentMember.id,
    );
    return buildMemberListItems(
      filterByName(otherMembers, searchText),
      new Set(openAlerts.map(alert => alert.patientId)),
    );
  }, [currentMember.id, memberById, openAlerts, searchText]);
  const selectedMember = memberById.get(selectedId);
  const hasGuide =
    currentMember.isAdmin && !isSearching && !isPartial && items.length > 0;

  const toggleSearch = () => {
    Keyboard.dismiss();
    setIsSearching(!isSearching);
    setSearchText('');
  };
  const openInvite = () => navigation.navigate('InviteMember');

  const renderItem = ({ item }) =>
    item.type === 'header' ? (
      <SectionLabel isInList>
        {isPartial
          ? t(`admin.members.section.${item.role}`)
          : t(`people.list.section.${item.role}`, { total: item.memberCount })}
      </SectionLabel>
    ) : (
      <MemberRow
        member={item.member}
        subtitle={describeMember(item.member, memberById, now)}
        hasAlert={item.hasAlert}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onSelect={setSelectedId}
      />
    );

  return (
    <Screen
      title={t('common.tabs.People')}
      eyebrow={groupName ?? t('common.appName')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={
              isSearching
                ? t('people.list.closeSearch')
                : t('people.list.search')
            }
            onPress={toggleSearch}
          />
          {currentMember.isAdmin && (
            <IconButton
              icon="account-plus-outline"
              label={t('people.invite.title')}
              onPress={openInvite}
            />
          )}
        </>
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t('common.memberSearch.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {!membersQuery.data && <AlertBanner />}
      <QueryState query={membersQuery}>
        {members => (
          <ScreenList
            data={items}
            getItemType={item => item.type}
            keyExtractor={item => item.key}
            renderItem={renderItem}
            onRefresh={membersQuery.refetch}
            ListHeaderComponent={
              <View style={styles.notices}>
                <AlertBanner />
                {!isSearching && <ReachabilityWarning />}
                {/* With the gap, this separates the last visible notice from the list. */}
                <View />
              </View>
            }
            ListFooterComponent={
              <>
                {isPartial && <SkeletonList rowCount={2} />}
                {hasGuide && (
                  <SetupGuide
                    groupId={currentMember.groupId}
                    members={members}
                  />
                )}
              </>
            }
            ListEmptyComponent={
              <EmptyMemberList
                isSearchResult={searchText !== ''}
                onInvite={currentMember.isAdmin ? openInvite : undefined}
              />
            }
          />
        )}
      </QueryState>
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          subtitle={describeMember(selectedMember, memberById, now)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
});

export default PeopleScreen;
