import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import RoutingScreen from '@screens/alerts/RoutingScreen';
import { buildStaff } from '../../support/factories';
import { renderScreen } from '../../support/render';
import { serveRoster } from '../../support/stubApi';

const staff = buildStaff({ displayName: 'Ken Sato' });
const SAVE_ROUTE = 'PUT /nurse-routes/device-1';
const NURSE_ROUTE = {
  deviceId: 'device-1',
  deviceLabel: 'Bedside cord',
  patientId: 'patient-1',
  patientName: 'Haru Sato',
  staffIds: [],
  needsReview: false,
};

const renderRouting = nurseRoutes =>
  renderScreen(RoutingScreen, {
    api: {
      'GET /nurse-routes': serveRoster(
        nurseRoutes,
        ({ patientName }, { search }) =>
          patientName.toLowerCase().includes(search.toLowerCase()),
      ),
      'GET /nurse-routes/summary': { routeCount: nurseRoutes.length },
      'GET /members': [staff],
      [SAVE_ROUTE]: NURSE_ROUTE,
      'PUT /nurse-routes': '',
    },
  });

test('saves the chosen recipients', async () => {
  const { requests } = renderRouting([NURSE_ROUTE]);
  fireEvent.press(await screen.findByText('Bedside cord'));
  fireEvent.press(await screen.findByRole('checkbox', { name: /Ken Sato/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Recipients saved');
  expect(requests).toContainEqual({
    route: SAVE_ROUTE,
    body: { staffIds: [staff.id] },
  });
});

test('flags a route whose last recipient has left', async () => {
  renderRouting([{ ...NURSE_ROUTE, needsReview: true }]);

  expect(await screen.findByText(/has left the group/)).toBeOnTheScreen();
});

test('with no devices it offers to add a nurse-call button', async () => {
  const { navigations } = renderRouting([]);

  fireEvent.press(await screen.findByText('Add a nurse-call button'));

  expect(navigations).toEqual([
    { name: 'AddDevice', params: { type: 'nurseCall' } },
  ]);
});

test('a long list is searched by patient name', async () => {
  const otherRoutes = Array.from({ length: 8 }, (_, index) => ({
    ...NURSE_ROUTE,
    deviceId: `other-${index}`,
    patientName: `Patient ${index}`,
  }));
  renderRouting([...otherRoutes, NURSE_ROUTE]);

  fireEvent.changeText(await screen.findByPlaceholderText(/Search/), 'haru');

  await waitFor(() => expect(screen.queryByText(/^Patient/)).toBeNull());
  expect(screen.getByText('Haru Sato')).toBeOnTheScreen();
});

test('saves the same recipients for every button', async () => {
  const { requests } = renderRouting([
    NURSE_ROUTE,
    { ...NURSE_ROUTE, deviceId: 'device-2', patientName: 'Edith Moore' },
  ]);
  fireEvent.press(await screen.findByText('Haru Sato'));
  fireEvent.press(await screen.findByRole('checkbox', { name: /Ken Sato/ }));

  fireEvent.press(screen.getByRole('switch', { name: /all 2 buttons/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Recipients saved');
  expect(requests).toContainEqual({
    route: 'PUT /nurse-routes',
    body: { staffIds: [staff.id] },
  });
});
