import { expect } from '@playwright/test';
import { getRemoteTiles } from './calls';
import { getButton } from './locators';
import { openMemberSheet } from './people';

export const getPhotos = (page, t) =>
  page.getByRole('button', { name: t('media.photos.label', { time: '' }) });

export const getCanvas = (page, t) =>
  page.getByRole('img', { name: t('media.snapshot.canvas') });

export const getStrokes = page => page.getByTestId('stroke');

export async function openAlbums(page, patient, t) {
  const sheet = await openMemberSheet(page, patient);
  await getButton(sheet, t('people.sheet.album')).click();
}

export async function openAlbum(page, patient, album, t) {
  await openAlbums(page, patient, t);
  await page.getByRole('button', { name: album.title }).click();
}

/** Shares a snapshot from the staff member's `phone`, and waits until both pages show it. */
export async function takeSnapshot(phone, patientPage, t) {
  await expect(getRemoteTiles(phone).locator('video')).not.toHaveJSProperty(
    'videoWidth',
    0,
  );
  await getButton(phone, t('calls.controls.snapshot')).click();
  for (const page of [phone, patientPage]) {
    await expect(getCanvas(page, t).locator('img')).toBeAttached();
  }
}

/** Presses on `canvas` and moves through `points` ([x, y] fractions) without lifting. */
export async function beginStroke(canvas, [firstPoint, ...points]) {
  const { mouse } = canvas.page();
  const box = await canvas.boundingBox();
  const moveTo = ([x, y]) =>
    mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
  await moveTo(firstPoint);
  await mouse.down();
  for (const point of points) {
    await moveTo(point);
  }
}

export async function drawStroke(canvas, points) {
  await beginStroke(canvas, points);
  await canvas.page().mouse.up();
}

/** Resolves to the [red, green, blue] of the image at `url` at each of `points` ([x, y] fractions). */
export function readPixels(page, url, points) {
  return page.evaluate(
    async options => {
      const image = await createImageBitmap(
        await (await fetch(options.url)).blob(),
      );
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      context.drawImage(image, 0, 0);
      return options.points.map(([x, y]) =>
        [
          ...context.getImageData(x * image.width, y * image.height, 1, 1).data,
        ].slice(0, 3),
      );
    },
    { url, points },
  );
}
