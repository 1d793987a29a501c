import { waitFor } from '@testing-library/react-native';
import { apiClient, configureApiClient } from '@api/client';
import {
  connectSocket,
  disconnectSocket,
  reconnectNow,
  requestFastReconnect,
  sendCommand,
  subscribeToEvent,
} from '@api/socket';
import { setSession } from '@store/sessionStore';
import { startAccountServer } from '../../dev/standInServers/accountServer';
import { startSocketServer } from '../../dev/standInServers/socketServer';

const ACKNOWLEDGEMENTS = {
  'call:end': { result: { state: 'ended' } },
  'call:invite': { error: { code: 'call_full', message: 'Call full.' } },
};

let accountServer;
let socketServer;
let onUnauthorized;

const waitForEvent = event =>
  new Promise(resolve => {
    const unsubscribe = subscribeToEvent(event, payload => {
      unsubscribe();
      resolve(payload);
    });
  });

const dropConnection = () => {
  socketServer.dropConnections();
  return waitForEvent('disconnect');
};

beforeEach(async () => {
  accountServer = await startAccountServer();
  socketServer = startSocketServer(accountServer, {
    acknowledgements: ACKNOWLEDGEMENTS,
  });
  onUnauthorized = jest.fn();
  const options = { serverUrl: accountServer.url, onUnauthorized };
  configureApiClient(options);
  accountServer.addInvite('CODE', { role: 'patient' });
  setSession((await apiClient.post('/auth/login', { code: 'CODE' })).data);
  connectSocket(options);
  await waitForEvent('connect');
});

afterEach(() => {
  disconnectSocket();
  return socketServer.close();
});

test('a command resolves to its result', async () => {
  await expect(sendCommand('call:end')).resolves.toEqual({ state: 'ended' });
});

test('a refused command rejects with the server’s code', async () => {
  await expect(sendCommand('call:invite')).rejects.toMatchObject({
    name: 'ApiError',
    code: 'call_full',
  });
});

test('a command in flight rejects when the connection drops', async () => {
  const command = sendCommand('unacknowledged');
  socketServer.dropConnections();

  await expect(command).rejects.toMatchObject({ code: 'offline' });
});

test('a command sent while disconnected is never delivered', async () => {
  await dropConnection();
  await expect(sendCommand('call:invite')).rejects.toMatchObject({
    code: 'offline',
  });

  reconnectNow();
  await waitForEvent('connect');
  await sendCommand('call:end');

  expect(socketServer.receivedCommands).toEqual([['call:end', {}]]);
});

test('the socket reconnects by itself and keeps its subscriptions', async () => {
  const presence = waitForEvent('presence');
  const releaseFastReconnect = requestFastReconnect();
  await dropConnection();
  await waitForEvent('connect');
  releaseFastReconnect();

  socketServer.emitEvent('presence', { members: [] });

  await expect(presence).resolves.toEqual({ members: [] });
});

test('a handshake with a revoked token reports unauthorized', async () => {
  accountServer.revokeSessions();
  await dropConnection();

  reconnectNow();

  await waitFor(() => expect(onUnauthorized).toHaveBeenCalledTimes(1));
});

test('the socket reconnects after the server disconnects it', async () => {
  socketServer.disconnectClients();

  await waitForEvent('connect');

  await expect(sendCommand('call:end')).resolves.toEqual({ state: 'ended' });
});
