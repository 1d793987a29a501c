import { expect, test } from '../support/capture';
import { chooseFiles, postMessage, uploadSample } from '../support/files';
import { getButton, getField, getText } from '../support/locators';
import { openService } from '../support/services';
import { failRequests, goOffline, stallRequests } from '../support/states';

const TWO_DAYS_MS = 48 * 60 * 60 * 1000;
const TRANSCODING = { timeout: 90_000 };
const TEXTS = {
  en: {
    short: 'We are coming at three, Mum. Love you!',
    video: 'The harbour last night, for you.',
    long: 'The nurse is coming at ten tomorrow instead of nine, so there is no hurry with breakfast. Your tablets are in the blue box on the kitchen table. I will call after lunch to hear how it went. Love you!',
  },
  ja: {
    short: 'お母さん、3時に会いに行くね。',
    video: 'ゆうべの港の様子です。',
    long: '明日の訪問看護は9時ではなく10時になりました。朝ごはんはゆっくり食べてください。お薬は台所のテーブルの青い箱に入っています。お昼すぎに電話するので、様子を聞かせてね。',
  },
};

const setHour = (page, hour) =>
  page.clock.setSystemTime(new Date().setHours(hour, 41));

test('staff messages', async ({
  createGroup,
  openDevice,
  capture,
  language,
  t,
}) => {
  const { admin, staff, patients } = await createGroup({
    staffCount: 2,
    patientCount: 2,
  });
  const texts = TEXTS[language];
  const page = await openDevice(admin);
  await openService(page, 'messages', t);
  await expect(page.getByText(t('media.messages.emptyTitle'))).toBeVisible();
  await capture(page, 'empty');
  await postMessage(admin, patients[1], { text: texts.long, durationMs: 3000 });

  await getButton(page, t('media.messages.create')).click();
  await getText(page.getByRole('dialog'), patients[0].displayName).click();
  await getButton(page, t('media.compose.submit')).click();
  await capture(page, 'compose-invalid');
  await getField(page, t('media.compose.textLabel')).fill(texts.video);
  await chooseFiles(getButton(page, t('media.compose.chooseVideo')), 'video');
  await capture(page, 'compose');
  await getButton(page, t('media.compose.submit')).click();

  await postMessage(staff[1], patients[0], { text: texts.short });
  const playButton = getButton(page, t('media.messages.play'));
  await expect(playButton).toBeVisible(TRANSCODING);
  await expect(page.getByText(t('media.compose.sending'))).toBeHidden();
  await capture(page, 'list');
  await playButton.click();
  await capture(page, 'player');
});

test('message states', async ({
  createGroup,
  openDevice,
  capture,
  language,
  t,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 8 });
  await postMessage(admin, patients[1], { text: TEXTS[language].short });
  const page = await openDevice(admin, { deniedPermissions: ['camera'] });

  const stopFailing = await failRequests(page, '/messages');
  await openService(page, 'messages', t);
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture(page, 'error');
  await stopFailing();
  const stopStalling = await stallRequests(page, '/messages');
  await getButton(page, t('common.retry')).click();
  await capture(page, 'loading');
  await stopStalling();

  await getButton(page, t('media.messages.create')).click();
  await capture(page, 'recipient');
  await getText(page.getByRole('dialog'), patients[0].displayName).click();
  await getField(page, t('media.compose.textLabel')).fill(TEXTS[language].long);
  await getButton(page, t('media.compose.recordVideo')).click();
  await capture(page, 'compose-denied');
  await goOffline(page);
  await getButton(page, t('media.compose.submit')).click();
  await expect(page.getByText(t('media.uploads.waiting'))).toBeVisible();
  await capture(page, 'offline');
});

test('profile picture', async ({ createGroup, openDevice, capture, t }) => {
  const page = await openDevice((await createGroup()).admin);
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await page.getByTestId('identity-card').click();
  const avatarButton = getButton(page, t('media.avatar.change'));

  await avatarButton.click();
  await chooseFiles(page.getByText(t('media.avatar.choose')), 'sunflowers');
  await expect(avatarButton.locator('img')).toBeAttached();
  await avatarButton.click();
  await capture(page, 'avatar');
});

for (const [period, hour] of [
  ['day', 9],
  ['night', 23],
]) {
  test(`patient home by ${period}`, async ({
    createGroup,
    openDevice,
    capture,
    language,
  }) => {
    const { staff, patients } = await createGroup({ staffCount: 2 });
    const tv = await openDevice(patients[0], { kind: 'tv' });
    await setHour(tv, hour);
    await tv.reload();
    const showMessage = async (textName, fields) => {
      const text = TEXTS[language][textName];
      await postMessage(staff[1], patients[0], {
        text,
        durationMs: TWO_DAYS_MS,
        ...fields,
      });
      await expect(tv.getByTestId('family-message')).toContainText(
        text.slice(0, 8),
      );
    };

    await showMessage('short');
    await capture(tv, `home-${period}`);
    await showMessage('long');
    await capture(tv, `home-${period}-long`);
    await showMessage('video', {
      videoId: await uploadSample(staff[1], 'video', 'video'),
    });
    await tv
      .locator('video')
      .evaluate(video => video.toggleAttribute('loop'), null, TRANSCODING);
    await capture(tv, `home-${period}-video`);
  });
}
