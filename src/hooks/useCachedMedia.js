import { useQuery } from '@tanstack/react-query';
import { isConnectionError } from '@api/client';
import { cacheMediaFile, getMediaKey } from '@api/downloads';
import { useAdapters } from './useAdapters';

const RETRY_INTERVAL_MS = 15_000;

/** Returns a query whose data is the URI of a local copy of `url`. It is idle if `url` is null. */
export const useCachedMedia = (url, extension) => {
  const { fileSystem } = useAdapters();
  return useQuery({
    queryKey: ['mediaFiles', url && getMediaKey(url)],
    queryFn: () => cacheMediaFile(fileSystem, url, extension),
    enabled: Boolean(url),
    // A patient's screen has no retry button.
    refetchInterval: ({ state }) =>
      isConnectionError(state.error) && RETRY_INTERVAL_MS,
  });
};
