import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import MemberAdminScreen from '@screens/admin/MemberAdminScreen';
import MembersScreen from '@screens/admin/MembersScreen';
import { buildAdmin, buildPatient } from '../../support/factories';
import { buildDeviceSession } from '../../support/historyFactories';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

jest.useFakeTimers();

const admin = buildAdmin();
const patient = buildPatient();
const session = buildDeviceSession();

const renderMember = ({ id }, api) =>
  renderScreen(MemberAdminScreen, {
    member: admin,
    params: { memberId: id },
    api: {
      'GET /members': [admin, patient],
      [`GET /members/${id}/sessions`]: [session],
      ...api,
    },
  });

test('a revoked invite leaves the list', async () => {
  const invites = [
    {
      id: 'invite-1',
      role: 'staff',
      email: 'dana@example.org',
      expiresAt: '2030-01-01T12:00:00Z',
    },
  ];
  renderScreen(MembersScreen, {
    member: admin,
    api: {
      'GET /members': [admin],
      'GET /invites': () => [...invites],
      'DELETE /invites/invite-1': () => invites.pop(),
    },
  });

  await pressButton('Revoke the invite for dana@example.org');
  await pressButton('Revoke');

  await waitFor(() =>
    expect(screen.queryByText('dana@example.org')).not.toBeOnTheScreen(),
  );
});

test('a patient’s device can be signed out', async () => {
  const revokeSession = jest.fn();
  renderMember(patient, { [`DELETE /sessions/${session.id}`]: revokeSession });

  await pressButton('Sign out Living room TV');
  await pressButton('Sign out');

  await waitFor(() => expect(revokeSession).toHaveBeenCalledTimes(1));
});

test('a patient can be given a code for another device', async () => {
  const { navigations } = renderMember(patient);

  await pressButton('Get a code for a device');

  expect(navigations).toEqual([
    { name: 'InviteMember', params: { patientId: patient.id } },
  ]);
});

test('a cancelled removal sends no request', async () => {
  const removeMember = jest.fn();
  renderMember(patient, { [`DELETE /members/${patient.id}`]: removeMember });

  fireEvent.press(await screen.findByText('Remove from group'));
  await pressButton('Cancel');

  expect(removeMember).not.toHaveBeenCalled();
});

test('a failed removal is reported', async () => {
  renderMember(patient, {
    [`DELETE /members/${patient.id}`]: refuseWith(503, 'unavailable'),
  });

  fireEvent.press(await screen.findByText('Remove from group'));
  await pressButton('Remove');

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
});

test('the last admin cannot step down', async () => {
  renderMember(admin);

  expect(await screen.findByRole('switch')).toBeDisabled();
});

test('the only member is warned that leaving deletes the group', async () => {
  renderMember(admin, { 'GET /members': [admin] });

  fireEvent.press(await screen.findByText('Leave group'));

  expect(
    await screen.findByText(/group and its history will be deleted/),
  ).toBeOnTheScreen();
});
