import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import AddDeviceScreen from '@screens/devices/AddDeviceScreen';

import { buildDevice, formatMinutesAgo } from '../../support/deviceFactories';
import { buildPatient } from '../../support/factories';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

const patient = buildPatient();
const HEARD_DEVICE = {
  externalId: '002E5C72',
  gatewayFormat: 'enOcean',
  lastSeenAt: formatMinutesAgo(0),
  lastPressedAt: null,
};

const renderForm = (api, params) =>
  renderScreen(AddDeviceScreen, {
    params,
    api: {
      'GET /members': [patient],
      'GET /gateway-keys': [{ id: 'key' }],
      'GET /unknown-devices': [HEARD_DEVICE],
      'POST /devices': ({ body }) => buildDevice(patient, body),
      ...api,
    },
  });

const submitHeardDevice = async () => {
  fireEvent.press(await screen.findByText('002E5C72'));
  fireEvent.press(screen.getByText('Add device'));
};

const findCreation = requests =>
  requests.find(({ route }) => route === 'POST /devices')?.body;

test('a heard button is added without typing', async () => {
  const { requests } = renderForm();

  await submitHeardDevice();

  await screen.findByText('Emergency button added');
  expect(findCreation(requests)).toEqual({
    type: 'pushButton',
    patientId: patient.id,
    externalId: '002E5C72',
    label: 'Emergency button',
  });
});

test('no patient is assumed when there are several', async () => {
  renderForm({ 'GET /members': [patient, buildPatient()] });

  await submitHeardDevice();

  expect(await screen.findByText('Choose a patient')).toBeOnTheScreen();
});

test('an EnOcean sensor is added only with its profile', async () => {
  const { requests } = renderForm({}, { type: 'co2' });
  await submitHeardDevice();

  fireEvent.press(await screen.findByText(/Choose the profile/));
  fireEvent.press(screen.getByText('A5-09-04'));
  fireEvent.press(screen.getByText('Add device'));

  await waitFor(() =>
    expect(findCreation(requests)?.enoceanProfile).toBe('A5-09-04'),
  );
});

test('a refused id is explained and kept', async () => {
  renderForm({ 'POST /devices': refuseWith(409, 'device_id_taken') });

  await submitHeardDevice();

  await screen.findByText('A device with this ID is already added.');
  expect(screen.getByDisplayValue('002E5C72')).toBeOnTheScreen();
});

test('an admin without a gateway key is led to create one', async () => {
  const { navigations } = renderForm({ 'GET /gateway-keys': [] });

  fireEvent.press(await screen.findByText('Set up a gateway'));

  expect(navigations).toEqual([
    { name: 'GatewayKeys', params: { isFirstKey: true } },
  ]);
});
