import { openPhoneAndTv, startCall } from './support/calls';
import { chooseFiles, postMessage, uploadSample } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { openMemberSheet } from './support/people';

const TRANSCODING_TIMEOUT_MS = 60_000;

const getBanner = page => page.getByTestId('family-message');

const getPlayer = page => page.locator('video[data-player]');

/** Keeps the short sample from ending, which would remove its player. */
const loopVideos = page =>
  page.evaluate(() =>
    document.addEventListener(
      'play',
      ({ target }) => target.toggleAttribute('loop', true),
      { capture: true },
    ),
  );

async function openComposer(phone, patient, t) {
  const sheet = await openMemberSheet(phone, patient);
  await getButton(sheet, t('people.sheet.message')).click();
}

test('a message appears live on the TV with its sender’s picture', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, admin, patients } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  await admin.api.put(`/members/${admin.id}/avatar`, {
    mediaId: await uploadSample(admin, 'avatar', 'cosmos'),
  });

  await openComposer(phone, patients[0], t);
  await getField(phone, 'Message').fill('We are coming at three.');
  await getButton(phone, 'Send').click();

  await expect(getBanner(tv)).toContainText('Maria says');
  await expect(getBanner(tv)).toContainText('We are coming at three.');
  await expect(getBanner(tv).locator('img')).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});

test('a video message plays on the TV without a touch', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, patients } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  await loopVideos(tv);

  await openComposer(phone, patients[0], t);
  await chooseFiles(getButton(phone, 'Choose'), 'video');
  await expect(phone.getByText('Watch your video')).toBeVisible();
  await getButton(phone, 'Send').click();

  await expect(getPlayer(tv)).toBeVisible({ timeout: TRANSCODING_TIMEOUT_MS });
  await expect(getPlayer(tv)).not.toHaveJSProperty('currentTime', 0);
  await expect(getBanner(tv)).toContainText('Maria sent you a video');
});

test('a video gives way to a call', async ({ createGroup, openDevice, t }) => {
  const { phone, tv, admin, patients } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  await loopVideos(tv);
  await postMessage(admin, patients[0], {
    videoId: await uploadSample(admin, 'video', 'video'),
  });
  await expect(getPlayer(tv)).toBeVisible({ timeout: TRANSCODING_TIMEOUT_MS });

  await startCall(phone, patients[0], t);

  await expect(getPlayer(tv)).toHaveCount(0);
});
