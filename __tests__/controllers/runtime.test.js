import { apiClient } from '@api/client';
import { queryClient } from '@api/queryClient';
import { getRuntime, prepareRuntime } from '@controllers/runtime';
import { useButtonStore } from '@store/buttonStore';
import {
  setPendingInviteCode,
  usePendingInviteStore,
} from '@store/pendingInviteStore';
import { clearSession, setSession } from '@store/sessionStore';
import { buildPatient, buildSession } from '../support/factories';
import { createFakeAdapters } from '../support/fakes';
import { refuseWith, stubApi } from '../support/stubApi';

jest.mock('@api/socket', () => ({
  ...require('../support/stubSocket'),
  connectSocket: jest.fn(),
  disconnectSocket: jest.fn(),
}));

jest.useFakeTimers();

const createDependencies = () => ({
  adapters: createFakeAdapters(),
  config: { serverUrl: 'http://127.0.0.1' },
});

const sendRefusedRequest = () =>
  expect(apiClient.get('/auth/me')).rejects.toMatchObject({ status: 401 });

test('a session first refused in a background task leaves nothing for the next member', async () => {
  const dependencies = createDependencies();
  stubApi({ 'GET /auth/me': refuseWith(401, 'unauthorized') });
  await prepareRuntime(dependencies);
  setSession(buildSession(buildPatient()));
  useButtonStore.setState({ pairedButton: { deviceId: 'shutter' } });
  await sendRefusedRequest();

  await getRuntime(dependencies).ready;
  await sendRefusedRequest();

  expect(useButtonStore.getState().pairedButton).toBeNull();
});

test('an unredeemed invite code is not offered to the next user', async () => {
  await getRuntime(createDependencies()).ready;
  setPendingInviteCode('ABC-DEF-GHJ');
  setSession({ token: 'token', member: null });

  clearSession();

  expect(usePendingInviteStore.getState().code).toBe('');
});

test('an offline copy that outlasted a sign-out is removed at the next start', async () => {
  const firstRun = createDependencies();
  await getRuntime(firstRun).ready;
  setSession(buildSession(buildPatient()));
  for (const resource of ['albums', 'members']) {
    await queryClient.prefetchQuery({
      queryKey: [resource],
      queryFn: () => [],
      meta: { persist: true },
    });
  }
  await jest.advanceTimersByTimeAsync(5_000);
  clearSession();
  // The process ends before the persister's throttled write.
  await jest.advanceTimersByTimeAsync(0);
  const savedCopy = await firstRun.adapters.storage.getItem('queries');
  const secondRun = createDependencies();
  await secondRun.adapters.storage.setItem('queries', savedCopy);

  await getRuntime(secondRun).ready;
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await secondRun.adapters.storage.getItem('queries')).not.toContain(
    'members',
  );
});
