import { queryClient } from './queryClient';

/** Applies a live change to cached data, after any request in flight, whose older response would undo it. */
export const updateCachedQuery = async (query, applyChange) => {
  if (queryClient.isFetching({ queryKey: query.queryKey, exact: true }) > 0) {
    await queryClient.prefetchQuery({ ...query, staleTime: 0 });
  }
  queryClient.setQueryData(query.queryKey, data => data && applyChange(data));
};
