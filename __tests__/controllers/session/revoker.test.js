import { AxiosError } from 'axios';
import {
  createRevoker,
  REVOCATION_RETRY_INTERVAL_MS,
} from '@controllers/session/revoker';
import { useConnectionStore } from '@store/connectionStore';
import { addPendingToken, useRevocationStore } from '@store/revocationStore';
import { createFakeAdapters } from '../../support/fakes';
import { stubApi } from '../../support/stubApi';

const LOGOUT_ROUTE = 'POST /auth/logout';

const getPendingTokens = () => useRevocationStore.getState().pendingTokens;

let revoker;

/** The first attempt fails, and the server answers any later one. */
const revokeWhileOffline = async () => {
  stubApi({
    [LOGOUT_ROUTE]: () =>
      Promise.reject(
        new AxiosError('Network Error', AxiosError.ERR_NETWORK, {}),
      ),
  });
  useConnectionStore.setState({ hasNetwork: false });
  revoker.start();
  await revoker.revokeSession('token');
  stubApi({ [LOGOUT_ROUTE]: null });
};

beforeEach(() => {
  jest.useFakeTimers();
  revoker = createRevoker(createFakeAdapters());
});

afterEach(() => {
  revoker.stop();
  jest.useRealTimers();
});

it('keeps a token that it could not revoke', async () => {
  await revokeWhileOffline();

  expect(getPendingTokens()).toEqual(['token']);
});

it('retries when the network returns', async () => {
  await revokeWhileOffline();

  useConnectionStore.setState({ hasNetwork: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(getPendingTokens()).toEqual([]);
});

it('retries after the interval without a network change', async () => {
  await revokeWhileOffline();

  await jest.advanceTimersByTimeAsync(REVOCATION_RETRY_INTERVAL_MS);

  expect(getPendingTokens()).toEqual([]);
});

it('revokes a stored token at start-up', async () => {
  addPendingToken('token');
  stubApi({ [LOGOUT_ROUTE]: null });

  revoker.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(getPendingTokens()).toEqual([]);
});
