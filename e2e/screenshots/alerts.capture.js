import {
  getAlertDetail,
  getFullScreenAlert,
  openButtonSetup,
  openRouting,
  openTab,
  pairBluetoothButton,
  pressBluetoothButton,
} from '../support/alerts';
import { establishCall, openPhoneAndTv } from '../support/calls';
import { expect, test } from '../support/capture';
import { addButton } from '../support/gateway';
import { getButton, getField } from '../support/locators';
import { failRequests, goOffline, stallRequests } from '../support/states';

const SAMPLES = {
  en: {
    button: 'Bedroom button',
    cord: 'Bedside cord',
    address: '18 Alder Lane, Apartment 2B, Springfield',
    entryNotes: 'Key safe beside the back door. Hears better on her left side.',
    note: 'Slipped beside the bed. Helped her up; not hurt.',
  },
  ja: {
    button: '寝室のボタン',
    cord: 'ベッド脇のコール',
    address: '東京都世田谷区桜新町2丁目14-8 さくらハイツ203',
    entryNotes: '勝手口の横にキーボックス。左耳のほうがよく聞こえます。',
    note: 'ベッド脇で転倒。起き上がりを介助、けがなし。',
  },
};

test('staff alerts', async ({
  createGroup,
  openDevice,
  capture,
  language,
  t,
}) => {
  const { address, entryNotes, ...sample } = SAMPLES[language];
  const { admin, patients } = await createGroup({ patientCount: 2 });
  await admin.api.patch(`/members/${patients[0].id}`, {
    address,
    entryNotes,
    phoneNumber: '+1 202 555 0117',
  });
  const button = await addButton(admin, patients[0], { label: sample.button });
  const cord = await addButton(admin, patients[1], {
    type: 'nurseCall',
    label: sample.cord,
  });
  const phone = await openDevice(admin);
  const alert = getFullScreenAlert(phone);

  const restoreRequests = await failRequests(phone, '/nurse-calls');
  await openTab(phone, t('common.tabs.Alerts'));
  await capture(phone, 'list-error');
  await restoreRequests();
  const releaseRequests = await stallRequests(phone, '/nurse-calls');
  await getButton(phone, t('common.retry')).click();
  await capture(phone, 'list-loading');
  await releaseRequests();
  await capture(phone, 'list-empty');

  await button.press();
  await button.press();
  await expect(alert).toBeVisible();
  await capture(phone, 'full-screen');
  await cord.press();
  await capture(phone, 'several');
  await alert.getByRole('tab').last().click();
  await capture(phone, 'nurse-call');
  await getButton(alert, t('alerts.overlay.silence')).click();
  await capture(phone, 'list-open');

  await getButton(phone, t('alerts.acknowledge')).last().click();
  await getButton(phone, t('common.back')).click();
  await openTab(phone, t('common.tabs.People'));
  await capture(phone, 'banner');
  await phone.getByRole('button', { name: sample.button }).click();
  await capture(phone, 'detail-open');
  await getButton(getAlertDetail(phone), t('alerts.acknowledge')).click();
  await capture(phone, 'detail-acknowledged');
  await getField(phone, t('alerts.detail.noteLabel')).fill(sample.note);
  await capture(phone, 'detail-note');
  await getButton(phone, t('alerts.detail.close')).click();
  await openTab(phone, t('common.tabs.Alerts'));
  await expect(phone.getByText(t('alerts.detail.closedToast'))).toBeHidden();
  await capture(phone, 'list-answered');
  await goOffline(phone);
  await capture(phone, 'list-offline');
  await phone.getByRole('button', { name: patients[0].displayName }).click();
  await capture(phone, 'detail-closed');
});

test('during a call', async ({
  createGroup,
  openDevice,
  capture,
  language,
  t,
}) => {
  const { phone, tv, admin, patients } = await establishCall(
    { createGroup, openDevice, t },
    { patientCount: 3 },
  );
  const pressButton = async patient => {
    const label = SAMPLES[language].button;
    await (await addButton(admin, patient, { label })).press();
  };
  await pressButton(patients[0]);
  await expect(phone.getByTestId('in-call-alert')).toBeVisible();
  await capture(phone, 'in-call');
  await capture(tv, 'patient-in-call');

  await Promise.all(
    patients.slice(1).map(patient => openDevice(patient, { kind: 'tv' })),
  );
  await pressButton(patients[1]);
  await expect(phone.getByTestId('waiting-call')).toBeVisible();
  await capture(phone, 'with-waiting-call');
  await getButton(phone, t('calls.controls.hangUp')).click();
  await expect(getButton(phone, t('calls.controls.answer'))).toBeVisible();
  await capture(phone, 'with-incoming-call');
  await pressButton(patients[2]);
  await expect(phone.getByTestId('waiting-call')).toBeVisible();
  await capture(phone, 'with-two-incoming-calls');
  await phone.getByTestId('waiting-call').click();
  await capture(phone, 'with-second-call-selected');
});

test('patient notices', async ({ createGroup, openDevice, capture, t }) => {
  const { phone, tv, admin } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  await admin.api.patch('/group', { phoneNumber: '202 555 0142' });
  await pairBluetoothButton(tv, t);
  const goOnline = await goOffline(tv);
  await pressBluetoothButton(tv);
  await capture(tv, 'patient-unsent');
  await goOnline();
  await getButton(phone, t('calls.controls.decline')).click();
  await expect(tv.getByText(t('alerts.patient.awayTitle'))).toBeVisible();
  await capture(tv, 'patient-alerting');
  await getButton(getFullScreenAlert(phone), t('alerts.acknowledge')).click();
  await expect(tv.getByText(t('alerts.patient.responded'))).toBeVisible();
  await capture(tv, 'patient-responded');
});

test('Bluetooth button', async ({ createGroup, openDevice, capture, t }) => {
  const { phone, tv } = await openPhoneAndTv({ createGroup, openDevice });
  await openTab(phone, t('common.tabs.Settings'));
  await phone.getByText(t('settings.rows.bluetoothButton')).click();
  await capture(phone, 'button-staff');
  await openButtonSetup(tv, t);
  await capture(tv, 'button-unpaired');
  await getButton(tv, t('alerts.button.learn')).click();
  await capture(tv, 'button-learning');
  await pressBluetoothButton(tv);
  await capture(tv, 'button-found');
  await getButton(tv, t('alerts.button.pair')).click();
  await capture(tv, 'button-paired');
});

test('routing', async ({ createGroup, openDevice, capture, language, t }) => {
  const { admin, staff, patients } = await createGroup({
    staffCount: 4,
    patientCount: 3,
  });
  const label = SAMPLES[language].cord;
  const phone = await openDevice(admin);
  await openRouting(phone, t);
  await expect(phone.getByText(t('alerts.routing.emptyTitle'))).toBeVisible();
  await capture(phone, 'routing-empty');

  const recipients = [[staff[0], staff[1]], [], [staff[3]]];
  for (const [index, patient] of patients.entries()) {
    const cord = await addButton(admin, patient, { type: 'nurseCall', label });
    await admin.api.put(`/nurse-routes/${cord.id}`, {
      staffIds: recipients[index].map(({ id }) => id),
    });
  }
  await admin.api.delete(`/members/${staff[3].id}`);
  await expect(phone.getByText(t('alerts.routing.needsReview'))).toBeVisible();
  await capture(phone, 'routing');
  await phone.getByRole('button', { name: patients[0].displayName }).click();
  await capture(phone, 'routing-sheet');
});
