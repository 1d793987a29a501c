import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { apiClient } from '@api/client';
import { queryClient } from '@api/queryClient';
import { revokeToken } from '@api/services/auth';
import { getRuntime } from '@controllers/runtime';
import { useConnectionStore } from '@store/connectionStore';
import { setPreference } from '@store/preferenceStore';
import { useSessionStore } from '@store/sessionStore';
import App from '../App';
import { startAccountServer } from '../dev/standInServers/accountServer';
import { startSocketServer } from '../dev/standInServers/socketServer';
import { createFakeAdapters } from './support/fakes';

const CODE = 'ACD-EFH-347';

let accountServer;
let socketServer;
let appProps;

const submitCode = async () => {
  fireEvent.press(await screen.findByRole('tab', { name: 'Invite code' }));
  fireEvent.changeText(screen.getByLabelText('Invite code'), CODE);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
};

const findEnabledCallButton = () =>
  screen.findByRole('button', { name: 'Call', disabled: false });

const signInAsPatient = async () => {
  await submitCode();
  await findEnabledCallButton();
};

beforeEach(async () => {
  accountServer = await startAccountServer();
  accountServer.addInvite(CODE, { role: 'patient', displayName: 'Haru Sato' });
  socketServer = startSocketServer(accountServer);
  appProps = {
    adapters: createFakeAdapters(),
    config: { serverUrl: accountServer.url },
  };
  render(<App {...appProps} />);
  await screen.findByText('Kinbell');
});

afterEach(() => {
  getRuntime(appProps).controllers.session.stop();
  return socketServer.close();
});

test('the sign-in button is busy while the server is slow', async () => {
  const resumeResponses = accountServer.pauseResponses();

  await submitCode();
  expect(
    await screen.findByRole('button', { name: 'Sign in', busy: true }),
  ).toBeOnTheScreen();

  resumeResponses();
  expect(await findEnabledCallButton()).toBeOnTheScreen();
});

test('requests time out after 15 seconds', () => {
  expect(apiClient.defaults.timeout).toBe(15_000);
});

test('a sign-in that timed out can be retried without typing again', async () => {
  const account = {
    email: 'maria@example.org',
    password: 'a-long-password',
    displayName: 'Maria Lopez',
  };
  await apiClient.post('/auth/signup', account);
  fireEvent.changeText(screen.getByLabelText('E-mail address'), account.email);
  fireEvent.changeText(screen.getByLabelText('Password'), account.password);

  const resumeResponses = accountServer.pauseResponses();
  const shortTimeout = jest.replaceProperty(apiClient.defaults, 'timeout', 200);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('That took too long. Please try again.');
  shortTimeout.restore();
  resumeResponses();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Welcome, Maria')).toBeOnTheScreen();
});

test('an unreachable server shows the offline banner', async () => {
  accountServer.close();

  await submitCode();

  expect(
    await screen.findByText('No connection to Kinbell.'),
  ).toBeOnTheScreen();
});

test('a 401 returns to sign-in and leaves no token or cached data', async () => {
  await signInAsPatient();
  queryClient.setQueryData(['albums'], ['private']);
  accountServer.revokeSessions();

  socketServer.emitEvent('resource:change', { resource: 'group' });

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(
    JSON.parse(await appProps.adapters.storage.getItem('session')).state.token,
  ).toBeNull();
  expect(queryClient.getQueryData(['albums'])).toBeUndefined();
});

test('signing out offline stops push and stores the token for revocation', async () => {
  await signInAsPatient();
  const { token } = useSessionStore.getState();
  const { pushGateway, storage } = appProps.adapters;
  pushGateway.register({ pushToken: 'push-token' });
  accountServer.close();

  await act(() => getRuntime(appProps).controllers.session.signOut());

  expect(pushGateway.registration).toBeNull();
  expect(JSON.parse(await storage.getItem('revocations')).state).toEqual({
    pendingTokens: [token],
  });
});

test('revoking an expired token leaves the current session signed in', async () => {
  await signInAsPatient();

  await act(() => revokeToken('expired-token'));

  expect(useSessionStore.getState().member).toMatchObject({
    displayName: 'Haru Sato',
  });
});

test('Call is enabled again when the network returns', async () => {
  await signInAsPatient();
  act(() => appProps.adapters.connectivity.setHasNetwork(false));
  socketServer.dropConnections();
  await waitFor(() =>
    expect(useConnectionStore.getState().isConnected).toBe(false),
  );

  act(() => appProps.adapters.connectivity.setHasNetwork(true));

  expect(await findEnabledCallButton()).toBeOnTheScreen();
});

test('the session and its socket survive an unmount', async () => {
  await signInAsPatient();

  screen.unmount();
  expect(useConnectionStore.getState().isConnected).toBe(true);

  render(<App {...appProps} />);
  expect(await findEnabledCallButton()).toBeOnTheScreen();
});

test('a chosen language overrides the device’s', async () => {
  act(() => {
    setPreference('language', 'ja');
  });

  expect(
    await screen.findByRole('button', { name: 'ログイン' }),
  ).toBeOnTheScreen();
});
