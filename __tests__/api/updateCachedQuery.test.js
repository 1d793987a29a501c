import { queryClient } from '@api/queryClient';
import { updateCachedQuery } from '@api/updateCachedQuery';

const query = { queryKey: ['values'], queryFn: async () => ['fetched'] };
const appendValue = values => [...values, 'live'];

test('a change survives the response of a request in flight', async () => {
  const request = queryClient.prefetchQuery(query);

  await Promise.all([updateCachedQuery(query, appendValue), request]);

  expect(queryClient.getQueryData(query.queryKey)).toEqual(['fetched', 'live']);
});

test('a change does not create a partial list', async () => {
  await updateCachedQuery(query, appendValue);

  expect(queryClient.getQueryData(query.queryKey)).toBeUndefined();
});
