import { queryClient } from '@api/queryClient';
import { startSynchronization } from '@controllers/session/synchronization';
import { createFakeAdapters } from '../../support/fakes';
import { dispatchSocketEvent } from '../../support/stubSocket';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

const queryKey = ['nurseCalls', 'recent'];
let stopSynchronization;

const receiveState = () => dispatchSocketEvent('nurse:state');

const isInvalidated = () => queryClient.getQueryState(queryKey).isInvalidated;

beforeEach(() => {
  stopSynchronization = startSynchronization(createFakeAdapters());
  receiveState();
  queryClient.setQueryData(queryKey, []);
});

afterEach(() => stopSynchronization());

test('lists are refreshed when the server resends its state on the same connection', () => {
  receiveState();

  expect(isInvalidated()).toBe(true);
});

test('the first state of a connection does not repeat the refresh of the connect event', () => {
  dispatchSocketEvent('disconnect');

  receiveState();

  expect(isInvalidated()).toBe(false);
});
