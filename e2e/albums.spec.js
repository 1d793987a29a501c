import { readFile } from 'node:fs/promises';
import { getPhotos, openAlbum, openAlbums } from './support/albums';
import { chooseFiles, createAlbum, listPhotos } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

const JPEG_SIGNATURE = 'ffd8ff';

/** Fails album and media requests as a lost connection does. Unlike goOffline, it allows a reload. */
async function disconnectApi(page) {
  const matchUrl = ({ pathname }) => /^\/(albums|media)/.test(pathname);
  await page.route(matchUrl, route => route.abort());
  return () => page.unroute(matchUrl);
}

const listStoredFiles = page =>
  page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map(name => caches.open(name)),
    );
    const requests = await Promise.all(stores.map(store => store.keys()));
    return requests.flat().map(({ url }) => url);
  });

async function openGardenAlbum({ createGroup, openDevice, t }, sampleNames) {
  const { admin, patients } = await createGroup();
  const album = await createAlbum(admin, patients[0], 'Garden', sampleNames);
  const phone = await openDevice(admin);
  await openAlbum(phone, patients[0], album, t);
  await expect(
    getPhotos(phone, t).first().or(phone.getByText('No photos yet')),
  ).toBeVisible();
  const restartApp = async () => {
    // The query cache is written to storage at most once a second.
    await phone.waitForFunction(() =>
      Object.values(localStorage).some(value => value.includes('"photos"]')),
    );
    await phone.reload();
    await openAlbum(phone, patients[0], album, t);
  };
  return { admin, album, phone, restartApp };
}

test('a photo taken for a new album can be downloaded', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  const phone = await openDevice(admin);
  await openAlbums(phone, patients[0], t);

  await getButton(phone, 'Create an album').click();
  await getField(phone, 'Album name').fill('Living room');
  await getButton(phone, 'Create album').click();
  await getButton(phone, 'Take photo').click();
  await expect(phone.locator('video')).not.toHaveJSProperty('videoWidth', 0);
  await getButton(phone, 'Take photo').click();
  await getButton(phone, 'Use photo').click();
  await getPhotos(phone, t).click();
  const download = phone.waitForEvent('download');
  await getButton(phone, 'Download').click();

  const content = await readFile(await (await download).path());
  expect(content.toString('hex', 0, 3)).toBe(JPEG_SIGNATURE);
});

test('a swipe shows the next photo', async ({ createGroup, openDevice, t }) => {
  const { phone } = await openGardenAlbum({ createGroup, openDevice, t }, [
    'cosmos',
    'tea',
  ]);
  await getPhotos(phone, t).first().click();
  await expect(phone.getByRole('img', { name: 'Photo:' })).toBeAttached();

  await phone.mouse.move(320, 400);
  await phone.mouse.down();
  await phone.mouse.move(80, 400, { steps: 8 });
  await phone.mouse.up();

  await expect(phone.getByText('2 of 2')).toBeVisible();
});

test('uploads queued offline survive a restart, and a refused one blocks no other', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, album, phone, restartApp } = await openGardenAlbum({
    createGroup,
    openDevice,
    t,
  });
  const reconnectApi = await disconnectApi(phone);

  await chooseFiles(
    getButton(phone, 'Add photos'),
    'cosmos',
    Buffer.from('not an image'),
    'tea',
  );
  await expect(phone.getByText('3 photos').last()).toBeVisible();
  await restartApp();
  await expect(phone.getByText('Waiting to send').last()).toBeVisible();
  await reconnectApi();

  await expect(getPhotos(phone, t)).toHaveCount(2, { timeout: 45_000 });
  await expect(
    phone.getByText('can’t use that kind of file').last(),
  ).toBeVisible();
  expect(await listPhotos(admin, album)).toHaveLength(2);
});

test('an album shows its cached images after a restart without the server', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, restartApp } = await openGardenAlbum(
    { createGroup, openDevice, t },
    ['cosmos'],
  );
  await expect(getPhotos(phone, t).locator('img')).toBeAttached();

  await disconnectApi(phone);
  await restartApp();

  await expect(getPhotos(phone, t).locator('img')).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});

test('signing out deletes cached images and queued uploads', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, phone } = await openGardenAlbum(
    { createGroup, openDevice, t },
    ['cosmos'],
  );
  await expect(getPhotos(phone, t).locator('img')).toBeAttached();
  await disconnectApi(phone);
  await chooseFiles(getButton(phone, 'Add photos'), 'tea');
  await expect.poll(() => listStoredFiles(phone)).toHaveLength(2);

  await admin.api.post('/auth/logout');

  await expect.poll(() => listStoredFiles(phone)).toEqual([]);
});
