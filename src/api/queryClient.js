import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { useConnectionStore } from '@store/connectionStore';
import { isConnectionError } from './ApiError';

const OFFLINE_COPY_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
// Increase this when the shape of a saved query changes, to discard the older copy.
const OFFLINE_COPY_VERSION = '2';
export const FAILED_QUERY_RETRY_INTERVAL_MS = 30_000;

/** A socket that stays connected triggers no refetch, and a patient's screen has no Retry button. */
const getRetryInterval = query =>
  isConnectionError(query.state.error) &&
  useConnectionStore.getState().isConnected
    ? FAILED_QUERY_RETRY_INTERVAL_MS
    : false;

export const queryClient = new QueryClient({
  defaultOptions: {
    // `always` makes an offline request fail visibly instead of pausing.
    queries: {
      networkMode: 'always',
      retry: false,
      refetchInterval: getRetryInterval,
      gcTime: OFFLINE_COPY_LIFETIME_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Restores, and from then on saves, each query whose `meta.persist` is true. */
export const restoreQueryCache = storage => {
  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    buster: OFFLINE_COPY_VERSION,
    maxAge: OFFLINE_COPY_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.persist === true && query.state.data !== undefined,
    },
  });
  return restoration;
};

/**
 * Refetches the queries that match `filters` after a change on the server. Invalidation does not
 * restart a first fetch, whose response may predate the change, so those are fetched twice.
 */
export const refreshQueries = async filters => {
  const firstFetches = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(query => query.state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({
    predicate: query => firstFetches.includes(query),
  });
};
