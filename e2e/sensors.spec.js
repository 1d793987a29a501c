import { openTab } from './support/alerts';
import { getVisibleText, openSensors } from './support/deviceScreens';
import { expect, test } from './support/fixtures';
import { addButton, addDevice } from './support/gateway';
import { getButton, getField } from './support/locators';

async function addCo2Sensor(admin, patient) {
  const device = await addDevice(admin, patient, {
    type: 'co2',
    label: 'Bedroom air',
  });
  return value => device.postEvent({ readings: [{ kind: 'co2', value }] });
}

test('readings appear and change without a refresh', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  const sendCo2 = await addCo2Sensor(admin, patients[0]);
  const phone = await openDevice(admin);
  await openSensors(phone, t);
  await expect(phone.getByText(t('sensors.list.waiting'))).toBeVisible();

  await sendCo2(640);
  await expect(getButton(phone, /640 ppm, In range/)).toBeVisible();

  await sendCo2(1620);
  await expect(getButton(phone, /1,620 ppm, High/)).toBeVisible();
});

test('an edited threshold alerts the other staff', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, staff, patients } = await createGroup({ staffCount: 2 });
  const sendCo2 = await addCo2Sensor(admin, patients[0]);
  await sendCo2(640);
  const [phone, otherPhone] = await Promise.all(
    staff.map(user => openDevice(user)),
  );
  await openSensors(phone, t);
  await getButton(phone, /640 ppm/).click();
  await getVisibleText(phone, t('sensors.thresholds.highThreshold')).click();
  await getField(phone, 'Above (ppm)').fill('1,000');
  await getButton(phone, t('common.save')).click();
  await expect(getVisibleText(phone, '1,000 ppm')).toBeVisible();

  await sendCo2(1100);

  await expect(
    otherPhone.getByText('CO₂ is high: 1,100 ppm').first(),
  ).toBeVisible();
});

test('the worker reports a low battery, and staff dismiss it', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  const button = await addButton(admin, patients[0]);
  await button.postEvent({ event: 'heartbeat', batteryPercent: 9 });
  const phone = await openDevice(admin);
  await openTab(phone, t('common.tabs.Alerts'));
  const title = t('sensors.notice.lowBattery.title');
  const dismissButton = getButton(
    phone,
    t('sensors.notice.dismiss', { title }),
  );

  await dismissButton.click({ timeout: 40_000 });

  await expect(dismissButton).toBeHidden();
});
