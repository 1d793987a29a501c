import { expect, test } from '../support/capture';
import { getButton, getField } from '../support/locators';
import { goOffline, stallRequests } from '../support/states';

test('sign-in', async ({ capture, openDevice, t }) => {
  const page = await openDevice(null);
  const submitButton = getButton(page, t('auth.signIn.submit'));
  await expect(submitButton).toBeVisible();
  await capture(page, 'sign-in');

  await submitButton.click();
  await capture(page, 'sign-in-invalid');

  await page.getByLabel(t('auth.fields.email')).fill('nobody@example.org');
  await page
    .getByLabel(t('auth.fields.password'), { exact: true })
    .fill('incorrect');
  const resumeRequests = await stallRequests(page, '/auth/login');
  await submitButton.click();
  await capture(page, 'sign-in-loading');
  await resumeRequests();
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await capture(page, 'sign-in-refused');

  await page.getByRole('tab', { name: t('auth.signIn.method.code') }).click();
  await goOffline(page);
  await capture(page, 'sign-in-offline');
});

test('sign-in on a TV', async ({ capture, openDevice, t }) => {
  const page = await openDevice(null, { kind: 'tv' });
  await expect(page.getByText(t('auth.signIn.tvCodeHint'))).toBeVisible();
  await capture(page, 'sign-in-code', { sizes: ['tv'] });
});

test('password reset', async ({ capture, openDevice, t }) => {
  const page = await openDevice(null);
  await getButton(page, t('auth.signIn.forgotPassword')).click();
  await page
    .getByRole('textbox', { name: t('auth.fields.email') })
    .fill('maria@example.org');
  await capture(page, 'forgot-password');

  await getButton(page, t('auth.forgotPassword.submit')).click();
  await expect(page.getByText(t('auth.resetPassword.title'))).toBeVisible();
  await capture(page, 'reset-password');

  await getButton(page, t('auth.resetPassword.resend')).click();
  await expect(page.getByText(t('auth.resetPassword.resent'))).toBeVisible();
  await capture(page, 'toast', { sizes: ['small', 'landscape'] });
});

test('sign-up and group set-up', async ({
  capture,
  language,
  openDevice,
  t,
}) => {
  const page = await openDevice(null);
  await getButton(page, t('auth.signIn.createAccount')).click();
  await capture(page, 'sign-up');

  await getField(page, t('auth.signUp.name')).fill('Maria Lopez');
  await getField(page, t('auth.fields.email')).fill(
    `maria.${language}@example.org`,
  );
  await getField(page, t('auth.fields.password')).fill('a-long-password');
  await getButton(page, t('auth.signUp.submit')).click();
  await expect(getField(page, t('auth.group.name'))).toBeVisible();
  await capture(page, 'create-group');

  await page.getByRole('tab', { name: t('auth.group.mode.join') }).click();
  await capture(page, 'join-group');
});
