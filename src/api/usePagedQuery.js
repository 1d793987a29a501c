import { useInfiniteQuery } from '@tanstack/react-query';
import { apiClient } from './client';

const selectItems = ({ pages }) => pages.flatMap(page => page.items);

/**
 * Queries a route that returns `{items, nextCursor}`. The query's data is the items loaded so
 * far, and `loadMore` suits a list's `onEndReached`.
 */
export const usePagedQuery = ({ path, params, ...queryOptions }) => {
  const query = useInfiniteQuery({
    queryFn: async ({ pageParam: cursor }) =>
      (await apiClient.get(path, { params: { ...params, cursor } })).data,
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
    ...queryOptions,
  });
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };
  return { ...query, loadMore };
};
