import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import AdminScreen from '@screens/admin/AdminScreen';
import { buildGroup } from '../../support/factories';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

const renderAdmin = api => {
  const { requests } = renderScreen(AdminScreen, {
    api: {
      'GET /group': buildGroup(),
      'PATCH /group': ({ body }) => buildGroup(body),
      'GET /time-zones': [
        { name: 'America/Sao_Paulo', utcOffsetMinutes: -180 },
        { name: 'UTC', utcOffsetMinutes: 0 },
      ],
      ...api,
    },
  });
  return {
    listChanges: () =>
      requests
        .filter(({ route }) => route === 'PATCH /group')
        .map(({ body }) => body),
  };
};

const saveField = async (label, text) => {
  fireEvent.press(await screen.findByText(label));
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
};

test('a new group name is saved and shown', async () => {
  const { listChanges } = renderAdmin();

  await saveField('Group name', 'Cedar Nursing');

  expect(await screen.findByText('Cedar Nursing')).toBeOnTheScreen();
  expect(listChanges()).toEqual([{ name: 'Cedar Nursing' }]);
});

test('a failed save keeps the typed text', async () => {
  renderAdmin({ 'PATCH /group': refuseWith(503, 'unavailable') });

  await saveField('Phone number', '555-0100');

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('555-0100')).toBeOnTheScreen();
});

test.each(['http://meet.example.org', 'meet.example.org', 'https://'])(
  'the conference link %s is refused',
  async url => {
    const { listChanges } = renderAdmin();

    await saveField('Web-conference link', url);

    expect(await screen.findByText(/starts with https/)).toBeOnTheScreen();
    expect(listChanges()).toEqual([]);
  },
);

test('the conference link can be cleared', async () => {
  const { listChanges } = renderAdmin({
    'GET /group': buildGroup({ conferenceUrl: 'https://meet.example.org' }),
  });

  await saveField('Web-conference link', '');

  await waitFor(() => expect(listChanges()).toEqual([{ conferenceUrl: '' }]));
});

test('a time zone is found by its city as people type it', async () => {
  const { listChanges } = renderAdmin();
  fireEvent.press(await screen.findByText('Time zone'));

  fireEvent.changeText(
    screen.getByLabelText('Search by city or region'),
    ' são paulo',
  );
  fireEvent.press(await screen.findByText('Sao Paulo'));

  await waitFor(() =>
    expect(listChanges()).toEqual([{ timeZone: 'America/Sao_Paulo' }]),
  );
});
