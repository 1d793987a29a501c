import { getFullScreenAlert } from './support/alerts';
import { getVisibleText, openDevices } from './support/deviceScreens';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { getButton, getField } from './support/locators';

test('an admin connects a gateway and pairs a button by pressing it', async ({
  createGroup,
  openDevice,
  api,
  t,
}) => {
  const { admin } = await createGroup();
  const phone = await openDevice(admin);
  await openDevices(phone, t);
  await getButton(phone, t('devices.list.add')).click();

  await getButton(phone, t('devices.noKey.action')).click();
  await getButton(phone, t('devices.keys.create')).click();
  await getField(phone, t('devices.keys.label')).fill('Hallway');
  await getButton(phone, t('devices.keys.submit')).click();
  const headers = {
    Authorization: await phone.getByText(/^Bearer /).innerText(),
  };
  const pressButton = () =>
    api.post(
      '/ingest/events',
      { deviceId: 'a-17', event: 'press' },
      { headers },
    );
  await getButton(phone, t('common.done')).click();
  await getButton(phone, t('common.back')).click();

  await pressButton();
  await phone.getByRole('radio', { name: 'A-17' }).click();
  await getButton(phone, t('devices.form.submit')).click();
  await expect(getButton(phone, t('devices.test.start'))).toBeVisible();

  await pressButton();
  await expect(getFullScreenAlert(phone)).toBeVisible();
});

test('a test press alarms nobody, and the next press does', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  const button = await addButton(admin, patients[0]);
  const phone = await openDevice(admin);
  await openDevices(phone, t);
  await getVisibleText(phone, button.label).click();
  await getButton(phone, t('devices.test.start')).click();
  await expect(phone.getByText(t('devices.test.waiting.title'))).toBeVisible();

  await button.press();
  await expect(phone.getByText(t('devices.test.passed.title'))).toBeVisible();
  await expect(getFullScreenAlert(phone)).toBeHidden();

  await button.press();
  await expect(getFullScreenAlert(phone)).toBeVisible();
});

test('revoking the last key stops the gateway and warns the admin', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  const button = await addButton(admin, patients[0]);
  const phone = await openDevice(admin);
  await openDevices(phone, t);

  await getButton(phone, t('devices.keys.title')).click();
  await getVisibleText(phone, t('devices.keys.revoke')).click();
  await getButton(phone, t('devices.keys.revoke')).click();
  await expect(phone.getByText(t('devices.keys.emptyTitle'))).toBeVisible();
  await getButton(phone, t('common.back')).click();

  await expect(button.press()).rejects.toThrow('401');
  await expect(getVisibleText(phone, t('devices.noKey.title'))).toBeVisible();
});
