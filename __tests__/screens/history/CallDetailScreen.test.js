import { screen } from '@testing-library/react-native';
import CallDetailScreen from '@screens/history/CallDetailScreen';
import { buildAlert } from '../../support/alerts';
import { buildAdmin, buildPatient } from '../../support/factories';
import { buildCallRecord } from '../../support/historyFactories';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';

const member = buildAdmin();
const patient = buildPatient();
const alert = buildAlert({ note: 'Fine after a glass of water.' });
const call = buildCallRecord(patient, [member], { nurseCallId: alert.id });

const renderDetail = ({ members = [member, patient], startCall } = {}) =>
  renderScreen(CallDetailScreen, {
    member,
    params: { callId: call.id },
    controllers: { call: { startCall } },
    api: {
      'GET /members': members,
      [`GET /calls/${call.id}`]: call,
      [`GET /nurse-calls/${alert.id}`]: alert,
    },
  });

test('an emergency call shows who rang, who answered, how fast, and the note', async () => {
  renderDetail();

  expect(await screen.findByText(alert.note)).toBeOnTheScreen();
  expect(screen.getByText('Haru Sato called all staff')).toBeOnTheScreen();
  expect(screen.getByText('Maria Lopez answered')).toBeOnTheScreen();
  expect(screen.getByText('6 s')).toBeOnTheScreen();
});

test('the caller can be called back', async () => {
  const startCall = jest.fn();
  renderDetail({ startCall });

  await pressButton('Call Haru');

  expect(startCall).toHaveBeenCalledWith([patient.id]);
});

test('a removed member cannot be called back', async () => {
  renderDetail({ members: [member] });
  await screen.findByText(alert.note);

  expect(screen.queryByText('Call Haru')).toBeNull();
});
