import { queryClient } from '@api/queryClient';
import { updateCachedQueries } from '@api/updateCachedQueries';

const queryKey = ['values', 'first'];
const markAsLive = data => ({ ...data, isLive: true });

test('a change survives the response of a request in flight', async () => {
  queryClient.prefetchQuery({ queryKey, queryFn: async () => ({ count: 1 }) });

  await updateCachedQueries(['values'], markAsLive);

  expect(queryClient.getQueryData(queryKey)).toEqual({
    count: 1,
    isLive: true,
  });
});

test('a change does not create data for a failed query', async () => {
  queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new Error('The request failed.')),
  });

  await updateCachedQueries(['values'], markAsLive);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('a change does not cancel an invalidation', async () => {
  queryClient.setQueryData(queryKey, { count: 1 });
  await queryClient.invalidateQueries({ queryKey });

  await updateCachedQueries(['values'], markAsLive);

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

test('a change does not restart the stale time', async () => {
  queryClient.setQueryData(queryKey, { count: 1 }, { updatedAt: 1 });

  await updateCachedQueries(['values'], markAsLive);

  expect(queryClient.getQueryState(queryKey).dataUpdatedAt).toBe(1);
});
