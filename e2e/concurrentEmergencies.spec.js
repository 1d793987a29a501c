import { getFullScreenAlert } from './support/alerts';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { getButton } from './support/locators';
import { expectLiveMedia } from './support/media';

async function pressButtons(admin, patients) {
  for (const patient of patients) {
    const button = await addButton(admin, patient);
    await button.press();
  }
}

test('a failed call-back is reported at once, above the next alert', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 2 });
  const phone = await openDevice(admin);
  const alert = getFullScreenAlert(phone);
  await pressButtons(admin, patients);
  await expect(alert).toContainText('Edith');

  await getButton(alert, t('alerts.callBack')).click();

  await expect(
    phone.getByText(t('calls.toast.disconnected', { name: 'Haru' })),
  ).toBeVisible();
});

test('when two calls ring at once, the alert banner and both callers do not overlap', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 3 });
  const [phone] = await Promise.all([
    openDevice(admin),
    openDevice(patients[1], { kind: 'tv' }),
    openDevice(patients[2], { kind: 'tv' }),
  ]);

  await pressButtons(admin, patients);

  await expect(async () => {
    const badge = await phone.getByTestId('waiting-call').boundingBox();
    const banner = await phone.getByTestId('in-call-alert').boundingBox();
    const label = await phone.getByText('Emergency call').boundingBox();
    expect(badge.y).toBeGreaterThanOrEqual(banner.y + banner.height);
    expect(label.y).toBeGreaterThanOrEqual(badge.y + badge.height);
  }).toPass({ timeout: 15_000 });
});

test('staff switch to the second of two ringing emergencies and answer it', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 2 });
  const [phone, , secondTv] = await Promise.all([
    openDevice(admin),
    ...patients.map(patient => openDevice(patient, { kind: 'tv' })),
  ]);
  await pressButtons(admin, patients);

  await getButton(phone, 'Switch: Edith Moore also needs help').click();
  await getButton(phone, 'Answer Edith').click();

  await expectLiveMedia(secondTv);
});
