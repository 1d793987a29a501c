import { apiClient } from '@api/client';
import { getRuntime, prepareRuntime } from '@controllers/runtime';
import { useButtonStore } from '@store/buttonStore';
import { setSession } from '@store/sessionStore';
import { buildPatient, buildSession } from '../support/factories';
import { createFakeAdapters } from '../support/fakes';
import { refuseWith, stubApi } from '../support/stubApi';

jest.mock('@api/socket', () => ({
  ...require('../support/stubSocket'),
  connectSocket: jest.fn(),
  disconnectSocket: jest.fn(),
}));

jest.useFakeTimers();

const sendRefusedRequest = () =>
  expect(apiClient.get('/auth/me')).rejects.toMatchObject({ status: 401 });

test('a session first refused in a background task leaves nothing for the next member', async () => {
  const dependencies = {
    adapters: createFakeAdapters(),
    config: { serverUrl: 'http://127.0.0.1' },
  };
  stubApi({ 'GET /auth/me': refuseWith(401, 'unauthorized') });
  await prepareRuntime(dependencies);
  setSession(buildSession(buildPatient()));
  useButtonStore.setState({ pairedButton: { deviceId: 'shutter' } });
  await sendRefusedRequest();

  await getRuntime(dependencies).ready;
  await sendRefusedRequest();

  expect(useButtonStore.getState().pairedButton).toBeNull();
});
