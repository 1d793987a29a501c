import {
  expectAcknowledgedBy,
  openButtonSetup,
  pairBluetoothButton,
  pressBluetoothButton,
  waitForDebounce,
} from './support/alerts';
import { answerAsStaff, getHeading, openPhoneAndTv } from './support/calls';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { expectMediaBetween } from './support/media';
import { failRequests, goOffline } from './support/states';

test(
  'a paired Bluetooth key rings all staff and the first to answer gets live video',
  { tag: '@acceptance-08' },
  async ({ createGroup, openDevice, t }) => {
    const { phone, tv, admin, staff } = await openPhoneAndTv(
      { createGroup, openDevice },
      { staffCount: 2 },
    );
    const otherPhone = await openDevice(staff[1]);
    await pairBluetoothButton(tv, t);

    await pressBluetoothButton(tv);

    for (const page of [phone, otherPhone]) {
      await expect(page.getByText('pressed “AB Shutter3”')).toBeVisible();
    }
    await answerAsStaff(phone, t);
    await expect(getHeading(otherPhone, 'Answered by Maria')).toBeVisible();
    await expectMediaBetween(phone, tv);
    await expectAcknowledgedBy(admin);
  },
);

test('a press with no connection shows the phone number, and rings once back online', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, admin } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  await admin.api.patch('/group', { phoneNumber: '202 555 0142' });
  await pairBluetoothButton(tv, t);
  const goOnline = await goOffline(tv);

  await pressBluetoothButton(tv);
  await expect(tv.getByText('not sent yet')).toBeVisible();
  await expect(tv.getByText('If you can, phone 202 555 0142')).toBeVisible();
  await goOnline();

  await expect(getButton(phone, 'Answer')).toBeVisible();
});

test('an unsent press survives a restart of the app', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await openPhoneAndTv({ createGroup, openDevice });
  await pairBluetoothButton(tv, t);
  const restoreRequests = await failRequests(tv, '/bluetooth-button/presses');
  await pressBluetoothButton(tv);
  await expect(tv.getByText('not sent yet')).toBeVisible();

  await tv.reload();
  await restoreRequests();

  await expect(getButton(phone, 'Answer')).toBeVisible();
});

test('a TV remote’s OK key pairs and tests the button, and no one is alerted', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  const tv = await openDevice(patients[0], { kind: 'tv' });
  const pressFocusedButton = async name => {
    await expect(getButton(tv, name)).toBeFocused();
    await tv.keyboard.press('Enter');
  };
  await openButtonSetup(tv, t);

  await pressFocusedButton('Find my button');
  await pressBluetoothButton(tv);
  await pressFocusedButton('Use this button');
  await pressFocusedButton('Test the button');
  await waitForDebounce(tv);
  await pressBluetoothButton(tv);

  await expect(getHeading(tv, 'The button works')).toBeVisible();
  expect(await admin.api.get('/nurse-calls/recent')).toEqual([]);
});
