import {
  drawStroke,
  getCanvas,
  getPhotos,
  openAlbums,
  takeSnapshot,
} from '../support/albums';
import { answerAsPatient, establishCall, startCall } from '../support/calls';
import { expect, test } from '../support/capture';
import { chooseFiles, createAlbum } from '../support/files';
import { getButton } from '../support/locators';
import { openService } from '../support/services';
import { failRequests, goOffline, stallRequests } from '../support/states';

const TITLES = {
  en: [
    'Medication',
    '84th birthday with the whole family',
    'Days out',
    'Garden',
  ],
  ja: ['お薬', '家族みんなで祝った84歳の誕生日', 'おでかけ', '庭の花'],
};
const SAMPLE_NAMES = [
  ['pill_box'],
  ['cake'],
  [],
  [
    'sunset',
    'cake',
    'tea',
    'mountain',
    'cornflowers',
    'sunflowers',
    'cherry_tree',
    'cosmos',
  ],
];

const buildEllipse = ([x, y], [radiusX, radiusY]) =>
  Array.from({ length: 21 }, (_, index) => [
    x + radiusX * Math.cos(index / 3),
    y + radiusY * Math.sin(index / 3),
  ]);

test('album list states', async ({ createGroup, openDevice, capture, t }) => {
  const { admin, patients } = await createGroup();
  const page = await openDevice(admin, { deniedPermissions: ['camera'] });

  const stopFailing = await failRequests(page, '/albums');
  await openAlbums(page, patients[0], t);
  await capture(page, 'error');
  await stopFailing();
  const stopStalling = await stallRequests(page, '/albums');
  await getButton(page, t('common.retry')).click();
  await capture(page, 'loading');
  await stopStalling();
  await capture(page, 'empty');

  await getButton(page, t('media.albums.createFirst')).click();
  await getButton(page, t('media.albums.submit')).click();
  await capture(page, 'new-album');
  await page
    .getByLabel(t('media.albums.titleLabel'))
    .fill(t('media.snapshot.defaultAlbum'));
  await getButton(page, t('media.albums.submit')).click();
  await expect(page.getByText(t('media.photos.emptyTitle'))).toBeVisible();
  await capture(page, 'album-empty');
  await getButton(page, t('media.photos.take')).click();
  await capture(page, 'camera-denied');
});

test('albums of an agency', async ({
  createGroup,
  openDevice,
  capture,
  language,
  t,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 8 });
  const titles = TITLES[language];
  const album = await createAlbum(admin, patients[0], titles[0], ['pill_box']);
  await createAlbum(admin, patients[1], titles[1], ['cake']);
  await createAlbum(admin, patients[2], titles[2], ['mountain']);
  const page = await openDevice(admin);

  await openService(page, 'albums', t);
  await expect(page.locator('img')).toHaveCount(3);
  await capture(page, 'agency');
  await getButton(page, t('media.choosePatient')).click();
  await capture(page, 'agency-picker');
  await page.getByRole('radio', { name: patients[0].displayName }).click();
  await expect(page.locator('img')).toHaveCount(1);
  await capture(page, 'agency-filtered');

  await failRequests(page, /\/photos$/);
  await page.getByRole('button', { name: album.title }).click();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture(page, 'album-error');
  await getButton(page, t('media.albums.options')).click();
  await page.getByText(t('media.albums.delete')).click();
  await capture(page, 'album-delete');
  await getButton(page, t('common.cancel')).click();
  await admin.api.delete(`/albums/${album.id}`);
  await expect(page.getByText(t('media.albums.deletedTitle'))).toBeVisible();
  await capture(page, 'album-deleted');
});

test('albums with photos', async ({
  createGroup,
  openDevice,
  capture,
  language,
  t,
}) => {
  const { admin, patients } = await createGroup();
  for (const [index, title] of TITLES[language].entries()) {
    await createAlbum(admin, patients[0], title, SAMPLE_NAMES[index]);
  }
  const page = await openDevice(admin);
  const closeTopView = () => getButton(page, t('common.close')).click();

  await openAlbums(page, patients[0], t);
  await expect(page.locator('img')).toHaveCount(3);
  await capture(page, 'list');
  await page.getByRole('button', { name: TITLES[language].at(-1) }).click();
  await expect(getPhotos(page, t).locator('img')).toHaveCount(8);
  await capture(page, 'album');
  await getButton(page, t('media.albums.options')).click();
  await capture(page, 'album-menu');
  await closeTopView();
  await getPhotos(page, t).nth(1).click();
  await capture(page, 'photo');
  await closeTopView();
  await getButton(page, t('media.photos.take')).click();
  await capture(page, 'camera');
  await getButton(page, t('media.camera.shutter')).click();
  await expect(getButton(page, t('media.camera.use'))).toBeVisible();
  await capture(page, 'camera-review');
  await closeTopView();

  const addButton = getButton(page, t('media.photos.choose'));
  await chooseFiles(addButton, Buffer.from('not an image'));
  await expect(
    page.getByText(t('media.errors.unsupported_file')).last(),
  ).toBeVisible();
  const stopStalling = await stallRequests(page, /^\/media$/);
  await chooseFiles(addButton, 'tea', 'cake');
  await capture(page, 'uploading');
  await goOffline(page);
  await stopStalling();
  await expect(page.getByText(t('media.uploads.waiting')).last()).toBeVisible();
  await capture(page, 'offline');
});

test('snapshot', async ({ createGroup, openDevice, capture, language, t }) => {
  const { phone, tv, admin, patients } = await establishCall({
    createGroup,
    openDevice,
    t,
  });
  await createAlbum(admin, patients[0], TITLES[language][0], SAMPLE_NAMES[0]);
  await takeSnapshot(phone, tv, t);
  await drawStroke(
    getCanvas(phone, t),
    buildEllipse([0.36, 0.53], [0.1, 0.06]),
  );
  await drawStroke(getCanvas(tv, t), buildEllipse([0.74, 0.8], [0.13, 0.07]));

  await capture(phone, 'snapshot-staff');
  await capture(tv, 'snapshot-tv');
  await getButton(phone, t('common.save')).click();
  await capture(phone, 'snapshot-save');
  await getButton(tv, t('calls.controls.hangUp')).click();
  await expect(
    phone.getByText(t('media.snapshot.unsavedMessage')),
  ).toBeVisible();
  await capture(phone, 'snapshot-unsaved');
});

test('snapshot on a patient’s phone', async ({
  createGroup,
  openDevice,
  capture,
  t,
}) => {
  const { admin, patients } = await createGroup();
  const [phone, patientPhone] = await Promise.all([
    openDevice(admin),
    openDevice(patients[0]),
  ]);
  await startCall(phone, patients[0], t);
  await answerAsPatient(patientPhone, t);
  await takeSnapshot(phone, patientPhone, t);
  await drawStroke(
    getCanvas(patientPhone, t),
    buildEllipse([0.74, 0.8], [0.13, 0.07]),
  );

  await capture(patientPhone, 'snapshot-patient');
});
