import { getFullScreenAlert } from './support/alerts';
import { getVisibleText, openDevices } from './support/deviceScreens';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { getButton } from './support/locators';

test('a moved button calls for help for its new patient', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 2 });
  const { displayName } = patients[1];
  const button = await addButton(admin, patients[0]);
  const phone = await openDevice(admin);
  await openDevices(phone, t);
  await getVisibleText(phone, button.label).click();

  await getVisibleText(phone, t('devices.move.row')).click();
  await phone.getByRole('dialog').getByText(displayName).click();
  await getButton(phone, t('devices.move.confirm')).click();
  await expect(
    phone.getByText(t('devices.move.done', { name: displayName })),
  ).toBeVisible();
  await expect(getButton(phone, t('devices.test.start'))).toBeVisible();

  await button.press();
  await expect(getFullScreenAlert(phone)).toContainText(displayName);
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
