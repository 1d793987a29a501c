import { openPhoneAndTv } from '../support/calls';
import { expect, test } from '../support/capture';
import { getButton } from '../support/locators';
import {
  getQuietWatch,
  getRecordingRows,
  longPressPicture,
  openCameras,
  setCameraEnabled,
  startRecording,
  watchCamera,
} from '../support/monitoring';
import { openService } from '../support/services';
import { failRequests, goOffline, stallRequests } from '../support/states';

const pressText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).click();

const waitForToastToLeave = (page, text) =>
  expect(page.getByText(text)).toBeHidden();

test('watching and recording', async ({
  addSession,
  capture,
  createGroup,
  openDevice,
  t,
}) => {
  test.slow();
  const scenario = await openPhoneAndTv(
    { createGroup, openDevice },
    { staffCount: 2 },
  );
  const { admin, patients, phone, tv } = scenario;
  await openCameras(phone, patients[0], t);
  await capture(phone, 'cameras-empty');
  await getButton(phone, t('monitor.enable.action')).click();
  await capture(phone, 'enable-dialog');
  await getButton(phone, t('monitor.enable.confirm')).click();
  await setCameraEnabled(
    admin,
    await addSession(patients[0], { name: 'Galaxy Tab A9' }),
  );
  await addSession(patients[0]);
  await capture(phone, 'cameras');

  await getButton(phone, t('monitor.recordings.title')).click();
  await capture(phone, 'recordings-empty');
  await getButton(phone, t('monitor.recordings.openCameras')).click();
  await watchCamera(phone, t);
  await capture(phone, 'live');
  await capture(tv, 'quiet-watch');
  await getButton(phone, t('monitor.live.record')).click();
  await capture(phone, 'record-sheet');
  await getButton(phone.getByRole('dialog'), t('common.close')).click();

  await startRecording(scenario, t);
  await longPressPicture(phone);
  await expect(getRecordingRows(phone)).toHaveCount(1);
  await startRecording(scenario, t);
  await waitForToastToLeave(phone, t('monitor.recording.stopped'));
  await capture(phone, 'live-recording');
  await capture(tv, 'quiet-watch-recording');
  await getButton(phone, t('common.close')).click();
  await capture(phone, 'cameras-recording');

  await watchCamera(phone, t);
  await tv.keyboard.press('ArrowUp');
  await expect(getButton(phone, t('monitor.live.watchAgain'))).toBeVisible();
  await capture(phone, 'live-ended');
  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('monitor.recordings.title')).click();
  await expect(getRecordingRows(phone)).toHaveCount(2);
  await capture(phone, 'recordings');
  await getRecordingRows(phone).first().click();
  await capture(phone, 'player');
  await getButton(phone, t('common.close')).click();
  await getButton(phone, t('common.back')).click();

  await pressText(phone, t('monitor.admin.summary'));
  await capture(phone, 'admin');
  await pressText(phone, t('monitor.retention.title'));
  await capture(phone, 'retention');
  await pressText(phone, t('monitor.retention.days', { days: 30 }));
  await getButton(phone, t('monitor.retention.confirm', { days: 30 })).click();
  await pressText(phone, t('monitor.log.summary'));
  await capture(phone, 'access-log');
});

test('cameras of an agency', async ({
  capture,
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 8 });
  const phone = await openDevice(admin);
  const stopStalling = await stallRequests(phone, '/cameras');
  await openService(phone, 'cameras', t);
  await capture(phone, 'cameras-loading');
  await stopStalling();
  await getButton(phone, t('monitor.admin.title')).click();
  await pressText(phone, t('monitor.log.summary'));
  await capture(phone, 'access-log-empty');
  await getButton(phone, t('monitor.log.chooseDevices')).click();
  await getButton(phone, t('common.back')).click();

  for (const patient of patients.slice(0, 4)) {
    await setCameraEnabled(admin, patient);
  }
  for (const patient of patients.slice(0, 3)) {
    await openDevice(patient, { kind: 'tv', deniedPermissions: ['camera'] });
  }
  await expect(phone.getByTestId('camera-card')).toHaveCount(3);
  await capture(phone, 'cameras-agency');
  await phone.getByText(t('monitor.list.watch')).first().click();
  await expect(getButton(phone, t('monitor.live.watchAgain'))).toBeVisible();
  await capture(phone, 'live-denied');
});

test('camera mode', async ({ capture, createGroup, openDevice, t }) => {
  const { admin, patients } = await createGroup();
  const phone = await openDevice(admin);
  await openCameras(phone, patients[0], t);
  await pressText(phone, t('monitor.cameraMode.summary'));
  await capture(phone, 'camera-mode-disabled');
  await setCameraEnabled(admin, admin);
  await capture(phone, 'camera-mode');
  await getButton(phone, t('monitor.cameraMode.start')).click();
  await expect(getQuietWatch(phone)).toBeVisible();
  await capture(phone, 'camera-mode-standby');
});

test('failures', async ({ capture, createGroup, openDevice, t }) => {
  const { admin, patients } = await createGroup();
  const phone = await openDevice(admin, { deniedPermissions: ['camera'] });
  const stopFailing = await failRequests(phone, '/cameras');
  await openCameras(phone, patients[0], t);
  await capture(phone, 'cameras-error');
  await stopFailing();
  await getButton(phone, t('common.retry')).click();

  await pressText(phone, t('monitor.cameraMode.summary'));
  await capture(phone, 'camera-mode-denied');
  await getButton(phone, t('common.back')).click();

  await stallRequests(phone, '/recordings');
  await getButton(phone, t('monitor.recordings.title')).click();
  await capture(phone, 'recordings-loading');
  await getButton(phone, t('common.back')).click();
  await goOffline(phone);
  await capture(phone, 'cameras-offline');
});
