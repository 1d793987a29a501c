import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchPage, selectItems } from './pages';

// `isFetching` is as of the last render, so a refetch may have started since.
const NEXT_PAGE_OPTIONS = { cancelRefetch: false };

/** Queries a paged route. Its data is the items loaded so far, and `loadMore` suits `onEndReached`. */
export const usePagedQuery = ({ path, params, ...queryOptions }) => {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam: cursor }) => fetchPage(path, { ...params, cursor }),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
    ...queryOptions,
  });
  const { data, fetchNextPage, hasNextPage, isError, isFetching } = query;
  const canFetchNextPage = hasNextPage && !isFetching;

  // A list reports its end only once, so the next page stays due through a refetch in progress.
  const [itemsAtEnd, setItemsAtEnd] = useState(null);
  const isNextPageDue = itemsAtEnd === data && canFetchNextPage && !isError;
  useEffect(() => {
    if (isNextPageDue) {
      fetchNextPage(NEXT_PAGE_OPTIONS);
    }
  }, [fetchNextPage, isNextPageDue]);

  const loadMore = () => {
    setItemsAtEnd(data);
    if (canFetchNextPage) {
      fetchNextPage(NEXT_PAGE_OPTIONS);
    }
  };
  return { ...query, loadMore };
};
