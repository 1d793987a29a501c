import { enableAutoAnswer, startCall } from '../support/calls';
import { expect, test } from '../support/capture';
import { addButton } from '../support/gateway';
import { getRow, openMembers } from '../support/history';
import { getButton, getField } from '../support/locators';
import { getMemberRow, openMemberSheet } from '../support/people';
import { failRequests, goOffline, stallRequests } from '../support/states';

/** Restarts the app without its offline copy of the member list. */
async function reloadWithoutCache(page) {
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.endsWith(':queries'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.reload();
}

test('member list and sheet', async ({
  capture,
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, staff, patients } = await createGroup({
    staffCount: 3,
    patientCount: 4,
  });
  await openDevice(patients[0], { kind: 'tv' });
  const page = await openDevice(admin);
  await expect(getMemberRow(page, patients[0])).toContainText(
    t('people.status.idle'),
  );
  await capture(page, 'filled');

  const sheet = await openMemberSheet(page, patients[0]);
  await capture(page, 'patient-sheet');
  await sheet.getByText(t('people.sheet.callWithSecond')).click();
  await capture(page, 'second-callee');
  await getButton(page, t('common.close')).last().click();
  await getButton(page, t('common.close')).click();

  await openMemberSheet(page, staff[1]);
  await capture(page, 'staff-sheet');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('people.list.search')).click();
  await getField(page, t('common.memberSearch.placeholder')).fill('Quentin');
  await capture(page, 'no-match');
  await getButton(page, t('people.list.closeSearch')).click();

  await goOffline(page);
  await capture(page, 'offline');
  await openMemberSheet(page, patients[0]);
  await capture(page, 'offline-sheet');
});

test('live statuses', async ({ capture, createGroup, openDevice, t }) => {
  const { admin, staff, patients } = await createGroup({
    staffCount: 3,
    patientCount: 4,
  });
  const [, callee, idlePatient, alertingPatient] = patients;
  const [callerPhone] = await Promise.all([
    openDevice(admin),
    openDevice(callee, { kind: 'tv' }),
    openDevice(idlePatient, { kind: 'tv' }),
    enableAutoAnswer(admin, callee),
  ]);
  await startCall(callerPhone, callee, t);
  const page = await openDevice(staff[2]);
  await expect(getMemberRow(page, callee)).toContainText(
    t('people.status.inCall'),
  );

  // Routed to the admin only, so that this phone shows the banner and no full-screen alert.
  const button = await addButton(admin, alertingPatient, { type: 'nurseCall' });
  await admin.api.put(`/nurse-routes/${button.id}`, { staffIds: [admin.id] });
  await button.press();
  await expect(page.getByLabel(t('people.list.openAlert'))).toBeVisible();
  await capture(page, 'live');
});

test('empty group and invites', async ({
  capture,
  createGroup,
  names,
  openDevice,
  t,
}) => {
  const { admin } = await createGroup({ patientCount: 0 });
  const page = await openDevice(admin);
  await expect(page.getByText(t('people.list.emptyTitle'))).toBeVisible();
  await capture(page, 'empty');

  await getButton(page, t('people.list.addPatient')).click();
  await getField(page, t('people.invite.name')).fill(names.patients[0]);
  await capture(page, 'invite-patient');
  await getButton(page, t('common.back')).click();
  await capture(page, 'invite-discard');
  await getButton(page, t('common.discard.cancel')).click();
  await getButton(page, t('people.invite.submitPatient')).click();
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await capture(page, 'patient-code');
  await getButton(page, t('common.done')).click();
  await capture(page, 'first-patient');

  await getButton(page, t('people.invite.title')).click();
  await page.getByRole('tab', { name: t('people.invite.role.staff') }).click();
  await getField(page, t('people.invite.email')).fill('ken@example.org');
  await capture(page, 'invite-staff');
  await getButton(page, t('people.invite.submitEmail')).click();
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await capture(page, 'staff-code');
});

test('loading and error', async ({ capture, createGroup, openDevice, t }) => {
  const { admin } = await createGroup();
  const page = await openDevice(admin);
  const resumeRequests = await stallRequests(page, '/members');
  await reloadWithoutCache(page);
  await expect(page.getByLabel(t('common.loading'))).toBeVisible();
  await capture(page, 'loading');
  await resumeRequests();

  await failRequests(page, '/members');
  await reloadWithoutCache(page);
  await expect(page.getByText(t('common.query.errorTitle'))).toBeVisible();
  await capture(page, 'error');
});

test('code for another device', async ({
  capture,
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  const page = await openDevice(admin);
  await openMembers(page, t);
  await getRow(page, patients[0].displayName).click();
  await getButton(page, t('admin.member.newCode')).click();
  await capture(page, 'invite-device');
});
