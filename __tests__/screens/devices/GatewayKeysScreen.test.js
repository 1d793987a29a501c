import { fireEvent, screen } from '@testing-library/react-native';

import GatewayKeysScreen from '@screens/devices/GatewayKeysScreen';

import { renderScreen } from '../../support/render';

const key = {
  id: 'key',
  label: 'Hallway',
  secretSuffix: '9f2c',
  lastUsedAt: null,
};

const createKey = async () => {
  const view = renderScreen(GatewayKeysScreen, {
    api: {
      'GET /gateway-keys': [key],
      'POST /gateway-keys': {
        key,
        secret: 'kbg_9f2c',
        ingestUrl: 'https://care.example.org/ingest',
      },
    },
  });
  fireEvent.press(await screen.findByText('Create a key'));
  fireEvent.changeText(screen.getByLabelText('Gateway name'), 'Hallway');
  fireEvent.press(screen.getByText('Create key'));
  await screen.findByText('Bearer kbg_9f2c');
  return view;
};

test('the shared settings have the URL of the chosen gateway kind', async () => {
  const { adapters } = await createKey();

  fireEvent.press(screen.getByText('ChirpStack'));
  fireEvent.press(screen.getByText('Send these steps'));

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      'Event endpoint URL: https://care.example.org/ingest/chirpstack\nHeader name: Authorization\nHeader value: Bearer kbg_9f2c',
    ),
  );
});

test('the steps are those of the chosen gateway kind', async () => {
  await createKey();

  fireEvent.press(screen.getByText('ChirpStack'));

  expect(screen.getByText(/^Sign in to ChirpStack/)).toBeOnTheScreen();
  expect(screen.queryByText(/Uplink message/)).toBeNull();
});

test('Back asks before it hides the secret of an unused key', async () => {
  await createKey();

  fireEvent.press(screen.getByLabelText('Back'));

  expect(screen.getByText('Leave before it’s connected?')).toBeOnTheScreen();
});

test('the secret is not shown again after Done', async () => {
  await createKey();

  fireEvent.press(screen.getByText('Done'));

  expect(screen.getByText(/Key ••••9f2c/)).toBeOnTheScreen();
  expect(screen.queryByText(/kbg_/)).toBeNull();
});
