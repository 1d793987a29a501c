import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByName, MIN_SEARCHABLE_COUNT } from '@utils/names';
import { EmptyState, ScreenList, SearchField } from './ui';

/** A ScreenList that, once it is long, can be filtered by each item's `getName(item)`. */
const NameSearchList = ({ data, getName, ...listProps }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      {(data.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField
          placeholder={t('common.memberSearch.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ScreenList
        data={filterByName(data, searchText, getName)}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="account-search"
            title={t('common.memberSearch.emptyTitle')}
            message={t('common.memberSearch.noMatch')}
          />
        }
        {...listProps}
      />
    </>
  );
};

export default NameSearchList;
