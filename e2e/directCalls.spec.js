import {
  answerAsPatient,
  answerAsStaff,
  establishCall,
  expectStaffHome,
  getHeading,
  getSound,
  openPhoneAndTv,
  startCall,
} from './support/calls';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  configureMediaHardware,
  expectLiveMedia,
  expectMediaBetween,
  expectMediaReleased,
  expectNoMediaSent,
  readPeerStatistics,
} from './support/media';
import { getMemberRow, openMemberSheet } from './support/people';
import { deferTimeouts } from './support/states';

const AUTO_ANSWER_DELAY_MS = 2000;

test(
  'auto-answer connects a call with no touch on the TV',
  { tag: '@acceptance-02' },
  async ({ createGroup, openDevice }) => {
    const { phone, tv, patients } = await openPhoneAndTv({
      createGroup,
      openDevice,
    });
    const sheet = await openMemberSheet(phone, patients[0]);
    await Promise.all([
      phone.waitForResponse(response => response.request().method() === 'PUT'),
      sheet.getByRole('switch', { name: /Auto-answer my calls/ }).click(),
    ]);
    const runAutoAnswer = await deferTimeouts(tv, AUTO_ANSWER_DELAY_MS);

    await getButton(sheet, 'Call').click();

    await expect(getSound(tv, 'chime')).toBeAttached();
    await expect(getHeading(tv, 'Maria is calling')).toBeVisible();
    await runAutoAnswer();
    await expectMediaBetween(phone, tv);
  },
);

test(
  'an unanswered call shows "away" after 30 seconds and is logged as missed',
  { tag: '@acceptance-03' },
  async ({ createGroup, openDevice, t }) => {
    const { phone, tv, admin, patients } = await openPhoneAndTv({
      createGroup,
      openDevice,
    });

    await startCall(phone, patients[0], t);

    await expect(getSound(phone, 'ringback')).toBeAttached();
    await expect(getSound(tv, 'ring')).toBeAttached();
    await expect(getHeading(phone, 'Haru is away')).toBeVisible({
      timeout: 45_000,
    });
    await expect(phone.getByTestId('away-icon')).toBeVisible();
    await expect(getSound(tv, 'ring')).not.toBeAttached();
    await expectMediaReleased(phone);
    await getButton(phone, 'Close').click();
    await expect(getMemberRow(phone, patients[0])).toContainText('Missed');
    expect((await admin.api.get('/calls')).items).toMatchObject([
      { state: 'missed' },
    ]);
  },
);

test(
  'a declined call shows "Disconnected"',
  { tag: '@acceptance-04' },
  async ({ createGroup, openDevice, t }) => {
    const { staff } = await createGroup({ staffCount: 2 });
    const [caller, callee] = await Promise.all(
      staff.map(user => openDevice(user)),
    );
    await startCall(caller, staff[1], t);

    await getButton(callee, 'Decline').click();

    await expect(getHeading(caller, 'Disconnected')).toBeVisible();
    await expectStaffHome(callee);
    await expectMediaReleased(caller);
  },
);

test('"Call again" rings the same person', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { staff } = await createGroup({ staffCount: 2 });
  const [caller, callee] = await Promise.all(
    staff.map(user => openDevice(user)),
  );
  await startCall(caller, staff[1], t);
  await getButton(callee, 'Decline').click();

  await getButton(caller, 'Call again').click();
  await answerAsStaff(callee, t);

  await expectMediaBetween(caller, callee);
});

test('a callee who goes offline while ringing shows "Disconnected"', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, patients } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  await startCall(phone, patients[0], t);
  await expect(getHeading(tv, 'Maria is calling')).toBeVisible();

  await tv.close();

  await expect(getHeading(phone, 'Disconnected')).toBeVisible();
});

test('the transport connects while ringing and carries no frame', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, patients } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });

  await startCall(phone, patients[0], t);

  for (const page of [phone, tv]) {
    await expectNoMediaSent(page);
    expect(await readPeerStatistics(page)).toMatchObject([
      { framesSent: 0, audioPacketsSent: 0 },
    ]);
  }
  expect(
    await tv.evaluate(() => window.standInMedia.capturedTracks.length),
  ).toBe(0);
});

test('hanging up releases the media on both sides', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });

  await getButton(phone, 'Hang up').click();

  await expectMediaReleased(phone);
  await expectMediaReleased(tv);
  await expect(getButton(tv, 'Call')).toBeFocused();
});

test('mute stops the audio and tells the other side', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });

  await getButton(phone, 'Mute').click();

  await expect(tv.getByText('No sound')).toBeVisible();
  await expectLiveMedia(tv, { kinds: ['video'] });
});

test('video off stops the picture and shows the reason', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });

  await getButton(phone, 'Video off').click();

  await expect(tv.getByText('Video is off')).toBeVisible();
  await expectLiveMedia(tv, { kinds: ['audio'] });
});

test('flipping a remote device with one camera says so', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone } = await establishCall({ createGroup, openDevice, t });
  // A device ignores a flip until its camera has opened.
  await expectLiveMedia(phone);

  await getButton(phone, 'Flip theirs').click();

  await expect(
    phone.getByText('Their device has no other camera'),
  ).toBeVisible();
});

test('a denied camera prompts for settings and the call continues with audio', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  const phone = await openDevice(admin, { deniedPermissions: ['camera'] });
  const tv = await openDevice(patients[0], { kind: 'tv' });

  await startCall(phone, patients[0], t);
  await answerAsPatient(tv, t);

  await expect(getButton(phone, 'Open settings')).toBeVisible();
  await expect(tv.getByText('Their camera isn’t allowed')).toBeVisible();
  await expectLiveMedia(tv, { kinds: ['audio'] });
  await expectLiveMedia(phone);
});

test('a TV with no camera or microphone still sees and hears the caller', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, patients } = await openPhoneAndTv({
    createGroup,
    openDevice,
  });
  await configureMediaHardware(tv, { missingKinds: ['video', 'audio'] });

  await startCall(phone, patients[0], t);
  await answerAsPatient(tv, t);

  await expectLiveMedia(tv);
  await expect(phone.getByText('They have no camera')).toBeVisible();
  await expect(tv.getByText('They can’t see or hear you')).toBeVisible();
});
