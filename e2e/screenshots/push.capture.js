import { expect, test } from '../support/capture';
import { addButton } from '../support/gateway';
import { closeApp, getRingingNotification } from '../support/push';
import { failRequests, stallRequests } from '../support/states';

test('settings to turn on', async ({ capture, createGroup, openDevice, t }) => {
  const { admin } = await createGroup({ staffCount: 3 });
  const phone = await openDevice(admin, {
    deniedPermissions: ['notifications', 'battery'],
  });
  const warning = phone.getByText(t('push.warning.blocked.title'));
  await expect(warning).toBeVisible();
  await capture(phone, 'warning');

  await warning.click();
  await capture(phone, 'blocked');
  const turnOnButton = phone
    .getByText(t('push.setting.turnOn'), { exact: true })
    .first();
  await turnOnButton.click();
  await capture(phone, 'restricted');
  await turnOnButton.click();
  await capture(phone, 'ready');

  await phone.getByText(t('push.test.send')).click();
  await phone
    .getByText(t('push.staff.disconnected.hint'))
    .last()
    .scrollIntoViewIfNeeded();
  await phone.evaluate(() => {
    window.isDeviceLocked = true;
  });
  await capture(phone, 'test-waiting');
  await phone
    .getByRole('button', { name: t('push.action.stop'), exact: true })
    .click();
  await capture(phone, 'lock-screen');
  await phone
    .getByRole('button', { name: t('push.lockScreen.unlock') })
    .click();
  await capture(phone, 'test-received');
});

test('iPhone', async ({ addSession, capture, createGroup, openDevice, t }) => {
  const { admin } = await createGroup();
  const user = await addSession(admin, { platform: 'ios' });
  const phone = await openDevice(user, { platform: 'ios' });
  const warning = phone.getByText(t('push.warning.noStaff.title'));
  await expect(warning).toBeVisible();
  await capture(phone, 'no-staff-warning');

  await warning.click();
  await capture(phone, 'iphone');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
]) {
  test(`staff list ${state}`, async ({
    capture,
    createGroup,
    openDevice,
    t,
  }) => {
    const { admin } = await createGroup();
    const phone = await openDevice(admin);
    await interceptRequests(phone, '/push/reachability');
    await phone.reload();
    await phone.getByRole('tab').last().click();
    await phone.getByText(t('push.reachability.title')).click();
    await capture(phone, `staff-${state}`, { isScrolledToEnd: true });
  });
}

test('closed app', async ({ capture, createGroup, openDevice }) => {
  const { admin, patients } = await createGroup();
  const button = await addButton(admin, patients[0]);
  const phone = await openDevice(admin);
  await closeApp(phone);
  await button.press();
  await expect(getRingingNotification(phone)).toBeVisible();
  await capture(phone, 'closed');
});
