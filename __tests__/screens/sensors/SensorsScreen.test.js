import { act, fireEvent, screen } from '@testing-library/react-native';

import { ROSTER_PAGE_SIZE } from '@api/rosters';
import { updateCachedSensor } from '@api/services/sensors';
import SensorsScreen from '@screens/sensors/SensorsScreen';

import {
  buildDevice,
  buildNotice,
  buildSensor,
  formatMinutesAgo,
} from '../../support/deviceFactories';
import { buildPatient, buildStaff } from '../../support/factories';
import { renderScreen } from '../../support/render';
import { refuseWith, serveRoster } from '../../support/stubApi';

jest.useFakeTimers();

const patient = buildPatient();
const MOTION = {
  kind: 'motion',
  deviceLabel: 'Living room',
  lastMotionAt: formatMinutesAgo(200),
};

const renderSensors = (api, options) =>
  renderScreen(SensorsScreen, {
    api: {
      'GET /members': [patient],
      'GET /sensors': [],
      'GET /sensors/pending-devices': [],
      'GET /notices': [],
      ...api,
    },
    ...options,
  });

test.each([
  ['Pulse, 72 bpm, In range · 2 min', () => ({})],
  [
    'CO₂, 1,620 ppm, High · 2 min',
    () => ({ kind: 'co2', value: 1620, level: 'high' }),
  ],
  [
    'Temperature, 37.0 °C, Stale · 48 min',
    () => ({
      kind: 'temperature',
      value: 37,
      measuredAt: formatMinutesAgo(48),
    }),
  ],
  ['Last movement, 3 h ago, Living room', () => MOTION],
])('a card reads "%s"', async (label, getOverrides) => {
  renderSensors({ 'GET /sensors': [buildSensor(patient, getOverrides())] });

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('a live reading replaces the value', async () => {
  const sensor = buildSensor(patient);
  renderSensors({ 'GET /sensors': [sensor] });
  await screen.findByText('72');

  await act(() => updateCachedSensor({ ...sensor, value: 88 }));

  expect(await screen.findByText('88')).toBeOnTheScreen();
});

test('the motion card warns while inactivity lasts, even if its notice was dismissed', async () => {
  renderSensors({
    'GET /sensors': [buildSensor(patient, MOTION)],
    'GET /notices': [
      buildNotice(patient, {
        kind: 'inactivity',
        subjectId: patient.id,
        isDismissed: true,
      }),
    ],
  });

  expect(await screen.findByText('No movement')).toBeOnTheScreen();
});

test('a sensor that has not reported is listed as waiting', async () => {
  renderSensors({
    'GET /sensors/pending-devices': [buildDevice(patient, { type: 'co2' })],
  });

  expect(
    await screen.findByText('Waiting for the first reading'),
  ).toBeOnTheScreen();
});

test('an admin is led to add a sensor for a patient who has none', async () => {
  const { navigations } = renderSensors();

  fireEvent.press(await screen.findByText('Add a sensor'));

  expect(navigations).toEqual([
    { name: 'AddDevice', params: { patientId: patient.id, type: 'vital' } },
  ]);
});

test('in a longer list, a patient without sensors has one row that adds one', async () => {
  const { navigations } = renderSensors({
    'GET /members': [
      patient,
      ...['Rosa Diaz', 'Walter Reed'].map(displayName =>
        buildPatient({ displayName }),
      ),
    ],
  });

  const [firstRow] = await screen.findAllByRole('button', {
    name: /No sensors yet/,
  });
  fireEvent.press(firstRow);

  expect(navigations).toMatchObject([
    { name: 'AddDevice', params: { patientId: patient.id } },
  ]);
});

test('other staff are not offered to add a sensor', async () => {
  renderSensors({}, { member: buildStaff() });

  await screen.findByText('An admin can link one for Haru.');
  expect(screen.queryByText('Add a sensor')).toBeNull();
});

test('a patient whose readings are on a later page is not shown as having none', async () => {
  const walter = buildPatient({ displayName: 'Walter Reed' });
  const servePage = serveRoster([
    ...Array.from({ length: ROSTER_PAGE_SIZE }, (_, index) =>
      buildSensor(patient, { id: `sensor-${index}` }),
    ),
    buildSensor(walter),
  ]);
  renderSensors({
    'GET /members': [patient, walter],
    'GET /sensors': request =>
      request.params.cursor
        ? refuseWith(503, 'unavailable')
        : servePage(request),
  });

  await screen.findByText('Try again');

  expect(screen.queryByText('Walter Reed')).toBeNull();
});
