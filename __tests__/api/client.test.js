import { apiClient, configureApiClient } from '@api/client';
import { setSession } from '@store/sessionStore';
import { buildSession, buildStaff } from '../support/factories';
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
