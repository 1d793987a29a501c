import { openTab } from '../support/alerts';
import { expect, test } from '../support/capture';
import { getVisibleText, openSensors } from '../support/deviceScreens';
import { addDevice } from '../support/gateway';
import { getButton } from '../support/locators';
import { failRequests, goOffline, stallRequests } from '../support/states';

const LABELS = {
  en: {
    vital: 'Wristband',
    co2: 'Bedroom air',
    motion: 'Living room',
    pushButton: 'Pendant',
  },
  ja: {
    vital: 'リストバンド',
    co2: '寝室の空気',
    motion: 'リビング',
    pushButton: 'ペンダント',
  },
};
const { max, sin } = Math;

/** Ages are in minutes. */
const SERIES = [
  {
    type: 'vital',
    kind: 'pulse',
    newestAge: 2,
    getValue: age =>
      71 +
      7 * sin(age / 190) +
      4 * sin(age / 11) * sin(age / 83 + 1) +
      3 * sin(age / 2),
  },
  {
    type: 'co2',
    kind: 'co2',
    newestAge: 1,
    getValue: age => 640 + 130 * sin(age / 95) + max(0, 984 - 5.5 * age),
  },
  {
    type: 'motion',
    kind: 'motion',
    newestAge: 6,
    getValue: age => (age > 240 && age < 700 ? 0 : max(0, 3 * sin(age / 8))),
  },
  {
    type: 'vital',
    kind: 'temperature',
    unit: '°C',
    newestAge: 48,
    getValue: age => 36.5 + 0.3 * sin(age / 230),
  },
];

async function postSeries(device, { kind, unit, newestAge, getValue }) {
  const readings = Array.from({ length: 280 }, (_, index) => {
    const age = newestAge + 5 * index;
    return {
      kind,
      unit,
      value: getValue(age),
      at: new Date(Date.now() - age * 60_000),
    };
  });
  while (readings.length > 0) {
    await device.postEvent({ readings: readings.splice(0, 100) });
  }
}

test('sensors', async ({ createGroup, openDevice, capture, language, t }) => {
  const { admin, patients } = await createGroup({ patientCount: 2 });
  for (const { type, ...series } of SERIES) {
    await postSeries(
      await addDevice(admin, patients[0], {
        type,
        label: LABELS[language][type],
      }),
      series,
    );
  }
  const phone = await openDevice(admin);
  const getCard = kind =>
    getButton(phone, new RegExp(`^${t(`sensors.kind.${kind}`)},`));

  const stopFailing = await failRequests(phone, '/sensors');
  await openSensors(phone, t);
  await capture(phone, 'error');
  await stopFailing();
  const stopStalling = await stallRequests(phone, '/sensors');
  await getButton(phone, t('common.retry')).click();
  await capture(phone, 'loading');
  await stopStalling();
  await expect(getCard('co2')).toBeVisible();
  await capture(phone, 'cards');

  for (const kind of ['motion', 'pulse']) {
    await getCard(kind).click();
    await capture(phone, `detail-${kind}`);
    await getButton(phone, t('common.back')).click();
  }
  await getCard('co2').click();
  await capture(phone, 'detail-co2');
  await getVisibleText(phone, t('sensors.thresholds.highThreshold')).click();
  await capture(phone, 'thresholds');
  await goOffline(phone);
  await getButton(phone, t('common.save')).click();
  await capture(phone, 'thresholds-offline');
});

test('sensor states', async ({
  createGroup,
  openDevice,
  capture,
  language,
  t,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 8 });
  const phone = await openDevice(admin);
  await openSensors(phone, t);
  await capture(phone, 'empty');

  const device = await addDevice(admin, patients[0], {
    type: 'motion',
    label: LABELS[language].motion,
  });
  await device.postEvent({ readings: [{ kind: 'motion', value: 1 }] });
  await failRequests(phone, /^\/sensors\/.+\/series/);
  await getButton(phone, new RegExp(`^${t('sensors.kind.motion')},`)).click();
  await expect(getButton(phone, t('common.retry'))).toBeVisible();
  await capture(phone, 'detail-error');
  await getVisibleText(phone, t('sensors.inactivity.title')).click();
  await capture(phone, 'inactivity');
  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('common.back')).click();
  await goOffline(phone);
  await capture(phone, 'offline');
});

test('notices', async ({ createGroup, openDevice, capture, language, t }) => {
  const { admin, patients } = await createGroup({ patientCount: 2 });
  const addLabelledDevice = (patient, type) =>
    addDevice(admin, patient, { type, label: LABELS[language][type] });
  const wristband = await addLabelledDevice(patients[0], 'vital');
  const co2Sensor = await addLabelledDevice(patients[0], 'co2');
  const button = await addLabelledDevice(patients[1], 'pushButton');
  await wristband.postEvent({ readings: [{ kind: 'pulse', value: 124 }] });
  await wristband.postEvent({ readings: [{ kind: 'pulse', value: 78 }] });
  await co2Sensor.postEvent({ readings: [{ kind: 'co2', value: 1620 }] });
  await button.postEvent({ event: 'unknown' });
  const phone = await openDevice(admin);

  await openTab(phone, t('common.tabs.Alerts'));
  await capture(phone, 'notices');
});
