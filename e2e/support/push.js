import { expect } from './fixtures';

/** Restarts the page with only the push handlers running: React is not mounted and no socket opens. */
export async function closeApp(page) {
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.endsWith('pushRegistration')),
  );
  await Promise.all([
    page.waitForResponse(/\/push\/stream/),
    page.goto(`${page.url()}&closed`),
  ]);
  await expect(page.getByText('Open Kinbell')).toBeVisible();
}

export const getRingingNotification = page =>
  page.getByTestId('ringing-notification');

export const getLastingNotification = page => page.getByTestId('notification');
