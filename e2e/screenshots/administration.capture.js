import { openTab } from '../support/alerts';
import { enableAutoAnswer } from '../support/calls';
import { expect, test } from '../support/capture';
import { getRow, openAdmin } from '../support/history';
import { getButton } from '../support/locators';
import { failRequests, stallRequests } from '../support/states';

test('admin', async ({ capture, createGroup, openDevice, t }) => {
  const { admin, patients } = await createGroup({
    staffCount: 2,
    patientCount: 2,
  });
  await admin.api.post('/invites', {
    role: 'staff',
    email: 'dana@example.org',
  });
  const page = await openDevice(admin);
  const goBack = () => getButton(page, t('common.back')).click();
  const closeSheet = () => getButton(page, t('common.close')).click();

  await openAdmin(page, t);
  await capture(page, 'admin');
  await getRow(page, t('admin.timeZone.title')).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capture(page, 'time-zone');
  await closeSheet();
  await getRow(page, t('admin.group.conferenceUrl')).click();
  await capture(page, 'conference-link');
  await closeSheet();
  await getRow(page, t('admin.members.title')).click();
  await capture(page, 'members');
  await capture(page, 'members-end', { isScrolledToEnd: true });
  await getRow(page, admin.displayName).click();
  await capture(page, 'last-admin');
  await goBack();
  await getRow(page, patients[0].displayName).click();
  await capture(page, 'patient');
  await getRow(page, t('admin.removal.remove.row')).click();
  await capture(page, 'removal');
});

test('auto-answer rules', async ({ capture, createGroup, openDevice, t }) => {
  const { admin, patients } = await createGroup({ staffCount: 3 });
  await enableAutoAnswer(admin, patients[0]);
  const page = await openDevice(admin);
  await openAdmin(page, t);

  const stopFailing = await failRequests(page, /auto-answer-rules/);
  await getRow(page, t('calls.autoAnswer.title')).click();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture(page, 'auto-answer-error');
  await stopFailing();

  const resumeRequests = await stallRequests(page, /auto-answer-rules/);
  await getButton(page, t('common.retry')).click();
  await capture(page, 'auto-answer-loading');
  await resumeRequests();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture(page, 'auto-answer');
  await capture(page, 'auto-answer-end', { isScrolledToEnd: true });
});

test('no patients', async ({ capture, createGroup, openDevice, t }) => {
  const { admin } = await createGroup({ patientCount: 0 });
  const page = await openDevice(admin);
  await openAdmin(page, t);

  await getRow(page, t('calls.autoAnswer.title')).click();
  await capture(page, 'auto-answer-empty');
});

test('account', async ({ addSession, capture, createGroup, openDevice, t }) => {
  const { staff } = await createGroup({ staffCount: 2, patientCount: 0 });
  await addSession(staff[1], { name: 'iPhone 15', platform: 'ios' });
  const page = await openDevice(staff[1]);

  await openTab(page, t('common.tabs.Settings'));
  await page.getByTestId('identity-card').click();
  await capture(page, 'profile');
  for (const name of ['signedInDevices', 'changePassword', 'deleteAccount']) {
    await getButton(page, t('common.back')).click();
    await getRow(page, t(`settings.rows.${name}`)).click();
    await capture(page, name);
  }
});

test('staff member and last admin', async ({
  capture,
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, staff } = await createGroup({ staffCount: 2 });
  const page = await openDevice(admin);
  const goBack = () => getButton(page, t('common.back')).click();

  await openTab(page, t('common.tabs.Settings'));
  await getRow(page, t('settings.rows.deleteAccount')).click();
  await capture(page, 'deleteAccount-last-admin');
  await goBack();
  await page.getByTestId('identity-card').click();
  await getRow(page, t('account.profile.name')).click();
  await capture(page, 'profile-name');
  await getButton(page, t('common.close')).click();
  await goBack();

  await openAdmin(page, t);
  await capture(page, 'group', { isScrolledToEnd: true });
  await getRow(page, t('admin.members.title')).click();
  const stopFailing = await failRequests(page, /sessions/);
  await getRow(page, staff[1].displayName).click();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture(page, 'staff-error');
  await stopFailing();
  await getButton(page, t('common.retry')).click();
  await capture(page, 'staff');
  await page.getByRole('switch').click();
  await capture(page, 'make-admin');
});
