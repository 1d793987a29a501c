import { fireEvent, screen } from '@testing-library/react-native';
import InviteMemberScreen from '@screens/people/InviteMemberScreen';
import { buildGroup, buildPatient } from '../../support/factories';
import { renderScreen } from '../../support/render';

const CODE = 'ACD-EFH-347';
const haru = buildPatient({ presence: 'offline' });

const renderInvite = params => {
  const createInvite = jest.fn(({ role, email = null }) => ({
    code: CODE,
    invite: {
      role,
      email,
      patientId: role === 'patient' ? haru.id : null,
      expiresAt: '2027-01-16T12:00:00Z',
    },
  }));
  const api = {
    'GET /group': buildGroup(),
    'GET /members': [haru],
    'POST /invites': ({ body }) => createInvite(body),
  };
  return { createInvite, ...renderScreen(InviteMemberScreen, { params, api }) };
};

test('a name of only spaces is refused before any request', async () => {
  const { createInvite } = renderInvite();

  fireEvent.changeText(screen.getByLabelText('Patient’s name'), ' 　');
  fireEvent.press(screen.getByText('Add and get a code'));

  expect(
    await screen.findByText('Enter the patient’s name.'),
  ).toBeOnTheScreen();
  expect(createInvite).not.toHaveBeenCalled();
});

test('pressing Enter twice adds one patient', async () => {
  const { createInvite } = renderInvite();
  fireEvent.changeText(screen.getByLabelText('Patient’s name'), 'Haru Sato');

  fireEvent(screen.getByLabelText('Patient’s name'), 'submitEditing');
  fireEvent(screen.getByLabelText('Patient’s name'), 'submitEditing');
  await screen.findByText(CODE);

  expect(createInvite.mock.calls).toEqual([
    [{ role: 'patient', displayName: 'Haru Sato' }],
  ]);
});

test('a staff invite with an address is mailed', async () => {
  renderInvite({ role: 'staff' });

  fireEvent.changeText(
    screen.getByLabelText('E-mail address (optional)'),
    ' ken@example.org ',
  );
  fireEvent.press(screen.getByText('Send invite'));

  expect(
    await screen.findByText('We’ve e-mailed the code to ken@example.org.'),
  ).toBeOnTheScreen();
});

test('a staff code without an address can be shared', async () => {
  const { adapters } = renderInvite({ role: 'staff' });

  fireEvent.press(screen.getByText('Get a code'));
  fireEvent.press(await screen.findByText('Share code'));

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(CODE),
  );
});

test('a code for another device names the existing patient', async () => {
  const { createInvite } = renderInvite({ patientId: haru.id });

  fireEvent.press(screen.getByText('Get a code'));
  await screen.findByText(CODE);

  expect(createInvite).toHaveBeenCalledWith({
    role: 'patient',
    patientId: haru.id,
  });
});

test('going back asks before a typed name is discarded', async () => {
  renderInvite();
  fireEvent.changeText(screen.getByLabelText('Patient’s name'), 'Edith');

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  fireEvent.press(await screen.findByText('Keep editing'));

  expect(await screen.findByDisplayValue('Edith')).toBeOnTheScreen();
});
