import { apiClient, configureApiClient } from '@api/client';
import { queryClient } from '@api/queryClient';
import { applyPresenceChanges } from '@api/services/members';
import { setSession } from '@store/sessionStore';
import { buildPatient, buildSession, buildStaff } from '../support/factories';
import { refuseWith, stubApi } from '../support/stubApi';

test('a late 401 for an earlier session leaves the new session alone', async () => {
  const onUnauthorized = jest.fn();
  configureApiClient({ serverUrl: '', onUnauthorized });
  setSession(buildSession(buildStaff(), { sessionId: 'earlier' }));
  stubApi({
    'GET /members': () => {
      setSession(buildSession(buildStaff(), { sessionId: 'later' }));
      return refuseWith(401, 'unauthorized');
    },
  });

  await expect(apiClient.get('/members')).rejects.toMatchObject({
    status: 401,
  });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a presence change survives an older member list that arrives after it', async () => {
  const patient = buildPatient({ presence: 'offline' });
  let sendResponse;
  queryClient.prefetchQuery({
    queryKey: ['members'],
    queryFn: () => new Promise(resolve => (sendResponse = resolve)),
  });

  const update = applyPresenceChanges([{ id: patient.id, presence: 'online' }]);
  sendResponse([patient]);
  await update;

  expect(queryClient.getQueryData(['members'])).toEqual([
    { ...patient, presence: 'online' },
  ]);
});
