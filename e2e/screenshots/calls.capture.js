import {
  addParty,
  answerAsPatient,
  answerAsStaff,
  enableAutoAnswer,
  establishCall,
  getRemoteTiles,
  openPhoneAndTv,
  startCall,
} from '../support/calls';
import { expect, test } from '../support/capture';
import { addButton } from '../support/gateway';
import { getButton } from '../support/locators';
import { expectMediaBetween } from '../support/media';
import {
  deferTimeouts,
  goOffline,
  overrideStatistics,
} from '../support/states';

// How long the app shows each of these states.
const DURATIONS_MS = { autoAnswer: 2000, ended: 3000, answeredElsewhere: 6000 };

test('direct call', async ({ createGroup, openDevice, capture, t }) => {
  const { phone, tv, patients } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  const captureBoth = state =>
    Promise.all([
      capture(phone, `staff-${state}`),
      capture(tv, `patient-${state}`),
    ]);

  await startCall(phone, patients[0], t);
  await expect(tv.getByText(t('calls.patient.incomingMessage'))).toBeVisible();
  await captureBoth('direct-ringing');

  await answerAsPatient(tv, t);
  await expectMediaBetween(phone, tv);
  await captureBoth('active');

  await getButton(phone, t('calls.controls.mute')).click();
  await getButton(phone, t('calls.controls.videoOff')).click();
  await captureBoth('video-off');

  await getButton(phone, t('calls.controls.hold')).click();
  await expect(tv.getByTestId('held-icon')).toBeVisible();
  await captureBoth('held');

  await getButton(phone, t('calls.controls.resume')).click();
  await expect(getRemoteTiles(tv)).toBeVisible();
  await Promise.all([goOffline(phone), goOffline(tv)]);
  await captureBoth('reconnecting');
});

test('failing connection', async ({ createGroup, openDevice, capture, t }) => {
  const { phone, tv, admin, patients } = await establishCall({
    createGroup,
    openDevice,
    t,
  });
  await admin.api.patch('/group', { phoneNumber: '202 555 0142' });
  await admin.api.patch(`/members/${patients[0].id}`, {
    phoneNumber: '202 555 0117',
  });

  const restoreLatency = await overrideStatistics(phone, 'candidate-pair', {
    currentRoundTripTime: 1,
  });
  await expect(phone.getByText(t('calls.active.quality.poor'))).toBeVisible();
  await capture(phone, 'staff-weak-connection');
  await restoreLatency();

  for (const page of [phone, tv]) {
    await overrideStatistics(page, 'inbound-rtp', { framesDecoded: 0 });
  }
  await expect(phone.getByText(t('calls.tile.stalled'))).toBeVisible();
  await capture(phone, 'staff-stalled-video');
  await expect(tv.getByText(t('calls.tile.stalled'))).toBeVisible();
  await capture(tv, 'patient-stalled-video');

  await goOffline(tv);
  await Promise.all(
    [
      [phone, 'staff-connection-lost'],
      [tv, 'patient-connection-lost'],
    ].map(async ([page, state]) => {
      await expect(page.getByTestId('disconnected-icon')).toBeVisible({
        timeout: 60_000,
      });
      await capture(page, state);
    }),
  );
});

test('held by other staff', async ({ createGroup, openDevice, capture, t }) => {
  const { staff } = await createGroup({ staffCount: 2 });
  const [caller, callee] = await Promise.all(
    staff.map(user => openDevice(user)),
  );
  await startCall(caller, staff[1], t);
  await expect(getButton(callee, t('calls.controls.answer'))).toBeVisible();
  await capture(callee, 'staff-incoming');

  await answerAsStaff(callee, t);
  await getButton(caller, t('calls.controls.hold')).click();
  await expect(callee.getByTestId('held-icon')).toBeVisible();
  await capture(callee, 'staff-held-by-other');
});

test('emergency call', async ({ createGroup, openDevice, capture, t }) => {
  const { phone, tv, admin, staff, patients } = await openPhoneAndTv(
    { createGroup, openDevice },
    { staffCount: 4 },
  );
  const [secondPhone] = await Promise.all(
    staff.slice(1).map(user => openDevice(user)),
  );
  const button = await addButton(admin, patients[0]);
  await admin.api.patch(`/members/${patients[0].id}`, {
    address: '14 Maple Grove, Flat 2',
    entryNotes: 'Key safe by the side door',
  });

  await button.press();
  await expect(getButton(phone, t('calls.controls.answer'))).toBeVisible();
  await Promise.all([
    capture(phone, 'staff-emergency'),
    capture(tv, 'patient-emergency'),
  ]);

  await deferTimeouts(phone, DURATIONS_MS.answeredElsewhere);
  await answerAsStaff(secondPhone, t);
  await expect(phone.getByTestId('answered-icon')).toBeVisible();
  await capture(phone, 'staff-answered-elsewhere');
  await expectMediaBetween(secondPhone, tv);
  await capture(tv, 'patient-emergency-active');
  await capture(secondPhone, 'staff-emergency-active');
  await getButton(secondPhone, t('alerts.care.address')).click();
  await capture(secondPhone, 'staff-emergency-address');
  await getButton(secondPhone, t('common.close')).click();

  await deferTimeouts(tv, DURATIONS_MS.ended);
  await getButton(secondPhone, t('calls.controls.hangUp')).click();
  await expect(tv.getByTestId('ended-icon')).toBeVisible();
  await capture(tv, 'patient-ended');
});

