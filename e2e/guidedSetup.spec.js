import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { submitInviteCode, submitSignUpForm } from './support/signIn';

const BUTTON_ID = 'A-17';

test('a new admin is guided from an empty group to a tested button', async ({
  openDevice,
  api,
  t,
}) => {
  const phone = await openDevice(null);
  const clickButton = key => getButton(phone, t(key)).click();

  await test.step('create an account and a group', async () => {
    await clickButton('auth.signIn.createAccount');
    await submitSignUpForm(phone, 'Ken Sato');
    await getField(phone, t('auth.group.name')).fill('The Sato family');
    await clickButton('auth.group.submitCreate');
  });

  await test.step('add a patient and sign their TV in', async () => {
    await clickButton('people.list.addPatient');
    await getField(phone, t('people.invite.name')).fill('Haru Sato');
    await clickButton('people.invite.submitPatient');
    const code = await phone.getByTestId('invite-code').innerText();
    await submitInviteCode(await openDevice(null, { kind: 'tv' }), code);
    await expect(
      phone.getByText(t('people.issued.connected', { name: 'Haru' })),
    ).toBeVisible();
    await clickButton('common.done');
  });

  const headers = await test.step('connect a gateway', async () => {
    await clickButton('people.guide.button.action');
    await clickButton('devices.noKey.action');
    await getField(phone, t('devices.keys.label')).fill('Hallway');
    await clickButton('devices.keys.submit');
    const headerValue = await phone.getByText(/^Bearer /).innerText();
    await clickButton('common.done');
    return { Authorization: headerValue };
  });
  const pressButton = () =>
    api.post(
      '/ingest/events',
      { deviceId: BUTTON_ID, event: 'press', eventId: randomUUID() },
      { headers },
    );

  await test.step('pair the button by pressing it', async () => {
    await pressButton();
    await phone.getByRole('radio', { name: BUTTON_ID }).click();
    await clickButton('devices.form.submit');
  });

  await test.step('test the button', async () => {
    await clickButton('devices.test.start');
    await expect(
      phone.getByText(t('devices.test.waiting.title')),
    ).toBeVisible();
    await pressButton();
    await expect(phone.getByText(t('devices.test.passed.title'))).toBeVisible();
  });

  await pressButton();
  await expect(getButton(phone, t('calls.controls.answer'))).toBeVisible();
});
