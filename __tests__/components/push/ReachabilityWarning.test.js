import { act, fireEvent, screen } from '@testing-library/react-native';
import ReachabilityWarning from '@components/push/ReachabilityWarning';
import { useIphoneNoticeStore, usePushStore } from '@store/pushStore';
import { buildStaff } from '../../support/factories';
import { createFakeAdapters } from '../../support/fakes';
import { renderScreen } from '../../support/render';
import { serveRoster } from '../../support/stubApi';

const renderWarning = ({
  settings,
  platform = 'android',
  statuses = ['reachable'],
  member,
}) => {
  const adapters = createFakeAdapters();
  adapters.deviceInfo.platform = platform;
  Object.assign(adapters.systemSettings.wakeSettings, settings);
  usePushStore.setState({ isRegistered: true });
  const staff = statuses.map(status => ({ member: buildStaff(), status }));
  return renderScreen(ReachabilityWarning, {
    adapters,
    member,
    api: {
      'GET /push/reachability': serveRoster(
        staff,
        ({ status }, { isWakeable }) => isWakeable === (status === 'reachable'),
      ),
    },
  });
};

it('warns that nurse calls may be missed when notifications are denied', async () => {
  renderWarning({ settings: { canNotify: false } });

  expect(
    await screen.findByText('Nurse calls may be missed.'),
  ).toBeOnTheScreen();
});

it('leads to the Reachability screen', async () => {
  const { navigations } = renderWarning({
    settings: { isBatteryExempt: false },
  });

  fireEvent.press(await screen.findByText('Alerts could be easy to miss'));

  expect(navigations).toMatchObject([{ name: 'Reachability' }]);
});

it('tells an admin when no staff phone can be woken', async () => {
  renderWarning({ statuses: ['emailOnly', 'disconnected'] });

  expect(
    await screen.findByText('No staff phone is sure to ring'),
  ).toBeOnTheScreen();
});

it('does not request the staff list for a member who is not an admin', async () => {
  const { requests } = renderWarning({
    settings: { canNotify: false },
    member: buildStaff(),
  });
  await screen.findByText('Notifications are off');

  expect(requests).toEqual([]);
});

it('shows the iPhone notice until it is read', async () => {
  renderWarning({ platform: 'ios' });
  await screen.findByText(/iPhone rings only/);

  act(() => {
    useIphoneNoticeStore.setState({ isRead: true });
  });

  expect(screen.queryByText(/iPhone rings only/)).toBeNull();
});
