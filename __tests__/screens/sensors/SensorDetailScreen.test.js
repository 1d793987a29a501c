import { fireEvent, screen } from '@testing-library/react-native';

import SensorDetailScreen from '@screens/sensors/SensorDetailScreen';

import { buildSensor, formatMinutesAgo } from '../../support/deviceFactories';
import { buildPatient } from '../../support/factories';
import { renderScreen } from '../../support/render';

const patient = buildPatient();
const sensor = buildSensor(patient);
const SAVE_ROUTE = `PUT /sensors/${sensor.id}/thresholds`;

const renderDetail = (series = []) =>
  renderScreen(SensorDetailScreen, {
    params: { sensorId: sensor.id },
    api: {
      'GET /members': [patient],
      [`GET /sensors/${sensor.id}`]: sensor,
      'GET /notices': [],
      [`GET /sensors/${sensor.id}/series`]: series,
      [SAVE_ROUTE]: '',
    },
  });

const saveThresholds = async (lowText, highText) => {
  fireEvent.press(await screen.findByText('Above'));
  fireEvent.changeText(screen.getByLabelText('Below (bpm)'), lowText);
  fireEvent.changeText(screen.getByLabelText('Above (bpm)'), highText);
  fireEvent.press(screen.getByText('Save'));
};

test('the highest value is a single reading, not a mean', async () => {
  renderDetail([
    {
      startsAt: formatMinutesAgo(60),
      minimum: 61,
      mean: 77,
      maximum: 143,
      total: 770,
    },
  ]);

  expect(await screen.findByText('143')).toBeOnTheScreen();
});

test('an empty field removes that threshold', async () => {
  const { requests } = renderDetail();

  await saveThresholds('', '１００');

  await screen.findByText('Limits saved');
  expect(requests.find(({ route }) => route === SAVE_ROUTE).body).toEqual({
    lowThreshold: null,
    highThreshold: 100,
  });
});

test.each([
  ['90', '60', 'Must be higher than the lower limit.'],
  ['fifty', '110', 'Enter a number, or leave this empty.'],
])(
  'thresholds "%s" and "%s" are not sent',
  async (lowText, highText, message) => {
    const { requests } = renderDetail();

    await saveThresholds(lowText, highText);

    await screen.findByText(message);
    expect(requests.map(({ route }) => route)).not.toContain(SAVE_ROUTE);
  },
);
