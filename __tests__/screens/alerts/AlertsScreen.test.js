import { act, screen } from '@testing-library/react-native';
import AlertsScreen from '@screens/alerts/AlertsScreen';
import { storeAlert } from '@store/alertStore';
import { buildAcknowledgedAlert, buildAlert } from '../../support/alerts';
import { buildNotice } from '../../support/deviceFactories';
import { buildPatient } from '../../support/factories';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

jest.useFakeTimers();

const EMPTY_TITLE = 'No one is waiting for help';

const renderAlerts = (response, options) =>
  renderScreen(AlertsScreen, {
    api: { 'GET /nurse-calls/recent': response },
    controllers: { alert: {} },
    ...options,
  });

test('says so when no one is waiting', async () => {
  renderAlerts([]);

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('does not claim that no one is waiting while offline', async () => {
  renderAlerts([], { isConnected: false });

  expect(
    await screen.findByText('New alerts can’t reach this phone'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
});

test('does not claim that no one is waiting beside an active notice', async () => {
  const notice = buildNotice(buildPatient(), { kind: 'fault' });
  renderAlerts([], {
    api: { 'GET /nurse-calls/recent': [], 'GET /notices': [notice] },
  });

  await screen.findByText('Haru Sato may need help');
  expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
});

test('moves an alert when a colleague acknowledges it', async () => {
  const alert = buildAlert();
  renderAlerts([alert]);
  await screen.findByText('Needs a response · 1');

  act(() => storeAlert(buildAcknowledgedAlert(alert)));

  expect(screen.getByText('Emergency · Ken is on it')).toBeOnTheScreen();
  expect(screen.queryByText('Needs a response · 1')).toBeNull();
});

test('shows a live alert even if the list fails to load', async () => {
  renderAlerts(refuseWith(503, 'unavailable'));
  await screen.findByText(/Kinbell is unavailable/);

  act(() => storeAlert(buildAlert()));

  expect(screen.getByText('Haru Sato')).toBeOnTheScreen();
});
