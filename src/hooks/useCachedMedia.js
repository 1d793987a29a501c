import { useQuery } from '@tanstack/react-query';
import { cacheMediaFile, getMediaKey } from '@api/downloads';
import { useAdapters } from './useAdapters';

/** Returns a query whose data is the URI of a local copy of `url`. It is idle if `url` is null. */
export const useCachedMedia = (url, extension) => {
  const { fileSystem } = useAdapters();
  return useQuery({
    queryKey: ['mediaFiles', url && getMediaKey(url)],
    queryFn: () => cacheMediaFile(fileSystem, url, extension),
    enabled: Boolean(url),
  });
};
