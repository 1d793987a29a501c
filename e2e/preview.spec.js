import { seedDatabase } from '../scripts/lib/server';
import { openTab } from './support/alerts';
import { waitForSocketConnections } from './support/devices';
import { expect, test } from './support/fixtures';
import { expectMediaBetween } from './support/media';

const DEMO_LOGINS = ['haru', 'maria', 'ken', 'edith'];

/** Resolves with each login's frame once all of them are online. */
async function loadPreview(page) {
  await Promise.all([
    waitForSocketConnections(page, DEMO_LOGINS.length),
    page.goto('/'),
  ]);
  return DEMO_LOGINS.map(login =>
    page.frame({ url: url => url.searchParams.get('login') === login }),
  );
}

test.beforeAll(() => seedDatabase(process.env));

test('a press in the preview becomes a live video call in the demo group', async ({
  openPage,
  t,
}) => {
  const page = await openPage({ width: 1440, height: 800 });
  const [haruTv, mariaPhone] = await loadPreview(page);

  await page.getByRole('button', { name: 'Help' }).click();
  await expect(page.getByRole('status')).toContainText('reported a press');
  await mariaPhone
    .getByRole('button', { name: t('calls.controls.answer'), exact: true })
    .click();

  await expectMediaBetween(haruTv, mariaPhone);
});

test('the preview has a camera to watch', async ({ openPage, t }) => {
  const page = await openPage({ width: 1440, height: 800 });
  const [, mariaPhone] = await loadPreview(page);

  await openTab(mariaPhone, t('common.tabs.Services'));

  await expect(mariaPhone.getByTestId('service-cameras')).toContainText(
    '1 available',
  );
});
