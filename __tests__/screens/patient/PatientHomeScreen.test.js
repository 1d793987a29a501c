import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import PatientHomeScreen from '@screens/patient/PatientHomeScreen';
import { GESTURE_TIMEOUT_MS } from '@screens/patient/useSetupGesture';
import { colors } from '@theme';
import { buildGroup, buildPatient } from '../../support/factories';
import { createFakeAdapters } from '../../support/fakes';
import { renderScreen } from '../../support/render';

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const renderHome = async options => {
  const call = { startBroadcast: jest.fn() };
  const api = { 'GET /group': buildGroup({ phoneNumber: '020 7946 0123' }) };
  const view = renderScreen(PatientHomeScreen, {
    member: buildPatient(),
    controllers: { call },
    api,
    ...options,
  });
  await advanceTime(100);
  return { call, ...view };
};

const pressClock = pressCount => {
  for (let index = 0; index < pressCount; index++) {
    fireEvent.press(screen.getByTestId('patient-clock'));
  }
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T20:59:00') }));
afterEach(() => jest.useRealTimers());

test('Call starts a broadcast', async () => {
  const { call } = await renderHome();

  fireEvent.press(screen.getByRole('button', { name: 'Call' }));

  expect(call.startBroadcast).toHaveBeenCalledTimes(1);
});

test('on an offline phone, a button that dials the group replaces Call', async () => {
  await renderHome({ isConnected: false });

  fireEvent.press(screen.getByRole('button', { name: 'Phone 020 7946 0123' }));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:02079460123');
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('on an offline phone, a group without a number leaves only advice', async () => {
  const api = { 'GET /group': buildGroup({ phoneNumber: '' }) };
  await renderHome({ isConnected: false, api });

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  expect(screen.getByText(/use your telephone/)).toBeOnTheScreen();
});

test('an offline TV shows the group’s phone number as text', async () => {
  const adapters = createFakeAdapters();
  adapters.deviceInfo.isTv = true;
  await renderHome({ isConnected: false, adapters });

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  expect(
    screen.getByText('If you need help, phone 020 7946 0123.'),
  ).toBeOnTheScreen();
});

test('a blocked camera is reported without disabling Call', async () => {
  const adapters = createFakeAdapters();
  adapters.permissions.statuses.camera = 'blocked';
  await renderHome({ adapters });

  expect(screen.getByText('The camera is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
});

test('the screen dims at 21:00', async () => {
  await renderHome();
  expect(screen.getByText('8:59')).toHaveStyle({ color: colors.text });

  await advanceTime(60_000);

  expect(screen.getByText('9:00')).toHaveStyle({ color: colors.onDarkDimmed });
});

test('five presses of the clock open set-up', async () => {
  const { navigations } = await renderHome();

  pressClock(5);

  expect(navigations).toEqual([{ name: 'PatientSetup' }]);
});

test('presses with a pause between them do not open set-up', async () => {
  const { navigations } = await renderHome();

  pressClock(4);
  await advanceTime(GESTURE_TIMEOUT_MS);
  pressClock(4);

  expect(navigations).toEqual([]);
});

test('the screen is kept awake', async () => {
  const { adapters } = await renderHome();

  expect(adapters.display.acquireWakeLock).toHaveBeenCalledTimes(1);
});

test('Android’s Back button is consumed', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderHome();
  platform.restore();

  // The screen subscribes first; the navigation container's own listener follows.
  const [[, handleBack]] = addListener.mock.calls;

  expect(handleBack()).toBe(true);
  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
});
