import { randomUUID } from 'node:crypto';
import { getButton, getField } from './locators';

export async function submitSignUpForm(page, displayName) {
  await getField(page, 'Your name').fill(displayName);
  await getField(page, 'E-mail address').fill(`${randomUUID()}@example.org`);
  await getField(page, 'Password').fill('a-long-password');
  await getButton(page, 'Create account').click();
}

export async function submitInviteCode(page, code) {
  await page.getByRole('tab', { name: 'Invite code' }).click();
  await getField(page, 'Invite code').fill(code);
  await getButton(page, 'Sign in').click();
}
