import { expect, test } from '../support/capture';
import { addRingtone } from '../support/files';
import { getButton } from '../support/locators';
import { failRequests, goOffline, stallRequests } from '../support/states';

const NAMES = {
  en: [
    'Door chimes',
    'Morning bells at the harbour',
    'Piano',
    'Birdsong',
    'Old telephone',
  ],
  ja: [
    'ドアチャイム',
    '港にひびく朝の鐘の音（録音）',
    'ピアノ',
    '小鳥',
    '黒電話',
  ],
};

test('ringtones', async ({ createGroup, openDevice, capture, language, t }) => {
  const { admin } = await createGroup();
  const page = await openDevice(admin);
  const addRingtones = async names => {
    for (const name of names) {
      await addRingtone(admin, name);
      await expect(page.getByRole('radio', { name })).toBeVisible();
    }
  };
  const ringtonesPath = `/members/${admin.id}/ringtones`;
  const stopFailing = await failRequests(page, ringtonesPath);
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await page
    .getByRole('button', { name: t('settings.rows.ringtones') })
    .click();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture(page, 'error');
  await stopFailing();
  const stopStalling = await stallRequests(page, ringtonesPath);
  await getButton(page, t('common.retry')).click();
  await capture(page, 'loading');
  await stopStalling();
  await expect(page.getByText(t('media.ringtones.emptyTitle'))).toBeVisible();
  await capture(page, 'empty');

  await addRingtones(NAMES[language].slice(0, 2));
  await page.getByRole('radio', { name: NAMES[language][0] }).click();
  await capture(page, 'filled');

  const goOnline = await goOffline(page);
  await capture(page, 'offline');
  await goOnline();

  await addRingtones(NAMES[language].slice(2));
  await getButton(page, t('media.ringtones.add')).click();
  await capture(page, 'refused');
});