test('three parties', async ({ createGroup, openDevice, capture, t }) => {
  const { phone, tv, admin, patients } = await establishCall(
    { createGroup, openDevice, t },
    { staffCount: 2, patientCount: 3 },
  );
  const secondTv = await openDevice(patients[1], { kind: 'tv' });
  await enableAutoAnswer(admin, patients[1]);

  await getButton(phone, t('calls.controls.add')).click();
  await capture(phone, 'staff-add-party');
  await getButton(phone, t('common.close')).click();

  const runAutoAnswer = await deferTimeouts(secondTv, DURATIONS_MS.autoAnswer);
  await addParty(phone, patients[1], t);
  await Promise.all([
    capture(phone, 'staff-third-ringing'),
    capture(secondTv, 'patient-auto-answer'),
  ]);
  await runAutoAnswer();
  await expectMediaBetween(phone, tv, secondTv);
  await Promise.all([
    capture(phone, 'staff-three-party'),
    capture(tv, 'patient-three-party'),
  ]);

  await getButton(phone, t('calls.controls.add')).click();
  await capture(phone, 'staff-call-full');
});

test('call waiting', async ({ createGroup, openDevice, capture, t }) => {
  const { phone, tv, admin, staff, patients } = await establishCall(
    { createGroup, openDevice, t },
    { staffCount: 2, patientCount: 2 },
  );
  const [secondPhone] = await Promise.all([
    openDevice(staff[1]),
    openDevice(patients[1], { kind: 'tv' }),
  ]);

  await startCall(secondPhone, patients[0], t);
  await expect(tv.getByTestId('waiting-call')).toBeVisible();
  await capture(tv, 'patient-waiting');
  await getButton(secondPhone, t('calls.controls.hangUp')).click();

  await startCall(secondPhone, admin, t);
  await expect(phone.getByTestId('waiting-call')).toBeVisible();
  await capture(phone, 'staff-waiting');
  await phone.getByTestId('waiting-call').click();
  await capture(phone, 'staff-waiting-expanded');
  await getButton(phone, t('calls.controls.decline')).click();
  await expect(secondPhone.getByTestId('disconnected-icon')).toBeVisible();
  await capture(secondPhone, 'staff-disconnected');

  const button = await addButton(admin, patients[1]);
  await button.press();
  await expect(phone.getByTestId('waiting-call')).toBeVisible();
  await capture(phone, 'staff-waiting-emergency');
  await getButton(phone, t('calls.waiting.holdAndAnswer')).click();
  await expect(getButton(phone, t('calls.hold.swap'))).toBeVisible();
  await capture(phone, 'staff-two-calls');
});

test('unanswered calls', async ({ createGroup, openDevice, capture, t }) => {
  const direct = await openPhoneAndTv({ createGroup, openDevice });
  const broadcast = await openPhoneAndTv({ createGroup, openDevice });

  await startCall(direct.phone, direct.patients[0], t);
  await getButton(broadcast.tv, t('patient.home.call')).click();
  await expect(
    getButton(broadcast.phone, t('calls.controls.answer')),
  ).toBeVisible();
  await capture(broadcast.phone, 'staff-broadcast');
  await capture(broadcast.tv, 'patient-broadcast');

  await expect(broadcast.tv.getByTestId('away-icon')).toBeVisible({
    timeout: 45_000,
  });
  await Promise.all([
    capture(direct.phone, 'staff-away'),
    capture(direct.tv, 'patient-missed'),
    capture(broadcast.tv, 'patient-away'),
  ]);
});

test('denied permissions', async ({ createGroup, openDevice, capture, t }) => {
  const { admin, patients } = await createGroup();
  const phone = await openDevice(admin, { deniedPermissions: ['microphone'] });
  const tv = await openDevice(patients[0], {
    kind: 'tv',
    deniedPermissions: ['camera'],
  });

  await startCall(phone, patients[0], t);
  await answerAsPatient(tv, t);
  await expect(phone.getByText(t('calls.tile.video.denied'))).toBeVisible();
  await Promise.all([
    capture(phone, 'staff-denied'),
    capture(tv, 'patient-denied'),
  ]);
});

test('outcome on an offline phone', async ({
  createGroup,
  openDevice,
  capture,
  t,
}) => {
  const { admin, patients } = await createGroup();
  await admin.api.patch('/group', { phoneNumber: '202 555 0142' });
  const phone = await openDevice(patients[0], { kind: 'phone' });

  await getButton(phone, t('patient.home.call')).click();
  await expect(phone.getByTestId(/^(away|disconnected)-icon$/)).toBeVisible();
  await goOffline(phone);
  await capture(phone, 'patient-outcome-offline');
});
