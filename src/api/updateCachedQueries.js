import { queryClient } from './queryClient';

const updateCachedQuery = async (query, applyChange) => {
  const updateData = () =>
    queryClient.setQueryData(query.queryKey, data => data && applyChange(data));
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
