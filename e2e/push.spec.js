import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { expectMediaBetween } from './support/media';
import {
  closeApp,
  getLastingNotification,
  getRingingNotification,
} from './support/push';

const pressAction = (page, name) =>
  getRingingNotification(page).getByRole('button', { name }).click();

async function callMember(page, member) {
  await page.getByText(member.displayName).click();
  await page.getByRole('button', { name: 'Call', exact: true }).click();
}

test(
  'a nurse call reaches the routed staff with the app closed',
  { tag: '@acceptance-09' },
  async ({ createGroup, openDevice }) => {
    const { admin, staff, patients } = await createGroup({ staffCount: 2 });
    const button = await addButton(admin, patients[0], {
      type: 'nurseCall',
      label: 'Bedside cord',
    });
    await admin.api.put(`/nurse-routes/${button.id}`, {
      staffIds: [staff[1].id],
    });
    const routedPhone = await openDevice(staff[1]);
    const otherPhone = await openDevice(admin);
    const openedSockets = [];
    routedPhone.on('websocket', socket => openedSockets.push(socket.url()));
    await Promise.all([closeApp(routedPhone), closeApp(otherPhone)]);

    await button.press();

    const notification = getRingingNotification(routedPhone);
    await expect(notification).toContainText('Nurse call from Haru Sato');
    await expect(notification).toContainText('Bedside cord');
    await expect(routedPhone.locator('#root > *')).toHaveCount(0);
    expect(openedSockets).toEqual([]);
    await expect(getRingingNotification(otherPhone)).toHaveCount(0);

    await otherPhone.getByText('Open Kinbell').click();
    await otherPhone.getByRole('tab', { name: 'Alerts' }).click();
    await expect(otherPhone.getByText('Needs a response · 1')).toBeVisible();
  },
);

test('acknowledging from a notification silences the other closed phones', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, staff, patients } = await createGroup({ staffCount: 2 });
  const button = await addButton(admin, patients[0], { type: 'nurseCall' });
  const responderPhone = await openDevice(staff[1]);
  const otherPhone = await openDevice(admin);
  await Promise.all([closeApp(responderPhone), closeApp(otherPhone)]);
  await button.press();
  await expect(getRingingNotification(otherPhone)).toBeVisible();

  await pressAction(responderPhone, 'Acknowledge');

  await expect(getLastingNotification(otherPhone)).toContainText(
    'Ken Sato responded',
  );
  await expect(getRingingNotification(otherPhone)).toHaveCount(0);
});

test('an emergency call is answered from a closed app', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup();
  const button = await addButton(admin, patients[0]);
  const tv = await openDevice(patients[0], { kind: 'tv' });
  const phone = await openDevice(admin);
  await closeApp(phone);

  await button.press();
  await pressAction(phone, 'Answer');

  await expectMediaBetween(phone, tv);
});

test('a nurse call is called back from a closed app', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup();
  await admin.api.put(
    `/patients/${patients[0].id}/auto-answer-rules/${admin.id}`,
    { enabled: true },
  );
  const button = await addButton(admin, patients[0], { type: 'nurseCall' });
  const tv = await openDevice(patients[0], { kind: 'tv' });
  const phone = await openDevice(admin);
  await closeApp(phone);

  await button.press();
  await pressAction(phone, 'Call back');

  await expectMediaBetween(phone, tv);
});

test('Call back from a closed app dials a patient who is offline', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup();
  await admin.api.patch(`/members/${patients[0].id}`, {
    phoneNumber: '202 555 0117',
  });
  const button = await addButton(admin, patients[0]);
  const phone = await openDevice(admin);
  await closeApp(phone);
  const requestedUrls = [];
  phone.on('request', request => requestedUrls.push(request.url()));

  await button.press();
  await pressAction(phone, 'Call back');

  await expect.poll(() => requestedUrls).toContain('tel:2025550117');
});

test("a patient's closed app opens and auto-answers", async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup();
  await admin.api.put(
    `/patients/${patients[0].id}/auto-answer-rules/${admin.id}`,
    { enabled: true },
  );
  const phone = await openDevice(admin);
  const tv = await openDevice(patients[0], { kind: 'tv' });
  await closeApp(tv);

  await callMember(phone, patients[0]);

  await expectMediaBetween(phone, tv);
});

test('a call between staff is declined from a closed app', async ({
  createGroup,
  openDevice,
}) => {
  const { staff } = await createGroup({ staffCount: 2 });
  const callerPhone = await openDevice(staff[0]);
  const calleePhone = await openDevice(staff[1]);
  await closeApp(calleePhone);

  await callMember(callerPhone, staff[1]);
  await pressAction(calleePhone, 'Decline');

  await expect(
    callerPhone.getByText('Disconnected', { exact: true }),
  ).toBeVisible();
});

test('a phone that was off during an emergency alarms when it is back', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup();
  const button = await addButton(admin, patients[0]);
  const phone = await openDevice(admin);
  await closeApp(phone);
  const closedAppUrl = phone.url();
  await phone.goto('about:blank');

  await button.press();
  await phone.goto(closedAppUrl);

  await expect(getRingingNotification(phone)).toContainText(
    'Haru Sato needs help',
  );
});

test('a test alert travels through the server and rings', async ({
  createGroup,
  openDevice,
}) => {
  const { admin } = await createGroup();
  const phone = await openDevice(admin);
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await phone.getByText('Ring check').click();

  await phone.getByRole('button', { name: 'Send me a test alert' }).click();

  await expect(getRingingNotification(phone)).toContainText('Test alert', {
    timeout: 30_000,
  });
  await expect(phone.getByText('The test alert arrived.')).toBeVisible();
});
