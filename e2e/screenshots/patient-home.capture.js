import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/capture';
import { getButton } from '../support/locators';
import { openPatientSetup } from '../support/people';
import { goOffline } from '../support/states';

const SIZES_BY_KIND = { tv: ['tv'], phone: ['small', 'phone', 'landscape'] };
const TIME_BY_PERIOD = { day: [9, 41], night: [23, 8] };
const MESSAGE_BY_LANGUAGE = {
  en: 'We are coming at three, Mum. Love you!',
  ja: 'お母さん、3時に行きます。待っててね！',
};

async function setTimeOfDay(page, [hour, minute]) {
  await page.clock.setSystemTime(new Date().setHours(hour, minute));
  await page.reload();
}

for (const [kind, sizes] of Object.entries(SIZES_BY_KIND)) {
  test(`clock styles on a ${kind}`, async ({
    capture,
    createGroup,
    openDevice,
    t,
  }) => {
    const [patient] = (await createGroup()).patients;
    const page = await openDevice(patient, { kind });

    for (const [period, time] of Object.entries(TIME_BY_PERIOD)) {
      await setTimeOfDay(page, time);
      await expect(getButton(page, t('patient.home.call'))).toBeEnabled();
      for (const clockStyle of ['digital', 'analog', 'digitalDate']) {
        await Promise.all([
          page.waitForResponse('**/auth/me'),
          patient.api.patch(`/members/${patient.id}`, { clockStyle }),
        ]);
        await capture(page, `${period}-${clockStyle}`, { sizes });
      }
    }
  });

  test(`notices on a ${kind}`, async ({
    capture,
    createGroup,
    language,
    openDevice,
    t,
  }) => {
    const { admin, patients } = await createGroup();
    const text = MESSAGE_BY_LANGUAGE[language];
    await admin.api.patch('/group', { phoneNumber: '020 7946 0123' });
    await admin.api.post('/messages', {
      clientId: randomUUID(),
      patientId: patients[0].id,
      text,
      showUntil: new Date(Date.now() + 3_600_000),
    });
    const page = await openDevice(patients[0], { kind });
    await expect(page.getByText(text)).toBeVisible();
    await capture(page, 'message', { sizes });

    const goOnline = await goOffline(page);
    await capture(page, 'offline', { sizes });

    await admin.api.patch('/group', { phoneNumber: '' });
    await Promise.all([page.waitForResponse('**/group'), goOnline()]);
    await expect(getButton(page, t('patient.home.call'))).toBeEnabled();
    await goOffline(page);
    await capture(page, 'offline-without-number', { sizes });
  });

  test(`set-up on a ${kind}`, async ({
    capture,
    createGroup,
    openDevice,
    t,
  }) => {
    const { patients } = await createGroup();
    const page = await openDevice(patients[0], {
      kind,
      deniedPermissions: ['microphone', 'headset'],
    });
    await expect(page.getByText(t('patient.home.microphoneOff'))).toBeVisible();
    await capture(page, 'permission-denied', { sizes });

    await openPatientSetup(page);
    await capture(page, 'setup', { sizes });
    await page.getByText(t('patient.setup.aim.title')).click();
    await capture(page, 'aim-camera', { sizes });
  });
}
