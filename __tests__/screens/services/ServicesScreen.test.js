import { Linking } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import ServicesScreen from '@screens/services/ServicesScreen';
import { buildAdmin, buildGroup, buildPatient } from '../../support/factories';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

const member = buildAdmin();
const summary = {
  callCount: 12,
  missedCallCount: 2,
  medianAnswerSeconds: 8.2,
  photoCount: 38,
  showingMessageCount: 0,
};

const renderHub = (api, options) =>
  renderScreen(ServicesScreen, {
    ...options,
    member,
    api: {
      'GET /summary': summary,
      'GET /sensors/summary': { sensorCount: 40, highCount: 3 },
      'GET /cameras/summary': { availableCount: 25, recordingCount: 0 },
      'GET /group': buildGroup(),
      'GET /members': [
        member,
        buildPatient(),
        buildPatient({ presence: 'offline' }),
      ],
      ...api,
    },
  });

test.each([
  '12',
  '8 s',
  '1 person online',
  '2 missed today',
  '38 photos',
  '3 readings are high',
  '25 available',
  'None on screen',
])('the hub shows "%s"', async expected => {
  renderHub();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Calls', 'People'],
  ['Sensors', 'Sensors'],
  ['History', 'History'],
  ['Cameras', 'Monitor'],
  ['Albums', 'Albums'],
  ['Messages', 'Messages'],
])(
  'the %s tile opens %s even if the figures failed to load',
  async (title, expectedName) => {
    const { navigations } = renderHub({
      'GET /summary': refuseWith(503, 'unavailable'),
    });
    await screen.findByText('Try again');

    fireEvent.press(screen.getByText(title));

    expect(navigations).toEqual([{ name: expectedName }]);
  },
);

test('offline, the hub does not claim that no alert is open', async () => {
  renderHub({}, { isConnected: false });
  await screen.findByText('12');

  expect(screen.queryByText('0')).toBeNull();
});

test('the web-conference row opens the group’s link', async () => {
  const conferenceUrl = 'https://meet.example.org/maple';
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  renderHub({ 'GET /group': buildGroup({ conferenceUrl }) });

  fireEvent.press(await screen.findByText('meet.example.org'));

  expect(openUrl).toHaveBeenCalledWith(conferenceUrl);
});
