import { openPhoneAndTv } from './support/calls';
import { addRingtone, chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const CHIMES_SECONDS = 4;

async function openRingtones(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Ringtones' }).click();
}

test(
  'a sixth ringtone is refused with "Maximum 5"',
  { tag: '@acceptance-12' },
  async ({ createGroup, openDevice }) => {
    const { admin } = await createGroup();
    const phone = await openDevice(admin);
    await openRingtones(phone);
    for (const ringtoneCount of [1, 2, 3, 4, 5]) {
      await chooseFiles(getButton(phone, 'Add ringtone'), 'chimes');
      await expect(
        phone.getByText(`Added ringtones · ${ringtoneCount} of 5`),
      ).toBeVisible();
    }

    await getButton(phone, 'Add ringtone').click();

    await expect(phone.getByText('Maximum 5')).toBeVisible();
    await expect(addRingtone(admin, 'Sixth')).rejects.toThrow('Maximum 5');
    expect(await admin.api.get(`/members/${admin.id}/ringtones`)).toHaveLength(
      5,
    );
  },
);

test('the chosen ringtone rings', async ({ createGroup, openDevice }) => {
  const { phone, tv, admin } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  await addRingtone(admin, 'Door chimes');
  await openRingtones(phone);

  await phone.getByRole('radio', { name: 'Door chimes' }).click();
  await getButton(tv, 'Call').click();

  const ringtone = phone.locator('audio[loop][data-sound^="blob:"]');
  await expect
    .poll(() => ringtone.evaluate(audio => audio.duration))
    .toBeCloseTo(CHIMES_SECONDS, 1);
});
