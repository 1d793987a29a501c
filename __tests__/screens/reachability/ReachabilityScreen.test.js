import { act, fireEvent, screen } from '@testing-library/react-native';
import ReachabilityScreen from '@screens/reachability/ReachabilityScreen';
import { resetPushStore, usePushStore } from '@store/pushStore';
import { buildAdmin, buildStaff } from '../../support/factories';
import { createFakeAdapters } from '../../support/fakes';
import { renderScreen } from '../../support/render';

const renderReachability = ({
  settings,
  platform = 'android',
  ...options
} = {}) => {
  const adapters = createFakeAdapters();
  adapters.deviceInfo.platform = platform;
  Object.assign(adapters.systemSettings.wakeSettings, settings);
  return renderScreen(ReachabilityScreen, {
    adapters,
    member: buildStaff(),
    ...options,
  });
};

const sendTestAlert = async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Send me a test alert' }));
  await screen.findByText(/Lock this phone now/);
};

beforeEach(() => {
  jest.useFakeTimers();
  resetPushStore();
});

it.each([
  ['canNotify', 'Turn on: Notifications'],
  ['canUseFullScreen', 'Turn on: Full-screen alerts'],
  ['isBatteryExempt', 'Turn on: Always connected'],
])('turns on %s', async (setting, name) => {
  renderReachability({ settings: { [setting]: false } });

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(await screen.findByText('This phone will ring')).toBeOnTheScreen();
});

it('says when the device has no page for a setting', async () => {
  const { adapters } = renderReachability({
    settings: { isBatteryExempt: false },
  });
  adapters.systemSettings.requestWakeSetting.mockRejectedValue({
    code: 'setting_unavailable',
  });

  fireEvent.press(await screen.findByText('Turn on'));

  expect(await screen.findByText(/no page for that setting/)).toBeOnTheScreen();
});

it('sends the test alert to the signed-in member', async () => {
  const { adapters, member } = renderReachability();

  await sendTestAlert();

  expect(adapters.pushGateway.sends).toEqual([
    { memberId: member.id, payload: { kind: 'test' } },
  ]);
});

it('confirms a test alert that arrives', async () => {
  renderReachability();
  await sendTestAlert();

  act(() => usePushStore.setState({ testReceivedAt: Date.now() }));

  expect(screen.getByText(/The test alert arrived/)).toBeOnTheScreen();
});

it('reports a test alert that does not arrive', async () => {
  renderReachability();
  await sendTestAlert();

  await act(() => jest.advanceTimersByTimeAsync(21_000));

  expect(screen.getByText(/hasn’t arrived/)).toBeOnTheScreen();
});

it('explains e-mail alerts on an iPhone instead of offering a test', async () => {
  renderReachability({ platform: 'ios' });

  expect(
    await screen.findByText(/They go to maria@example.com/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Send me a test alert')).toBeNull();
});

it('shows an admin why a staff member is unreachable', async () => {
  const staff = [
    {
      member: buildStaff({ displayName: 'Ken Sato' }),
      status: 'notificationsOff',
    },
  ];
  renderReachability({
    member: buildAdmin(),
    api: { 'GET /push/reachability': staff },
  });

  expect(await screen.findByText('Ken Sato')).toBeOnTheScreen();
  expect(screen.getByText('Notifications off')).toBeOnTheScreen();
});

it('gives the admin no advice to pass on to themselves', async () => {
  const member = buildAdmin();
  renderReachability({
    member,
    api: { 'GET /push/reachability': [{ member, status: 'notificationsOff' }] },
  });

  await screen.findByText('Notifications off');

  expect(screen.queryByText(/Ask them/)).toBeNull();
});
