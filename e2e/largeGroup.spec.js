import { getVisibleText, openDevices } from './support/deviceScreens';
import { expect, test } from './support/fixtures';

// Three pages of devices.
const PATIENT_COUNT = 45;
const LAST_LABEL = `Button ${PATIENT_COUNT}`;

async function openDeviceList({ createGroup, openDevice, t }) {
  const { admin } = await createGroup({ patientCount: 0 });
  for (let number = 1; number <= PATIENT_COUNT; number++) {
    const { invite } = await admin.api.post('/invites', {
      role: 'patient',
      displayName: `Room ${number}`,
    });
    await admin.api.post('/devices', {
      type: 'pushButton',
      patientId: invite.patientId,
      label: `Button ${number}`,
      externalId: `BUTTON-${number}`,
    });
  }
  const phone = await openDevice(admin);
  await expect(phone.getByTestId('member-row').first()).toBeVisible();
  await openDevices(phone, t);
  await expect(getVisibleText(phone, 'Button 1')).toBeVisible();
  return phone;
}

test('scrolling reaches the last page of devices', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const phone = await openDeviceList({ createGroup, openDevice, t });
  await getVisibleText(phone, 'Button 1').hover();

  await expect
    .poll(async () => {
      await phone.mouse.wheel(0, 2000);
      return getVisibleText(phone, LAST_LABEL).isVisible();
    })
    .toBe(true);
});

test('a search finds a device of the last page', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const phone = await openDeviceList({ createGroup, openDevice, t });

  await phone.getByRole('textbox').pressSequentially(`room ${PATIENT_COUNT}`);

  await expect(getVisibleText(phone, LAST_LABEL)).toBeVisible();
  await expect(getVisibleText(phone, 'Button 40')).toBeHidden();
});

test('a covered list does not mount all of its rows', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const phone = await openDeviceList({ createGroup, openDevice, t });

  const rowCount = await phone.getByTestId('member-row').count();

  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(PATIENT_COUNT);
});
