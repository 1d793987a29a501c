import { expect, test } from '../support/capture';
import { getVisibleText, openDevices } from '../support/deviceScreens';
import { addDevice, createGateway } from '../support/gateway';
import { getButton, getField } from '../support/locators';
import { failRequests, goOffline, stallRequests } from '../support/states';

const LABELS = {
  en: {
    pushButton: 'Bedroom button',
    nurseCall: 'Pull cord in the upstairs bathroom',
    motion: 'Living room',
    co2: 'Bedroom air',
    key: 'Hallway',
  },
  ja: {
    pushButton: '寝室のボタン',
    nurseCall: '2階の浴室の引きひもスイッチ',
    motion: 'リビング',
    co2: '寝室の空気',
    key: '廊下',
  },
};

test('first device', async ({
  createGroup,
  openDevice,
  capture,
  language,
  t,
}) => {
  const { admin } = await createGroup({
    patientCount: 2,
    patientDevice: { kind: 'phone' },
  });
  const phone = await openDevice(admin);
  await openDevices(phone, t);
  await capture(phone, 'empty');

  await getButton(phone, t('devices.list.addFirst')).click();
  await capture(phone, 'add-without-key');
  await getButton(phone, t('common.back')).click();
  await getButton(phone, t('devices.keys.title')).click();
  await capture(phone, 'keys-empty');
  await getButton(phone, t('devices.keys.create')).click();
  await getField(phone, t('devices.keys.label')).fill(LABELS[language].key);
  await capture(phone, 'key-form');
  await getButton(phone, t('devices.keys.submit')).click();
  await expect(phone.getByText(/^Bearer /)).toBeVisible();
  await capture(phone, 'key-issued');
  await capture(phone, 'key-waiting', { isScrolledToEnd: true });
  await getButton(phone, t('common.back')).click();
  await capture(phone, 'key-leave');
  await getButton(phone, t('devices.issuedKey.leave.cancel')).click();
  await admin.api.post(
    '/ingest/events',
    { deviceId: '002E5C72', event: 'heartbeat' },
    {
      headers: { Authorization: await phone.getByText(/^Bearer /).innerText() },
    },
  );
  await expect(phone.getByText(t('devices.issuedKey.connected'))).toBeVisible();
  await capture(phone, 'key-connected', { isScrolledToEnd: true });
  await getButton(phone, t('common.done')).click();

  const gateway = await createGateway(admin);
  await gateway.postEvent({ deviceId: '24E124535B31AB01', event: 'press' });
  await capture(phone, 'keys');
  await getButton(phone, t('common.back')).click();
  await getButton(phone, t('devices.list.addFirst')).click();
  await phone.getByRole('radio').first().click();
  await capture(phone, 'add-pairing');
  await getButton(phone, t('devices.form.submit')).click();
  await capture(phone, 'add-error');
});

test('device list and test mode', async ({
  createGroup,
  openDevice,
  capture,
  language,
  t,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 2 });
  const addLabelledDevice = (patient, type) =>
    addDevice(admin, patient, { type, label: LABELS[language][type] });
  const button = await addLabelledDevice(patients[0], 'pushButton');
  const motionSensor = await addLabelledDevice(patients[0], 'motion');
  await addLabelledDevice(patients[0], 'co2');
  await addLabelledDevice(patients[1], 'nurseCall');
  await button.postEvent({ event: 'heartbeat', batteryPercent: 86 });
  await motionSensor.postEvent({ event: 'heartbeat', batteryPercent: 12 });
  await expect
    .poll(() => admin.api.get('/notices'), { timeout: 40_000 })
    .toHaveLength(1);
  const phone = await openDevice(admin);
  await openDevices(phone, t);
  await capture(phone, 'list');

  await getVisibleText(phone, button.label).click();
  await capture(phone, 'detail');
  await getButton(phone, t('devices.test.start')).click();
  await expect(phone.getByText(t('devices.test.waiting.title'))).toBeVisible();
  await capture(phone, 'test-waiting');
  await admin.api.delete(`/devices/${button.id}/test-mode`);
  await capture(phone, 'test-expired');
  await getButton(phone, t('devices.test.again')).click();
  await expect(phone.getByText(t('devices.test.waiting.title'))).toBeVisible();
  await button.postEvent({ event: 'press' });
  await capture(phone, 'test-passed');
  await getButton(phone, t('common.done')).click();

  await getVisibleText(phone, t('devices.detail.remove')).click();
  await capture(phone, 'remove');
  await getButton(phone, t('common.cancel')).click();
  await getVisibleText(phone, t('devices.detail.edit')).click();
  await capture(phone, 'edit');
});

test('device sheets', async ({
  createGroup,
  openDevice,
  capture,
  language,
  t,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 2 });
  const sensor = await addDevice(admin, patients[1], {
    type: 'motion',
    label: LABELS[language].motion,
    externalId: '002E5C72',
  });
  await sensor.postEvent({ event: 'heartbeat', batteryPercent: 12 });
  const phone = await openDevice(admin);
  const captureSheet = async (rowKey, state) => {
    await getVisibleText(phone, t(rowKey)).click();
    await capture(phone, state);
    await getButton(phone, t('common.close')).click();
  };
  await openDevices(phone, t);

  await getButton(phone, t('devices.list.add')).click();
  await captureSheet('devices.type.pushButton', 'add-type');
  await getButton(phone, t('common.back')).click();

  await getVisibleText(phone, sensor.label).click();
  await capture(phone, 'detail-sensor');
  await captureSheet('devices.detail.silence', 'silence');
  await captureSheet('devices.form.profile', 'profile');
  await getVisibleText(phone, t('devices.move.row')).click();
  await getVisibleText(phone, patients[0].displayName).click();
  await capture(phone, 'move');
  await getButton(phone, t('common.cancel')).click();

  await admin.api.delete(`/devices/${sensor.id}`);
  await expect(phone.getByText(t('devices.detail.removedTitle'))).toBeVisible();
  await capture(phone, 'removed');
});

test('unavailable list', async ({ createGroup, openDevice, capture, t }) => {
  const { admin } = await createGroup({ patientCount: 0 });
  const phone = await openDevice(admin);

  const stopFailing = await failRequests(phone, '/devices');
  await openDevices(phone, t);
  await expect(getButton(phone, t('common.retry'))).toBeVisible();
  await capture(phone, 'error');
  await stopFailing();

  const resumeRequests = await stallRequests(phone, '/devices');
  await getButton(phone, t('common.retry')).click();
  await capture(phone, 'loading');
  await resumeRequests();

  await getButton(phone, t('devices.list.addFirst')).click();
  await capture(phone, 'add-without-patients');
  await getButton(phone, t('common.back')).click();

  await goOffline(phone);
  await getButton(phone, t('devices.keys.title')).click();
  await expect(phone.getByText(t('common.query.offlineTitle'))).toBeVisible();
  await capture(phone, 'keys-offline');
});
