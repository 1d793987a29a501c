import { pauseClock } from './support/clock';
import { postMessage } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openPatientSetup } from './support/people';
import { goOffline } from './support/states';

// A browser has no directional focus, so Shift+Tab stands for the D-pad's Left.
const LEFT_KEY = 'Shift+Tab';

test('set-up opens and closes by keys alone', async ({
  createGroup,
  openDevice,
}) => {
  const { patients } = await createGroup();
  const tv = await openDevice(patients[0], { kind: 'tv' });
  await expect(getButton(tv, 'Call')).toBeFocused();
  await pauseClock(tv);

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
  await pauseClock(tv);

  await tv.keyboard.press(LEFT_KEY);
  await expect(tv.getByTestId('patient-clock')).toBeFocused();
  await tv.clock.resume();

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

test('an offline phone with 200% text shows the Phone button and a whole family message', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup();
  await admin.api.patch('/group', { phoneNumber: '020 7946 0123' });
  await postMessage(admin, patients[0], {
    text: 'We are coming at three, Mum. Love you!',
  });
  const phone = await openDevice(patients[0], { kind: 'phone' });
  const message = phone.getByTestId('family-message');
  await expect(message).toBeVisible();
  await phone.evaluate(() => window.setFontScale(2));
  await phone.setViewportSize({ width: 360, height: 740 });

  await goOffline(phone);

  await expect(getButton(phone, 'Phone 020 7946 0123')).toBeInViewport({
    ratio: 1,
  });
  await expect(message).toBeInViewport({ ratio: 0.99 });
});
