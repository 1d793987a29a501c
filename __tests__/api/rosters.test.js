import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from '@api/queryClient';
import {
  getListsKey,
  refreshRosters,
  ROSTER_PAGE_SIZE,
  updateRosterItem,
  useRoster,
  useRosterItem,
} from '@api/rosters';
import { refuseWith, serveRoster, stubApi } from '../support/stubApi';

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

/** The last of `devices` is alone on the second page. */
const renderFirstPage = async () => {
  const devices = Array.from({ length: ROSTER_PAGE_SIZE + 1 }, (_, index) => ({
    id: `device-${index}`,
  }));
  stubApi({
    'GET /devices': serveRoster(devices),
    'GET /devices/device-0': refuseWith(503, 'unavailable'),
  });
  const { result } = renderHook(
    () => useRoster({ queryKey: getListsKey('devices'), path: '/devices' }),
    { wrapper },
  );
  await waitFor(() =>
    expect(result.current.data).toHaveLength(ROSTER_PAGE_SIZE),
  );
  return { devices, result };
};

test('the next page follows the cursor header', async () => {
  const { devices, result } = await renderFirstPage();

  act(() => result.current.loadMore());

  await waitFor(() => expect(result.current.data).toEqual(devices));
  expect(result.current.hasNextPage).toBe(false);
});

test('a page that is requested while the list refreshes still loads', async () => {
  const { devices, result } = await renderFirstPage();

  await act(() => {
    result.current.loadMore();
    return refreshRosters();
  });

  await waitFor(() => expect(result.current.data).toEqual(devices));
});

test('a refresh finds a row that has moved onto a loaded page', async () => {
  const { devices, result } = await renderFirstPage();
  devices.reverse();

  await act(refreshRosters);

  await waitFor(() => expect(result.current.data[0]).toEqual(devices[0]));
});

test('reaching the end of the list does not cancel a refresh that has just started', async () => {
  const { devices, result } = await renderFirstPage();
  devices.reverse();

  act(() => {
    refreshRosters();
    result.current.loadMore();
  });

  await waitFor(() => expect(result.current.data[0]).toEqual(devices[0]));
});

test('a live change reaches a row on a later page', async () => {
  const { devices, result } = await renderFirstPage();
  const changedDevice = { ...devices.at(-1), isBatteryLow: true };
  act(() => result.current.loadMore());

  await act(() => updateRosterItem('devices', changedDevice));

  await waitFor(() =>
    expect(result.current.data.at(-1)).toEqual(changedDevice),
  );
});

test('a listed row is available although its own request fails', async () => {
  const { devices } = await renderFirstPage();

  const { result } = renderHook(
    () => ({ ...useRosterItem('devices', 'device-0') }),
    { wrapper },
  );

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data).toEqual(devices[0]);
});
