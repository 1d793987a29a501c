import { queryClient } from './queryClient';

const updateCachedQuery = async (query, applyChange) => {
  const updateData = () => {
    if (query.state.data) {
      // `setQueryData` would mark the whole query as fresh, and so cancel a refetch that is due.
      query.setState({ data: applyChange(query.state.data) });
    }
  };
  updateData();
  if (query.state.fetchStatus === 'fetching') {
    await Promise.allSettled([query.promise]);
    updateData();
  }
};

/**
 * Applies a live change to each query under `queryKey`, and again after a request in flight, whose
 * older response would undo it. `applyChange` must therefore be idempotent.
 */
export const updateCachedQueries = (queryKey, applyChange) =>
  Promise.all(
    queryClient
      .getQueryCache()
      .findAll({ queryKey })
      .map(query => updateCachedQuery(query, applyChange)),
  );
