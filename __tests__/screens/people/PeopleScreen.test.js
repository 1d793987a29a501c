import { fireEvent, screen } from '@testing-library/react-native';
import PeopleScreen from '@screens/people/PeopleScreen';
import { buildAdmin, buildPatient, buildStaff } from '../../support/factories';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

jest.useFakeTimers();

const admin = buildAdmin();
const haru = buildPatient();
const edith = buildPatient({ displayName: 'Edith Moore' });

const renderPeople = ({ members = [admin, haru, edith], ...options } = {}) => {
  const call = { startCall: jest.fn() };
  return {
    call,
    ...renderScreen(PeopleScreen, {
      member: admin,
      api: { 'GET /members': members },
      controllers: { call },
      ...options,
    }),
  };
};

test('lists everyone except the signed-in member', async () => {
  renderPeople();

  expect(await screen.findAllByTestId('member-row')).toHaveLength(2);
  expect(screen.queryByText(admin.displayName)).toBeNull();
});

test('an empty group leads to the invite screen', async () => {
  const { navigations } = renderPeople({ members: [admin] });

  fireEvent.press(await screen.findByRole('button', { name: 'Add a patient' }));

  expect(navigations).toEqual([{ name: 'InviteMember' }]);
});

test('staff who are not admins cannot add anyone', async () => {
  renderPeople({ member: buildStaff() });
  await screen.findByText('Haru Sato');

  expect(screen.queryByRole('button', { name: 'Add someone' })).toBeNull();
});

test('search narrows the list', async () => {
  renderPeople();
  await screen.findByText('Haru Sato');

  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'moore');

  expect(await screen.findByTestId('member-row')).toHaveTextContent(
    /Edith Moore/,
  );
});

test('a failed load can be retried', async () => {
  renderPeople({
    members: jest
      .fn()
      .mockReturnValueOnce(refuseWith(500, 'internal_server_error'))
      .mockReturnValue([haru]),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Haru Sato')).toBeOnTheScreen();
});

test('Call rings the chosen member', async () => {
  const { call } = renderPeople();

  fireEvent.press(await screen.findByText('Haru Sato'));
  fireEvent.press(screen.getByRole('button', { name: 'Call' }));

  expect(call.startCall).toHaveBeenCalledWith([haru.id]);
});

test('a three-way call rings both chosen members', async () => {
  const { call } = renderPeople();

  fireEvent.press(await screen.findByText('Haru Sato'));
  fireEvent.press(screen.getByText('Three-way call'));
  fireEvent.press(screen.getAllByText('Edith Moore').at(-1));

  expect(call.startCall).toHaveBeenCalledWith([haru.id, edith.id]);
});

test.each([
  ['Camera', { name: 'Monitor', params: { memberId: haru.id } }],
  ['Album', { name: 'Albums', params: { patientId: haru.id } }],
  ['Message', { name: 'ComposeMessage', params: { patientId: haru.id } }],
  ['Patient page', { name: 'Patient', params: { patientId: haru.id } }],
])('%s opens for the chosen patient', async (label, expected) => {
  const { navigations } = renderPeople();

  fireEvent.press(await screen.findByText('Haru Sato'));
  fireEvent.press(screen.getByText(label));

  expect(navigations).toEqual([expected]);
});

test('without a connection everyone shows as offline', async () => {
  renderPeople({ isConnected: false });

  expect(await screen.findAllByText('Offline')).toHaveLength(2);
});
