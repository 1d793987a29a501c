import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { getMemberRow } from './support/people';
import { submitInviteCode, submitSignUpForm } from './support/signIn';

const CODE_PATTERN = /\b[A-Z0-9]{3}-[A-Z0-9]{3}-[A-Z0-9]{3}\b/;

test(
  'a new admin creates a group and sees one idle patient',
  { tag: '@acceptance-01' },
  async ({ openDevice }) => {
    const phone = await openDevice(null);
    await getButton(phone, 'Create an account').click();
    await submitSignUpForm(phone, 'Maria Lopez');
    await getField(phone, 'Group name').fill('Maple Home Care');
    await getButton(phone, 'Create group').click();

    await getButton(phone, 'Add a patient').click();
    await getField(phone, 'Patient’s name').fill('Haru Sato');
    await getButton(phone, 'Add and get a code').click();
    const code = await phone.getByTestId('invite-code').innerText();
    await getButton(phone, 'Done').click();

    const tv = await openDevice(null, { kind: 'tv' });
    await submitInviteCode(tv, code.toLowerCase().replaceAll('-', ' '));

    await expect(getButton(tv, 'Call')).toBeEnabled();
    await expect(phone.getByTestId('member-row')).toHaveText([
      /Haru Sato.*Patient.*Idle/,
    ]);
  },
);

test('a staff code typed at sign-in leads through sign-up into the group', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup();
  const { code } = await admin.api.post('/invites', { role: 'staff' });
  const phone = await openDevice(null);

  await submitInviteCode(phone, code);
  await submitSignUpForm(phone, 'Ken Sato');
  await getButton(phone, 'Join group').click();

  await expect(getMemberRow(phone, patients[0])).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({
  createGroup,
  openDevice,
  readMail,
}) => {
  const { admin, patients } = await createGroup();
  const phone = await openDevice(null);
  await getField(phone, 'E-mail address').fill(admin.email);
  await getButton(phone, 'Forgot password?').click();
  await getButton(phone, 'Send code').click();

  const mail = await readMail(admin.email, /password/i);
  await getField(phone, 'Code from the e-mail').fill(
    mail.body.match(CODE_PATTERN)[0],
  );
  await getField(phone, 'New password').fill('another-password');
  await getButton(phone, 'Save and sign in').click();

  await expect(getMemberRow(phone, patients[0])).toBeVisible();
});

test('signing out revokes the session', async ({ createGroup, openDevice }) => {
  const { admin } = await createGroup();
  const phone = await openDevice(admin);
  await phone.getByRole('tab', { name: 'Settings' }).click();

  await getButton(phone, 'Sign out').click();
  await Promise.all([
    phone.waitForResponse('**/auth/logout'),
    getButton(phone.getByRole('dialog'), 'Sign out').click(),
  ]);

  await expect(getButton(phone, 'Sign in')).toBeVisible();
  await expect(admin.api.get('/auth/me')).rejects.toThrow(/401/);
});

test('a TV whose session is revoked returns to sign-in', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup();
  const tv = await openDevice(patients[0], { kind: 'tv' });

  await admin.api.delete(`/sessions/${patients[0].session.sessionId}`);

  await expect(getField(tv, 'Invite code')).toBeVisible();
});
