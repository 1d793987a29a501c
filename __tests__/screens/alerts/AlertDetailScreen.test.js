import { act, fireEvent, screen } from '@testing-library/react-native';
import AlertDetailScreen from '@screens/alerts/AlertDetailScreen';
import { storeAlert } from '@store/alertStore';
import {
  buildAcknowledgedAlert,
  buildAlert,
  buildClosedAlert,
} from '../../support/alerts';
import { buildPatient } from '../../support/factories';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

const alert = buildAcknowledgedAlert(buildAlert());
const CLOSE_ROUTE = `POST /nurse-calls/${alert.id}/close`;
const NOTE = 'Helped her up.';

const renderDetail = (api, params) =>
  renderScreen(AlertDetailScreen, {
    controllers: { alert: {} },
    params: { nurseCallId: alert.id, ...params },
    api: {
      [`GET /nurse-calls/${alert.id}`]: alert,
      'GET /members': [],
      ...api,
    },
  });

const typeNote = async () =>
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), NOTE);

const pressClose = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Close alert' }));

test('closes the alert with the typed note', async () => {
  const { requests } = renderDetail({
    [CLOSE_ROUTE]: buildClosedAlert(alert, { note: NOTE }),
  });
  await typeNote();

  pressClose();

  await screen.findByText('Alert closed');
  expect(requests).toContainEqual({ route: CLOSE_ROUTE, body: { note: NOTE } });
});

test('a failed close shows the error and keeps the note', async () => {
  renderDetail({ [CLOSE_ROUTE]: refuseWith(503, 'unavailable') });
  await typeNote();

  pressClose();

  expect(await screen.findByText(/Kinbell is unavailable/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('a typed note is still there after leaving and returning', async () => {
  renderDetail();
  await typeNote();
  screen.unmount();

  renderDetail();

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('a typed note stays when a colleague closes the alert', async () => {
  renderDetail();
  await typeNote();

  await act(async () => storeAlert(buildClosedAlert(alert)));

  expect(screen.getByText('Closed by Ken Sato')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('shows times at the UTC offset that History passes', async () => {
  const pressedAt = '2027-01-05T01:00:00Z';

  renderDetail(
    { [`GET /nurse-calls/${alert.id}`]: { ...alert, pressedAt } },
    { utcOffsetMinutes: 345 },
  );

  expect(await screen.findByText(/, 6:45( AM)?$/)).toBeOnTheScreen();
});

test('names the colleague who is responding', async () => {
  renderDetail();

  expect(await screen.findByText('Ken is on it')).toBeOnTheScreen();
});

test('offers both a phone call and a video call to an offline patient', async () => {
  const patient = buildPatient({
    id: alert.patientId,
    presence: 'offline',
    phoneNumber: '202 555 0117',
  });

  renderDetail({ 'GET /members': [patient] });

  expect(
    await screen.findByRole('button', { name: 'Phone them' }),
  ).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Video call' })).toBeEnabled();
});
