import { test } from '../support/capture';
import { getButton } from '../support/locators';

test('settings', async ({ capture, createGroup, openDevice, t }) => {
  const { admin } = await createGroup();
  const page = await openDevice(admin, { deniedPermissions: ['headset'] });
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await capture(page, 'filled');

  await page.getByText(t('settings.rows.clockStyle')).click();
  await capture(page, 'clock-style');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('settings.signOut.action')).click();
  await capture(page, 'sign-out');
});
