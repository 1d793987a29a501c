import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberList } from '@api/services/members';
import {
  createNameComparator,
  filterByName,
  MIN_SEARCHABLE_COUNT,
} from '@utils/names';
import MemberStatusChip from './MemberStatusChip';
import {
  Avatar,
  BottomSheet,
  CheckRow,
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  SearchField,
} from './ui';

// The rows are not virtualized; the search field reaches the remaining members.
const MAX_ROW_COUNT = 60;

const MemberOptions = ({ members, selectedIds, isMultiple, onSelect }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = filterByName(members, searchText).slice(0, MAX_ROW_COUNT);
  const hasMixedRoles = members.some(({ role }) => role !== members[0].role);

  const renderRow = member => {
    const rowProps = {
      name: member.displayName,
      subtitle: hasMixedRoles ? t(`people.role.${member.role}`) : undefined,
      leading: <Avatar member={member} size={40} />,
      onPress: () => onSelect(member),
    };
    return selectedIds ? (
      <CheckRow
        key={member.id}
        role={isMultiple ? 'checkbox' : 'radio'}
        isChecked={selectedIds.includes(member.id)}
        {...rowProps}
      />
    ) : (
      <ListRow
        key={member.id}
        statusChip={<MemberStatusChip member={member} />}
        {...rowProps}
      />
    );
  };

  return (
    <>
      {members.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          placeholder={t('common.memberSearch.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length > 0 ? (
        <ListGroup>{matches.map(renderRow)}</ListGroup>
      ) : (
        <EmptyState
          isCompact
          icon="account-search"
          title={t('common.memberSearch.emptyTitle')}
          message={
            searchText
              ? t('common.memberSearch.noMatch')
              : t('common.memberSearch.noCandidates')
          }
        />
      )}
    </>
  );
};

/** Lists the members that pass `filter`, with their status, or with check marks if `selectedIds` is given. */
const MemberPickerSheet = ({
  filter = () => true,
  selectedIds,
  isMultiple = false,
  onSelect,
  children,
  ...sheetProps
}) => {
  const membersQuery = useMemberList();
  return (
    <BottomSheet {...sheetProps}>
      {children}
      <QueryState query={membersQuery} isCompact>
        {members => (
          <MemberOptions
            members={members.filter(filter).sort(createNameComparator())}
            selectedIds={selectedIds}
            isMultiple={isMultiple}
            onSelect={onSelect}
          />
        )}
      </QueryState>
    </BottomSheet>
  );
};

export default MemberPickerSheet;
