import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { answerAsStaff, getHeading, openPhoneAndTv } from './support/calls';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { getButton } from './support/locators';
import {
  expectLiveMedia,
  expectMediaBetween,
  expectMediaReleased,
} from './support/media';
import {
  getQuietWatch,
  openCameras,
  pressWatchButton,
  setCameraEnabled,
  startQuietWatch,
  watchCamera,
} from './support/monitoring';
import { goOffline } from './support/states';

const expectEndReason = (page, reason, t) =>
  expect(
    getHeading(page, t(`monitor.endReasons.${reason}.title`)),
  ).toBeVisible();

const countMediaResources = page =>
  page.evaluate(
    () =>
      window.peerConnections.length + window.standInMedia.capturedTracks.length,
  );

/** Sends the command that the app offers only for available cameras. Resolves to its error code. */
async function requestLiveView(viewer, camera) {
  const socket = io(process.env.SERVER_URL, {
    auth: { token: viewer.session.token },
    transports: ['websocket'],
  });
  const { error } = await socket.emitWithAck('monitor:start', {
    streamId: randomUUID(),
    cameraId: camera.session.sessionId,
  });
  socket.disconnect();
  return error?.code;
}

/** Returns the red, green and blue levels of a 4 by 4 copy of the live picture. */
const samplePicture = page =>
  page
    .getByTestId('live-stage')
    .locator('video')
    .evaluate(video => {
      const context = new OffscreenCanvas(4, 4).getContext('2d');
      context.drawImage(video, 0, 0, 4, 4);
      return [...context.getImageData(0, 0, 4, 4).data];
    });

test('an admin enables a TV, which then streams video without any sound', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { patients, phone, tv } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  await openCameras(phone, patients[0], t);
  await getButton(phone, t('monitor.enable.action')).click();
  await getButton(phone, t('monitor.enable.confirm')).click();

  await watchCamera(phone, t);

  await expect(getQuietWatch(tv).getByRole('timer')).toBeVisible();
  await expect(tv.getByText(t('monitor.quietWatch.live'))).toBeVisible();
  await expect(tv.locator('audio')).toHaveCount(0);
  const sdp = await tv.evaluate(
    () => window.peerConnections[0].localDescription.sdp,
  );
  expect(sdp.match(/^m=\w+/gm)).toEqual(['m=video']);
});

for (const [input, sendInput] of [
  ['a touch', tv => tv.mouse.click(800, 200)],
  ['the OK key', tv => tv.keyboard.press('Enter')],
  ['an arrow key', tv => tv.keyboard.press('ArrowLeft')],
]) {
  test(`${input} ends the stream, and the viewer is told why`, async ({
    createGroup,
    openDevice,
    t,
  }) => {
    const { phone, tv } = await startQuietWatch({ createGroup, openDevice, t });

    await sendInput(tv);

    await expectEndReason(phone, 'touched', t);
    await expectMediaReleased(tv);
    await expect(getButton(tv, t('patient.home.call'))).toBeVisible();
  });
}

test('disabling monitoring ends the stream', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients, phone, tv } = await startQuietWatch({
    createGroup,
    openDevice,
    t,
  });

  await setCameraEnabled(admin, patients[0], false);

  await expectEndReason(phone, 'disabled', t);
  await expectMediaReleased(tv);
});

test('a camera that loses its socket stops sending and does not resume', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await startQuietWatch({ createGroup, openDevice, t });

  const goOnline = await goOffline(tv);
  await expectMediaReleased(tv);
  await goOnline();

  await expect(getButton(tv, t('patient.home.call'))).toBeEnabled();
  await expectEndReason(phone, 'disconnected', t);
  await expectMediaReleased(tv);
});

test('a press during quiet-watch rings all staff', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, staff, patients, phone, tv } = await startQuietWatch(
    { createGroup, openDevice, t },
    { staffCount: 2 },
  );
  const secondPhone = await openDevice(staff[1]);
  const button = await addButton(admin, patients[0]);

  await button.press();

  await expect(getButton(phone, t('calls.controls.answer'))).toBeVisible();
  await answerAsStaff(secondPhone, t);
  await expectMediaBetween(secondPhone, tv);
  await expectEndReason(phone, 'call', t);
});

test('a device without monitoring enabled sends no frame', async ({
  createGroup,
  openDevice,
}) => {
  const { admin, patients } = await createGroup();
  const tv = await openDevice(patients[0], { kind: 'tv' });

  expect(await requestLiveView(admin, patients[0])).toBe('camera_disabled');

  expect(await countMediaResources(tv)).toBe(0);
});

test('an enabled device sends no frame to another group', async ({
  createGroup,
  openDevice,
}) => {
  const [{ admin, patients }, otherGroup] = await Promise.all([
    createGroup(),
    createGroup(),
  ]);
  await setCameraEnabled(admin, patients[0]);
  const tv = await openDevice(patients[0], { kind: 'tv' });

  expect(await requestLiveView(otherGroup.admin, patients[0])).toBe(
    'not_found',
  );

  expect(await countMediaResources(tv)).toBe(0);
});

test('the viewer is told when the device has no camera permission', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  await setCameraEnabled(admin, patients[0]);
  await openDevice(patients[0], { kind: 'tv', deniedPermissions: ['camera'] });
  const phone = await openDevice(admin);
  await openCameras(phone, patients[0], t);

  await pressWatchButton(phone, t);

  await expectEndReason(phone, 'cameraDenied', t);
});

test('staff watch and flip a phone that is in camera mode', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, staff, patients } = await createGroup({ staffCount: 2 });
  await setCameraEnabled(admin, staff[1]);
  const [phone, cameraPhone] = await Promise.all(
    staff.map(user => openDevice(user)),
  );
  await openCameras(cameraPhone, patients[0], t);
  await cameraPhone.getByText(t('monitor.cameraMode.summary')).click();
  await getButton(cameraPhone, t('monitor.cameraMode.start')).click();
  await expect(getQuietWatch(cameraPhone)).toBeVisible();
  await expectMediaReleased(cameraPhone);
  await openCameras(phone, staff[1], t);
  await watchCamera(phone, t);
  const frontPicture = await samplePicture(phone);

  await getButton(phone, t('monitor.live.flip')).click();

  const countChangedLevels = async () =>
    (await samplePicture(phone)).filter(
      (level, index) => Math.abs(level - frontPicture[index]) > 20,
    ).length;
  await expect.poll(countChangedLevels).toBeGreaterThan(12);
  await expectLiveMedia(phone, { kinds: ['video'] });
});
