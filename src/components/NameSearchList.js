import { useTranslation } from 'react-i18next';
import { MIN_SEARCHABLE_COUNT } from '@utils/names';
import PagedList from './PagedList';
import { EmptyState, QueryState, SearchField } from './ui';

export const isLongList = (query, data) =>
  data.length >= MIN_SEARCHABLE_COUNT || query.hasNextPage;

/**
 * The states of a roster `query`, with a search field once it is long. `data` is the rows to render,
 * and `empty` is shown if there are none without a search.
 */
const NameSearchList = ({
  query,
  data = query.data ?? [],
  searchText,
  onSearch,
  skeleton,
  empty,
  ...listProps
}) => {
  const { t } = useTranslation();
  const isSearching = searchText !== '';

  const noMatch = (
    <EmptyState
      isCompact
      icon="account-search"
      title={t('common.memberSearch.emptyTitle')}
      message={t('common.memberSearch.noMatch')}
    />
  );

  return (
    <>
      {(isLongList(query, data) || isSearching) && (
        <SearchField
          placeholder={t('common.memberSearch.placeholder')}
          value={searchText}
          onChangeText={onSearch}
        />
      )}
      <QueryState
        query={query}
        skeleton={skeleton}
        isEmpty={() => data.length === 0 && !query.isPlaceholderData}
        empty={isSearching ? noMatch : empty}
      >
        {/* The key returns each search result to its top. */}
        {() => (
          <PagedList
            key={searchText}
            query={query}
            data={data}
            {...listProps}
          />
        )}
      </QueryState>
    </>
  );
};

export default NameSearchList;
