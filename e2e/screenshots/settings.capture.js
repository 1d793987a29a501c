import { expect, test } from '../support/capture';
import { getButton } from '../support/locators';

test('settings', async ({ capture, createGroup, openDevice, t }) => {
  const { admin } = await createGroup();
  const page = await openDevice(admin, { deniedPermissions: ['headset'] });
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await capture(page, 'filled');

  await getButton(page, t('settings.confirmation.resend')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'toast', { sizes: ['small', 'landscape'] });

  for (const name of ['clockStyle', 'orientation', 'language']) {
    await page.getByText(t(`settings.rows.${name}`)).click();
    await capture(page, name);
    await getButton(page, t('common.close')).click();
  }
  await capture(page, 'account', { isScrolledToEnd: true });

  await getButton(page, t('settings.signOut.action')).click();
  await capture(page, 'sign-out');
});
