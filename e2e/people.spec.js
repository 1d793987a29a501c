import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openMemberSheet } from './support/people';
import { goOffline } from './support/states';

test('calling is disabled while offline and returns with the connection', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  const phone = await openDevice(admin);
  const sheet = await openMemberSheet(phone, patients[0]);

  const goOnline = await goOffline(phone);
  await expect(phone.getByText(t('common.offline.staff'))).toBeVisible();
  await expect(getButton(sheet, 'Call')).toBeDisabled();

  await goOnline();
  await expect(getButton(sheet, 'Call')).toBeEnabled();
});

test('dragging a sheet down closes it', async ({ createGroup, openDevice }) => {
  const { admin, patients } = await createGroup();
  const phone = await openDevice(admin);
  const sheet = await openMemberSheet(phone, patients[0]);
  const { width, height } = phone.viewportSize();

  await sheet.getByRole('heading').hover();
  await phone.mouse.down();
  await phone.mouse.move(width / 2, height - 1, { steps: 5 });
  await phone.mouse.up();

  await expect(sheet).toBeHidden();
});
