import { selectPalette } from '../dev/standIns/generatedMedia/scenes';
import {
  beginStroke,
  drawStroke,
  getCanvas,
  getPhotos,
  getStrokes,
  openAlbum,
  readPixels,
  takeSnapshot,
} from './support/albums';
import {
  addParty,
  answerAsStaff,
  establishCall,
  waitForDeliberatePress,
} from './support/calls';
import { createAlbum, listPhotos } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { expectLiveMedia } from './support/media';
import { goOffline } from './support/states';

const BLUE = '#1560FF';
const RED = '#F01E2C';
// Covers video and JPEG compression.
const COLOR_TOLERANCE = 24;

const buildLine = y => [
  [0.2, y],
  [0.8, y],
];

const readStrokeColors = page =>
  getStrokes(page).evaluateAll(paths =>
    paths.map(path => path.getAttribute('stroke')).sort(),
  );

function expectColor(pixel, hexColor) {
  const differences = hexColor
    .match(/\w\w/g)
    .map((hex, index) => Math.abs(parseInt(hex, 16) - pixel[index]));
  expect(Math.max(...differences), `${pixel} against ${hexColor}`).toBeLessThan(
    COLOR_TOLERANCE,
  );
}

/** Simulates a device whose video view is captured as black. */
const breakVideoCapture = page =>
  page.evaluate(() => {
    OffscreenCanvasRenderingContext2D.prototype.drawImage = () => {};
  });

test(
  'both sides draw on a snapshot, which is saved to an album',
  { tag: '@acceptance-07' },
  async ({ createGroup, openDevice, t }) => {
    const { phone, tv, admin, patients } = await establishCall({
      createGroup,
      openDevice,
      t,
    });
    const [patient] = patients;
    const album = await createAlbum(admin, patient, 'Check-ins');

    await takeSnapshot(phone, tv, t);
    await drawStroke(getCanvas(phone, t), buildLine(0.1));
    await drawStroke(getCanvas(tv, t), buildLine(0.8));

    for (const page of [phone, tv]) {
      await expect.poll(() => readStrokeColors(page)).toEqual([BLUE, RED]);
      await expectLiveMedia(page);
    }

    await getButton(phone, 'Save').click();
    await phone.getByRole('button', { name: album.title }).click();

    await expect(getCanvas(tv, t)).toBeHidden();
    await expect.poll(() => listPhotos(admin, album)).toHaveLength(1);
    const [photo] = await listPhotos(admin, album);
    const [staffLine, patientLine, face, clothes] = await readPixels(
      phone,
      photo.imageUrl,
      [
        [0.5, 0.1],
        [0.5, 0.8],
        [0.5, 0.52],
        [0.5, 0.93],
      ],
    );
    const cameraPalette = selectPalette('patient', patient.displayName);
    expectColor(staffLine, BLUE);
    expectColor(patientLine, RED);
    expectColor(face, cameraPalette.skin);
    expectColor(clothes, cameraPalette.clothes);

    await getButton(phone, 'Hang up').click();
    await openAlbum(phone, patient, album, t);
    await expect(getPhotos(phone, t).locator('img')).toHaveCount(1);
  },
);

test('a stroke appears before the finger lifts, and Undo removes it on both sides', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });
  await takeSnapshot(phone, tv, t);

  await beginStroke(getCanvas(phone, t), buildLine(0.5));
  await expect(getStrokes(tv)).toHaveCount(1);
  await phone.mouse.up();
  await getButton(phone, 'Undo').click();

  await expect(getStrokes(tv)).toHaveCount(0);
  await expect(getStrokes(phone)).toHaveCount(0);
});

test('strokes drawn while one side is disconnected reach both', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });
  await takeSnapshot(phone, tv, t);

  const reconnect = await goOffline(phone);
  await drawStroke(getCanvas(phone, t), buildLine(0.3));
  await drawStroke(getCanvas(tv, t), buildLine(0.6));
  expect(await readStrokeColors(phone)).toEqual([BLUE]);
  await reconnect();

  for (const page of [phone, tv]) {
    await expect.poll(() => readStrokeColors(page)).toEqual([BLUE, RED]);
  }
});

test('a third party who answers sees the snapshot that is already open', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, staff } = await establishCall(
    { createGroup, openDevice, t },
    { staffCount: 2 },
  );
  const secondPhone = await openDevice(staff[1]);
  await addParty(phone, staff[1], t);
  await takeSnapshot(phone, tv, t);

  await answerAsStaff(secondPhone, t);

  await expect(getCanvas(secondPhone, t)).toBeVisible();
});

test('a snapshot can still be saved after the patient hangs up', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, admin } = await establishCall({
    createGroup,
    openDevice,
    t,
  });
  await takeSnapshot(phone, tv, t);

  await waitForDeliberatePress(tv);
  await getButton(tv, 'Hang up').click();
  await expect(phone.getByText('Snapshot not saved yet')).toBeVisible();
  await getButton(phone, 'Save').click();
  await getButton(phone, 'New album').click();
  await getButton(phone.getByRole('dialog'), 'Save').click();

  await expect
    .poll(async () => (await admin.api.get('/albums')).items)
    .toMatchObject([{ title: 'Snapshots', photoCount: 1 }]);
});

test('the patient device captures the frame if the staff capture is blank', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });
  await breakVideoCapture(phone);
  const patientUpload = tv.waitForResponse(/\/media\?kind=snapshot/);

  await takeSnapshot(phone, tv, t);

  expect((await patientUpload).status()).toBe(201);
});

test('a capture that is blank on both devices is an error', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });
  await Promise.all([phone, tv].map(breakVideoCapture));

  await getButton(phone, 'Snapshot').click();

  await expect(phone.getByText('The snapshot came out blank.')).toBeVisible();
  await expect(getCanvas(tv, t)).toBeHidden();
});
