import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import GroupSetupScreen from '@screens/auth/GroupSetupScreen';
import SignInScreen from '@screens/auth/SignInScreen';
import SignUpScreen from '@screens/auth/SignUpScreen';
import { buildPatient, buildSession } from '../../support/factories';
import { createFakeAdapters } from '../../support/fakes';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

const submitForm = (valueByLabel, buttonName) => {
  Object.entries(valueByLabel).forEach(([label, value]) =>
    fireEvent.changeText(screen.getByLabelText(label), value),
  );
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
};

describe('sign-up', () => {
  const VALID_VALUES = {
    'Your name': 'Maria Lopez',
    'E-mail address': 'maria@example.org',
    Password: 'a-long-password',
  };

  test.each([
    [{ 'Your name': ' ' }, 'Enter your name.'],
    [
      { 'E-mail address': 'maria@example' },
      'Enter an address like name@example.com.',
    ],
    [{ Password: '1234567' }, 'Use at least 8 characters.'],
    [{ Password: 'x'.repeat(129) }, 'Use at most 128 characters.'],
  ])(
    'invalid input %# is refused without a request',
    async (values, expected) => {
      const { requests } = renderScreen(SignUpScreen, { member: null });

      submitForm({ ...VALID_VALUES, ...values }, 'Create account');

      expect(await screen.findByText(expected)).toBeOnTheScreen();
      expect(requests).toEqual([]);
    },
  );

  test('an address in full-width characters is sent', async () => {
    const { requests } = renderScreen(SignUpScreen, {
      member: null,
      api: { 'POST /auth/signup': buildSession(null) },
    });

    submitForm(
      {
        ...VALID_VALUES,
        'E-mail address': 'ｍａｒｉａ＠ｅｘａｍｐｌｅ．ｏｒｇ ',
      },
      'Create account',
    );

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test.each([
    [refuseWith(409, 'email_taken'), /already has an account/],
    [
      refuseWith(422, 'invalid_input', {
        email: ['Not a valid email address.'],
      }),
      /This wasn’t accepted/,
    ],
  ])(
    'server refusal %# is shown beside its field',
    async (refusal, expected) => {
      renderScreen(SignUpScreen, {
        member: null,
        api: { 'POST /auth/signup': refusal },
      });

      submitForm(VALID_VALUES, 'Create account');

      expect(await screen.findByRole('alert')).toHaveTextContent(expected);
    },
  );
});

describe('sign-in on a TV', () => {
  const renderOnTv = () => {
    const adapters = createFakeAdapters();
    adapters.deviceInfo.isTv = true;
    return renderScreen(SignInScreen, {
      member: null,
      adapters,
      api: { 'POST /auth/login': buildSession(buildPatient()) },
    });
  };

  test('an incomplete code does not use up a guess', async () => {
    const { requests } = renderOnTv();

    submitForm({ 'Invite code': 'ACD-EFH' }, 'Sign in');

    expect(
      await screen.findByText('A code has 9 letters and numbers.'),
    ).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('a patient’s code is followed by the permission prompts for calls', async () => {
    const { adapters } = renderOnTv();

    submitForm({ 'Invite code': 'ａｃｄ efh347' }, 'Sign in');

    await waitFor(() =>
      expect(adapters.permissions.requestPermission.mock.calls).toEqual([
        ['camera'],
        ['microphone'],
        ['headset'],
      ]),
    );
  });
});

test('joining with a role that the code does not grant is explained', async () => {
  const api = {
    'POST /invites/lookup': { groupId: 'group-1', role: 'staff' },
    'POST /groups/group-1/join': refuseWith(409, 'role_mismatch'),
  };
  const { requests } = renderScreen(GroupSetupScreen, { api });

  fireEvent.press(screen.getByText('Join a group'));
  fireEvent.press(screen.getByText('Patient'));
  submitForm({ 'Invite code': 'ACD-EFH-347' }, 'Join group');

  expect(
    await screen.findByText(/This code is for the other role/),
  ).toBeOnTheScreen();
  expect(requests.at(-1).body).toEqual({
    code: 'ACD-EFH-347',
    role: 'patient',
  });
});
