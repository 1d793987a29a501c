import { fireEvent, screen } from '@testing-library/react-native';
import PatientDetailScreen from '@screens/patientDetail/PatientDetailScreen';
import { buildPage, buildPatient, buildStaff } from '../../support/factories';
import { buildCallRecord } from '../../support/historyFactories';
import { buildMessage } from '../../support/mediaFactories';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';

const member = buildStaff();
const patient = buildPatient();
const UPDATE_ROUTE = `PATCH /members/${patient.id}`;

const renderPatient = api =>
  renderScreen(PatientDetailScreen, {
    member,
    params: { patientId: patient.id },
    api: { 'GET /members': [member, patient], ...api },
  });

test('only the changed care details are saved', async () => {
  const { requests } = renderPatient({
    [UPDATE_ROUTE]: ({ body }) => ({ ...patient, ...body }),
  });

  await pressButton('Edit details');
  fireEvent.changeText(screen.getByLabelText('Address'), '12 Maple Lane');
  await pressButton('Save');

  expect(await screen.findByText('12 Maple Lane')).toBeOnTheScreen();
  expect(requests.find(({ route }) => route === UPDATE_ROUTE).body).toEqual({
    address: '12 Maple Lane',
  });
});

test('a recent call opens its details', async () => {
  const call = buildCallRecord(member, [patient]);
  const { navigations } = renderPatient({ 'GET /calls': buildPage([call]) });

  fireEvent.press(await screen.findByText('From you · 12 min'));

  expect(navigations).toEqual([
    { name: 'CallDetail', params: { callId: call.id } },
  ]);
});

test('an expired message is not listed', async () => {
  renderPatient({
    'GET /messages': buildPage([
      buildMessage({ text: 'Showing', showUntil: '2999-01-01T00:00:00Z' }),
      buildMessage({ text: 'Expired', showUntil: '2020-01-01T00:00:00Z' }),
    ]),
  });

  expect(await screen.findByText('Showing')).toBeOnTheScreen();
  expect(screen.queryByText('Expired')).toBeNull();
});

test('the page of a removed patient says so', async () => {
  renderPatient({ 'GET /members': [member] });

  expect(await screen.findByText('No longer in the group')).toBeOnTheScreen();
});
