import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openPatientSetup } from './support/people';

// A browser has no directional focus, so Shift+Tab stands for the D-pad's Left.
const LEFT_KEY = 'Shift+Tab';

test('set-up opens and closes by keys alone', async ({
  createGroup,
  openDevice,
}) => {
  const { patients } = await createGroup();
  const tv = await openDevice(patients[0], { kind: 'tv' });
  await expect(getButton(tv, 'Call')).toBeFocused();

  await tv.keyboard.press(LEFT_KEY);
  for (let pressCount = 0; pressCount < 5; pressCount++) {
    await tv.keyboard.press('Enter');
  }
  await expect(getButton(tv, 'Done')).toBeFocused();
  await tv.keyboard.press('Enter');

  await expect(getButton(tv, 'Call')).toBeFocused();
});

test('focus returns from the clock to Call by itself', async ({
  createGroup,
  openDevice,
}) => {
  const { patients } = await createGroup();
  const tv = await openDevice(patients[0], { kind: 'tv' });
  await expect(getButton(tv, 'Call')).toBeFocused();

  await tv.keyboard.press(LEFT_KEY);
  await expect(tv.getByTestId('patient-clock')).toBeFocused();

  await expect(getButton(tv, 'Call')).toBeFocused();
});

test('set-up that was left open closes after ten minutes', async ({
  createGroup,
  openDevice,
}) => {
  const { patients } = await createGroup();
  const tv = await openDevice(patients[0], { kind: 'tv' });
  await tv.clock.install();
  await openPatientSetup(tv);
  await expect(getButton(tv, 'Done')).toBeVisible();

  await tv.clock.fastForward('10:00');

  await expect(getButton(tv, 'Call')).toBeVisible();
});
