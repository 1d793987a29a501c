import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateCachedDevice } from '@api/services/devices';
import DeviceDetailScreen from '@screens/devices/DeviceDetailScreen';

import { buildDevice, formatMinutesAgo } from '../../support/deviceFactories';
import { buildPatient, buildStaff } from '../../support/factories';
import { renderScreen } from '../../support/render';

jest.useFakeTimers();

const patient = buildPatient();

const renderDetail = (overrides, options) => {
  const device = buildDevice(patient, { id: 'button', ...overrides });
  const { requests } = renderScreen(DeviceDetailScreen, {
    params: { deviceId: device.id },
    api: {
      'GET /members': [patient],
      'GET /devices/button': device,
      'GET /notices': [],
      'PUT /devices/button/test-mode': device,
      'DELETE /devices/button/test-mode': '',
      'DELETE /sessions/tv-session': '',
    },
    ...options,
  });
  return { device, listRoutes: () => requests.map(({ route }) => route) };
};

const startTest = async remainingMinutes => {
  const view = renderDetail({
    testExpiresAt: formatMinutesAgo(-remainingMinutes),
    testedAt: formatMinutesAgo(5),
  });
  fireEvent.press(await screen.findByText('Test this button'));
  await screen.findByText('Button test');
  return view;
};

test('an earlier successful test does not pass a new one', async () => {
  await startTest(1);

  expect(screen.getByText('Press the button once')).toBeOnTheScreen();
});

test('the test passes when the server confirms a press', async () => {
  const { device } = await startTest(1);

  await act(() =>
    updateCachedDevice({
      ...device,
      testExpiresAt: null,
      testedAt: formatMinutesAgo(0),
    }),
  );

  expect(await screen.findByText('The button works')).toBeOnTheScreen();
});

test('an expired test says that a press now alarms', async () => {
  await startTest(0);

  expect(screen.getByText(/a press now calls for help/)).toBeOnTheScreen();
});

test('cancelling ends test mode on the server', async () => {
  const { listRoutes } = await startTest(1);

  fireEvent.press(screen.getByText('Cancel'));

  await waitFor(() =>
    expect(listRoutes()).toContain('DELETE /devices/button/test-mode'),
  );
});

test('removing a TV signs it out', async () => {
  const { listRoutes } = renderDetail({
    type: 'tv',
    label: 'Lounge',
    sessionId: 'tv-session',
  });

  fireEvent.press(await screen.findByText('Remove device'));
  fireEvent.press(await screen.findByText('Remove'));

  await screen.findByText('Lounge removed');
  expect(listRoutes()).toContain('DELETE /sessions/tv-session');
});

test('staff who are not admins see the status without controls', async () => {
  renderDetail(
    { batteryVolts: 2.43, isBatteryLow: true },
    { member: buildStaff() },
  );

  await screen.findByText('2.4 V');
  expect(screen.getByText('Low battery')).toBeOnTheScreen();
  expect(screen.queryByText('Test this button')).toBeNull();
});

test('a device that the server no longer has is shown as removed', async () => {
  renderDetail({}, { params: { deviceId: 'removed-button' } });

  expect(await screen.findByText(/removed/)).toBeOnTheScreen();
});
