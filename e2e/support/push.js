import { createApiClient } from './api';
import { expect } from './fixtures';

/** The server ends a direct call that rings while it still processes the callee's disconnect. */
async function waitUntilOffline(page) {
  const token = await page.evaluate(() => {
    const sessionKey = Object.keys(localStorage).find(key =>
      key.endsWith('session'),
    );
    return JSON.parse(localStorage[sessionKey]).state.token;
  });
  const api = createApiClient(token);
  await expect
    .poll(async () => (await api.get('/auth/me')).member.presence)
    .toBe('offline');
}

/**
 * Restarts the page with only the push handlers running: React is not mounted and no socket opens.
 * `page` must be its member's only online device.
 */
export async function closeApp(page) {
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.endsWith('pushRegistration')),
  );
  await Promise.all([
    page.waitForResponse(/\/push\/stream/),
    page.goto(`${page.url()}&closed`),
  ]);
  await expect(page.getByText('Open Kinbell')).toBeVisible();
  await waitUntilOffline(page);
}

export const getRingingNotification = page =>
  page.getByTestId('ringing-notification');

export const getLastingNotification = page => page.getByTestId('notification');
