import { openTab } from './support/alerts';
import { establishCall, getRemoteTiles } from './support/calls';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { getRow, openMembers } from './support/history';
import { getButton, getField } from './support/locators';
import { expectMediaReleased } from './support/media';

const expectSignedOut = page =>
  expect(getButton(page, 'Sign in')).toBeVisible();

async function removeMember(page, member) {
  await getRow(page, member.displayName).click();
  await getRow(page, 'Remove from group').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByTestId('member-admin')).toBeHidden();
}

test('removing a member ends their call and keeps it in the history', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, admin, staff } = await establishCall(
    { createGroup, openDevice, t },
    { staffCount: 2 },
  );
  await admin.api.put(`/members/${staff[1].id}/admin`, { isAdmin: true });
  const page = await openDevice(staff[1]);
  await openMembers(page, t);

  await removeMember(page, admin);

  await expectSignedOut(phone);
  await expect(getRemoteTiles(tv)).toHaveCount(0);
  await expectMediaReleased(phone);
  await expectMediaReleased(tv);
  expect((await staff[1].api.get('/calls')).items).toMatchObject([
    {
      state: 'ended',
      participants: [
        { displayName: 'Maria Lopez' },
        { displayName: 'Haru Sato' },
      ],
    },
  ]);
});

test('removing the last recipient of a route flags it', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, staff, patients } = await createGroup({ staffCount: 2 });
  const button = await addButton(admin, patients[0], { type: 'nurseCall' });
  await admin.api.put(`/nurse-routes/${button.id}`, {
    staffIds: [staff[1].id],
  });
  const page = await openDevice(admin);
  await openMembers(page, t);

  await removeMember(page, staff[1]);
  await getButton(page, 'Back').click();

  await expect(page.getByText('1 button needs a recipient')).toBeVisible();
});

test('the last admin leaves only after naming another', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, staff } = await createGroup({
    staffCount: 2,
    patientCount: 0,
  });
  const page = await openDevice(admin);
  await openMembers(page, t);
  await getRow(page, admin.displayName).click();
  await expect(getRow(page, 'Leave group')).toBeDisabled();

  await getButton(page, 'Choose another admin').click();
  await getRow(page, staff[1].displayName).click();
  await page.getByRole('switch').click();
  await getButton(page, 'Make admin').click();
  await getButton(page, 'Back').click();
  await getRow(page, admin.displayName).click();
  await getRow(page, 'Leave group').click();
  await getButton(page, 'Leave').click();

  await expectSignedOut(page);
  expect(await staff[1].api.get('/members')).toMatchObject([
    { displayName: 'Ken Sato', isAdmin: true },
  ]);
});

test('changing the password signs out the other devices', async ({
  addSession,
  createGroup,
  openDevice,
}) => {
  const { admin } = await createGroup({ patientCount: 0 });
  const [page, otherPage] = await Promise.all([
    openDevice(admin),
    openDevice(await addSession(admin)),
  ]);
  await openTab(page, 'Settings');
  await getRow(page, 'Change password').click();

  await getField(page, 'Current password').fill(admin.password);
  await getField(page, 'New password').fill('another long password');
  await getButton(page, 'Save new password').click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await expectSignedOut(otherPage);
});

test('deleting an account removes its member', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, staff } = await createGroup({
    staffCount: 2,
    patientCount: 0,
  });
  const page = await openDevice(staff[1]);
  await openTab(page, 'Settings');
  await getRow(page, 'Delete account').click();

  await getField(page, 'Current password').fill(staff[1].password);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();

  await expectSignedOut(page);
  expect(await admin.api.get('/members')).toMatchObject([{ id: admin.id }]);
});
