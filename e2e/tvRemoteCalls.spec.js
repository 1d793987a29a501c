import {
  answerAsStaff,
  expectStaffHome,
  getHeading,
  openPhoneAndTv,
  startCall,
  waitForDeliberatePress,
} from './support/calls';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { getButton, getField } from './support/locators';
import { expectMediaBetween } from './support/media';

const OK_KEY = 'Enter';
// A browser moves focus with Tab where Android moves it with the D-pad.
const DOWN_KEY = 'Tab';

async function pressOkOn(tv, label) {
  await expect(getButton(tv, label)).toBeFocused();
  await waitForDeliberatePress(tv);
  await tv.keyboard.press(OK_KEY);
}

test(
  'a patient signs in, calls, answers and hangs up with the remote alone',
  { tag: '@tv-remote' },
  async ({ createGroup, openDevice, t }) => {
    const { admin, patients } = await createGroup();
    const { code } = await admin.api.post('/invites', {
      role: 'patient',
      patientId: patients[0].id,
    });
    const phone = await openDevice(admin);
    const tv = await openDevice(null, { kind: 'tv' });

    await test.step('sign in', async () => {
      await expect(getField(tv, 'Invite code')).toBeFocused();
      await tv.keyboard.type(code);
      await tv.keyboard.press(OK_KEY);
    });

    await test.step('call and hang up', async () => {
      await pressOkOn(tv, 'Call');
      await answerAsStaff(phone, t);
      await expectMediaBetween(phone, tv);
      await pressOkOn(tv, 'Hang up');
      await expectStaffHome(phone);
    });

    await test.step('answer and hang up', async () => {
      await startCall(phone, patients[0], t);
      await expect(getHeading(tv, 'Maria is calling')).toBeVisible();
      await pressOkOn(tv, 'Call');
      await expectMediaBetween(phone, tv);
      await pressOkOn(tv, 'Hang up');
      await expect(getButton(tv, 'Call')).toBeFocused();
    });
  },
);

test(
  'OK alone does not cancel a call for help, and Down then OK does',
  { tag: '@tv-remote' },
  async ({ createGroup, openDevice }) => {
    const { tv, admin, patients } = await openPhoneAndTv({
      createGroup,
      openDevice,
    });
    const button = await addButton(admin, patients[0]);
    await button.press();
    const heading = getHeading(tv, 'Calling for help');
    await expect(heading).toBeVisible();

    await waitForDeliberatePress(tv);
    await tv.keyboard.press(OK_KEY);
    await expect(heading).toBeVisible();

    await tv.keyboard.press(DOWN_KEY);
    await pressOkOn(tv, 'Hang up');
    await expect(heading).toBeHidden();
  },
);
