import { QueryObserver } from '@tanstack/react-query';
import { ApiError } from '@api/ApiError';
import {
  FAILED_QUERY_RETRY_INTERVAL_MS,
  queryClient,
  refreshQueries,
} from '@api/queryClient';
import { updateCachedMembers } from '@api/services/members';
import { useConnectionStore } from '@store/connectionStore';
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

describe('a query that fails while the socket stays connected', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    useConnectionStore.setState({ isConnected: true });
  });

  afterEach(() => jest.useRealTimers());

  /** Resolves to the number of requests of a query whose first request fails with `code`. */
  const countRequests = async code => {
    const queryFn = jest
      .fn()
      .mockRejectedValueOnce(new ApiError({ code, message: code }))
      .mockResolvedValue([]);
    const unsubscribe = new QueryObserver(queryClient, {
      queryKey: ['messages'],
      queryFn,
    }).subscribe(() => {});
    await jest.advanceTimersByTimeAsync(3 * FAILED_QUERY_RETRY_INTERVAL_MS);
    unsubscribe();
    return queryFn.mock.calls.length;
  };

  test('is repeated until the server answers', async () => {
    expect(await countRequests('timeout')).toBe(2);
  });

  test('is not repeated after a refusal', async () => {
    expect(await countRequests('forbidden')).toBe(1);
  });
});
