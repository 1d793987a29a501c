import {
  expectAcknowledgedBy,
  getAlertDetail,
  getFullScreenAlert,
  openRouting,
  openTab,
} from './support/alerts';
import { establishCall, getSound, openPhoneAndTv } from './support/calls';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { getButton, getField } from './support/locators';
import { expectMediaBetween } from './support/media';

test('an unanswered emergency alerts until staff call back, and a press answers that call', async ({
  createGroup,
  openDevice,
  readMail,
}) => {
  const { phone, tv, admin, patients } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  await admin.api.patch(`/members/${patients[0].id}`, {
    address: '18 Alder Lane',
  });
  const button = await addButton(admin, patients[0]);
  const alert = getFullScreenAlert(phone);

  await button.press();
  await expect(getButton(phone, 'Answer')).toBeVisible();
  await expect(alert).toBeHidden();

  await expect(alert).toContainText('No one answered the call', {
    timeout: 40_000,
  });
  await expect(alert).toContainText('18 Alder Lane');
  await expect(getSound(phone, 'alarm')).toBeAttached();
  await expect(tv.getByText('We will keep alerting them')).toBeVisible();
  await readMail(admin.email, /needs help/);

  await getButton(alert, 'Call back').click();
  await expect(tv.getByText('Maria is calling')).toBeVisible();
  await button.press();

  await expectMediaBetween(phone, tv);
  // A second sample outlasts the TV's delay in reporting media. An earlier hang-up alerts staff again.
  await expectMediaBetween(phone, tv);
  await getButton(phone, 'Hang up').click();
  await expect(tv.getByText('Maria has responded')).toBeVisible();
});

test('an acknowledgement silences the other phones and names who took it', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, staff, patients } = await createGroup({ staffCount: 2 });
  const [phone, otherPhone] = await Promise.all(
    staff.map(user => openDevice(user)),
  );
  await (await addButton(admin, patients[0])).press();
  await expect(getFullScreenAlert(otherPhone)).toContainText(
    'Their TV or phone was offline',
  );

  await getButton(getFullScreenAlert(phone), 'Acknowledge').click();

  await expect(
    otherPhone.getByText('Maria Lopez is responding to Haru Sato'),
  ).toBeVisible();
  await expect(getFullScreenAlert(otherPhone)).toBeHidden();
  await expect(getSound(otherPhone, 'alarm')).not.toBeAttached();
});

test('a phone that opens after the press shows the alert and closes it with a note', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup();
  await (await addButton(admin, patients[0])).press();
  const phone = await openDevice(admin);

  await getButton(getFullScreenAlert(phone), 'Acknowledge').click();
  await getField(phone, 'Note (optional)').fill('Helped her up.');
  await getButton(phone, 'Close alert').click();

  await openTab(phone, 'Alerts');
  await phone.getByText('Emergency · Maria responded').click();
  await expect(getAlertDetail(phone)).toContainText('Helped her up.');
});

test('a press during a call alerts staff and the call goes on', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, admin, patients } = await establishCall({
    createGroup,
    openDevice,
    t,
  });

  await (await addButton(admin, patients[0])).press();
  await phone.getByTestId('in-call-alert').click();
  await getButton(getFullScreenAlert(phone), 'Acknowledge').click();

  await expect(getFullScreenAlert(phone)).toBeHidden();
  await expectMediaBetween(phone, tv);
});

test('a nurse call alarms only the staff whom the admin chose', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, staff, patients } = await createGroup({ staffCount: 2 });
  const cord = await addButton(admin, patients[0], {
    type: 'nurseCall',
    label: 'Bedside cord',
  });
  const [adminPhone, routedPhone] = await Promise.all(
    staff.map(user => openDevice(user)),
  );
  await openRouting(adminPhone, t);
  await adminPhone.getByText('Bedside cord').click();
  await adminPhone.getByRole('checkbox', { name: 'Ken Sato' }).click();
  await getButton(adminPhone, 'Save').click();
  await expect(adminPhone.getByText('Recipients saved')).toBeVisible();

  await cord.press();

  await expect(getFullScreenAlert(routedPhone)).toContainText('Bedside cord');
  await expect(adminPhone.getByText('Nurse call from Haru')).toBeAttached();
  await expect(getFullScreenAlert(adminPhone)).toBeHidden();
});

test('after an answered emergency call the responder can close the alert at once', async ({
  createGroup,
  openDevice,
}) => {
  const { phone, tv, admin, patients } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  const button = await addButton(admin, patients[0]);
  await button.press();
  await getButton(phone, 'Answer').click();
  await expectMediaBetween(phone, tv);
  await expectAcknowledgedBy(admin);

  await getButton(phone, 'Hang up').click();
  await getButton(phone, 'Close alert').click();

  await expect(phone.getByText('Alert closed')).toBeVisible();
});
