import { getFullScreenAlert } from './support/alerts';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { getButton } from './support/locators';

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

test('when two calls ring at once, the alert banner is below the second call', async ({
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
    expect(banner.y).toBeGreaterThanOrEqual(badge.y + badge.height);
  }).toPass({ timeout: 15_000 });
});
