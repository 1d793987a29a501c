import { expect } from '@playwright/test';
import { openPhoneAndTv } from './calls';
import { getButton } from './locators';
import { expectLiveMedia, readPeerStatistics } from './media';
import { openMemberSheet } from './people';

export const RECORDED_FRAME_COUNT = 45;

export const getQuietWatch = page => page.getByTestId('quiet-watch');

export const getRecordingRows = page =>
  page.getByTestId('recording-row').filter({ visible: true });

export const setCameraEnabled = (admin, user, isEnabled = true) =>
  admin.api.put(`/cameras/${user.session.sessionId}`, { isEnabled });

/** Opens the cameras of `member` from a staff member's People tab. */
export async function openCameras(page, member, t) {
  const sheet = await openMemberSheet(page, member);
  await getButton(sheet, t('people.sheet.camera')).click();
}

export const pressWatchButton = (page, t) =>
  page.getByText(t('monitor.list.watch')).click();

export async function watchCamera(page, t) {
  await pressWatchButton(page, t);
  await expectLiveMedia(page, { kinds: ['video'] });
}

/** Like `openPhoneAndTv`, with `phone` watching `tv`. */
export async function startQuietWatch({ t, ...fixtures }, groupOptions) {
  const scenario = await openPhoneAndTv(fixtures, groupOptions);
  const { admin, patients, phone } = scenario;
  await setCameraEnabled(admin, patients[0]);
  await openCameras(phone, patients[0], t);
  await watchCamera(phone, t);
  return scenario;
}

/** Resolves once `tv` has sent RECORDED_FRAME_COUNT frames to the recorder. */
export async function startRecording({ phone, tv }, t) {
  await getButton(phone, t('monitor.live.record')).click();
  await phone
    .getByRole('tab', { name: t('format.duration.minutes', { minutes: 10 }) })
    .click();
  await getButton(phone, t('monitor.recording.start')).click();
  await expect
    .poll(async () => (await readPeerStatistics(tv))[1]?.framesSent ?? 0, {
      timeout: 45_000,
    })
    .toBeGreaterThanOrEqual(RECORDED_FRAME_COUNT);
}

export const longPressPicture = page =>
  page.getByTestId('live-stage').click({ delay: 1000 });
