import { QueryObserver } from '@tanstack/react-query';
import { queryClient, refreshQueries } from '@api/queryClient';
import { updateCachedMembers } from '@api/services/members';
import { buildPatient } from '../support/factories';

test('a presence change survives an older member list that arrives after it', async () => {
  const patient = buildPatient({ presence: 'offline' });
  let sendResponse;
  queryClient.prefetchQuery({
    queryKey: ['members'],
    queryFn: () => new Promise(resolve => (sendResponse = resolve)),
  });

  const update = updateCachedMembers([{ id: patient.id, presence: 'online' }]);
  sendResponse([patient]);
  await update;

  expect(queryClient.getQueryData(['members'])).toEqual([
    { ...patient, presence: 'online' },
  ]);
});

test('a change announced during a first fetch is not lost', async () => {
  const queryKey = ['albums'];
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('before')
    .mockResolvedValue('after');
  const unsubscribe = new QueryObserver(queryClient, {
    queryKey,
    queryFn,
  }).subscribe(() => {});

  await refreshQueries({ queryKey });
  unsubscribe();

  expect(queryClient.getQueryData(queryKey)).toBe('after');
});
