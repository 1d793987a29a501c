/** Queries of rosters: paged lists of rows that belong to members, sorted by member name. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { apiClient } from './client';
import { selectItems } from './pages';
import { queryClient, refreshQueries } from './queryClient';
import { updateCachedQueries } from './updateCachedQueries';
import { usePagedQuery } from './usePagedQuery';

export const ROSTER_PAGE_SIZE = 20;
const SEARCH_OPTIONS = { gcTime: 0, placeholderData: keepPreviousData };

export const getListsKey = resource => [resource, 'list'];
const getItemKey = (resource, id) => [resource, 'item', id];

/** `params.search` filters by member name. Search results are never saved for offline use. */
export const useRoster = ({
  queryKey,
  path,
  params = {},
  persist = false,
  ...queryOptions
}) =>
  usePagedQuery({
    queryKey: [...queryKey, params],
    path,
    params: { limit: ROSTER_PAGE_SIZE, ...params },
    meta: { isRoster: true, persist: persist && !params.search },
    ...(params.search && SEARCH_OPTIONS),
    ...queryOptions,
  });

const fetchItem = async path => {
  try {
    return (await apiClient.get(path)).data;
  } catch (error) {
    if (error.status === 404) {
      return null;
    }
    throw error;
  }
};

/** The data is null if the row was removed. A listed row shows at once, also offline. */
export const useRosterItem = (resource, id, queryOptions) =>
  useQuery({
    queryKey: getItemKey(resource, id),
    queryFn: () => fetchItem(`/${resource}/${id}`),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: getListsKey(resource) })
        .flatMap(([, data]) => (data ? selectItems(data) : []))
        .find(item => item.id === id),
    ...queryOptions,
  });

/** Replaces the cached copies of `item`. Pages that load later bring their own. */
export const updateRosterItem = (resource, item) => {
  const updatePage = page => ({
    ...page,
    items: page.items.map(cached => (cached.id === item.id ? item : cached)),
  });
  return Promise.all([
    updateCachedQueries(getItemKey(resource, item.id), () => item),
    updateCachedQueries(getListsKey(resource), data => ({
      ...data,
      pages: data.pages.map(updatePage),
    })),
  ]);
};

/** A new or renamed member can belong on a page that has already loaded. */
export const refreshRosters = () =>
  refreshQueries({ predicate: query => query.meta?.isRoster === true });
