import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ChangePasswordScreen from '@screens/account/ChangePasswordScreen';
import DeleteAccountScreen from '@screens/account/DeleteAccountScreen';
import ProfileScreen from '@screens/account/ProfileScreen';
import SignedInDevicesScreen from '@screens/account/SignedInDevicesScreen';
import { setSession, useSessionStore } from '@store/sessionStore';
import {
  buildAdmin,
  buildPatient,
  buildSession,
} from '../../support/factories';
import { buildDeviceSession } from '../../support/historyFactories';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

const member = buildAdmin();

const fillField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

test('a new name is shown on the profile', async () => {
  renderScreen(ProfileScreen, {
    member,
    api: {
      [`PATCH /members/${member.id}`]: ({ body }) => ({ ...member, ...body }),
    },
  });

  fireEvent.press(screen.getByText('Name'));
  fillField('Name', 'Maria Park');
  await pressButton('Save');

  expect(await screen.findByText('Maria Park')).toBeOnTheScreen();
});

test('only the other devices can be signed out from the list', async () => {
  const sessions = [
    buildDeviceSession({ id: 'session-1', deviceName: 'Pixel' }),
    buildDeviceSession({ deviceName: 'Tablet' }),
  ];
  renderScreen(SignedInDevicesScreen, {
    member,
    api: { [`GET /members/${member.id}/sessions`]: sessions },
  });

  expect(await screen.findByLabelText('Sign out Tablet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Sign out Pixel')).toBeNull();
});

test('a wrong current password is reported', async () => {
  renderScreen(ChangePasswordScreen, {
    api: { 'PUT /auth/password': refuseWith(403, 'wrong_password') },
  });

  fillField('Current password', 'wrong password');
  fillField('New password', 'another long password');
  await pressButton('Save new password');

  expect(
    await screen.findByText('That isn’t your current password.'),
  ).toBeOnTheScreen();
});

test('the last admin must name another before deleting the account', async () => {
  renderScreen(DeleteAccountScreen, {
    member,
    api: { 'GET /members': [member, buildPatient()] },
  });

  expect(await screen.findByText('Choose another admin')).toBeOnTheScreen();
  expect(screen.queryByText('Delete my account')).toBeNull();
});

test('an account without a group can be deleted', async () => {
  setSession(buildSession(null));
  renderScreen(DeleteAccountScreen, {
    member: null,
    api: { 'POST /auth/account-deletion': '' },
  });

  fillField('Current password', 'correct password');
  await pressButton('Delete my account');
  await pressButton('Delete');

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
});
