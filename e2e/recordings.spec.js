import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { resolvePythonTool } from '../scripts/lib/paths';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  expectLiveMedia,
  expectMediaReleased,
  readPeerStatistics,
} from './support/media';
import {
  getRecordingRows,
  longPressPicture,
  openCameras,
  RECORDED_FRAME_COUNT,
  startQuietWatch,
  startRecording,
} from './support/monitoring';

const DECODE_SCRIPT = `
import json, sys, av
with av.open(sys.argv[1], "r") as file:
    codecs = [stream.cctx.name for stream in file.streams]
    print(json.dumps({"codecs": codecs, "frameCount": sum(1 for _ in file.decode(video=0))}))
`;

const decodeVideoFile = path =>
  JSON.parse(
    execFileSync(resolvePythonTool('python'), ['-c', DECODE_SCRIPT, path]),
  );

/** A recorder that lags behind the camera loses the frames that it has not read when it stops. */
async function waitForWrittenFrames(admin, patient) {
  const camera = await admin.api.get(`/cameras/${patient.session.sessionId}`);
  const spoolDirectory = join(process.env.MEDIA_DIRECTORY, 'recorder');
  await expect(() => {
    const fileName = readdirSync(spoolDirectory).find(name =>
      name.startsWith(camera.recording.id),
    );
    const video = decodeVideoFile(join(spoolDirectory, fileName));
    expect(video.frameCount).toBeGreaterThanOrEqual(RECORDED_FRAME_COUNT);
  }).toPass({ timeout: 45_000 });
}

async function startRecordedWatch(fixtures, groupOptions) {
  const scenario = await startQuietWatch(fixtures, groupOptions);
  await startRecording(scenario, fixtures.t);
  await waitForWrittenFrames(scenario.admin, scenario.patients[0]);
  return scenario;
}

test(
  'a long press ends a 10-minute recording, which is listed and decodes',
  { tag: '@acceptance-10' },
  async ({ createGroup, openDevice, t }) => {
    const { admin, phone } = await startRecordedWatch({
      createGroup,
      openDevice,
      t,
    });

    await longPressPicture(phone);

    await expect(getButton(phone, t('monitor.live.record'))).toBeVisible();
    await expectLiveMedia(phone, { kinds: ['video'] });
    await getButton(phone, t('common.close')).click();
    await getButton(phone, t('monitor.recordings.title')).click();
    await expect(getRecordingRows(phone)).toContainText(
      t('monitor.recording.startedBy', { name: 'Maria' }),
    );
    expect((await admin.api.get('/recordings')).items).toMatchObject([
      { segmentMin: 10 },
    ]);

    await getRecordingRows(phone).click();
    const download = phone.waitForEvent('download');
    await getButton(phone, t('monitor.player.download')).click();
    const video = decodeVideoFile(await (await download).path());
    expect(video.codecs).toEqual(['h264']);
    expect(video.frameCount).toBeGreaterThanOrEqual(RECORDED_FRAME_COUNT);
  },
);

test('a recording plays, seeks and is deleted', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, phone } = await startRecordedWatch({
    createGroup,
    openDevice,
    t,
  });
  await getButton(phone, t('monitor.recording.stop')).click();
  await getRecordingRows(phone).click();

  const player = phone.locator('video[controls]');
  await expect
    .poll(() => player.evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
  const seekedTime = await player.evaluate(async video => {
    video.pause();
    video.currentTime = 1.5;
    await new Promise(resolve => video.addEventListener('seeked', resolve));
    return video.currentTime;
  });
  expect(seekedTime).toBeCloseTo(1.5);

  await getButton(phone, t('common.delete')).click();
  await getButton(phone.getByRole('dialog'), t('common.delete')).click();
  await expect(phone.getByText(t('monitor.player.deleted'))).toBeVisible();
  expect((await admin.api.get('/recordings')).items).toEqual([]);
});

test('a recording outlasts its viewer, and a colleague stops it', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { staff, patients, phone, tv } = await startRecordedWatch(
    { createGroup, openDevice, t },
    { staffCount: 2 },
  );

  await phone.close();

  await expect.poll(() => readPeerStatistics(tv)).toHaveLength(1);
  await expect(tv.getByText(t('monitor.quietWatch.recording'))).toBeVisible();
  const secondPhone = await openDevice(staff[1]);
  await openCameras(secondPhone, patients[0], t);
  await getButton(secondPhone, t('monitor.recording.stop')).click();
  await expectMediaReleased(tv);
  await getButton(secondPhone, t('monitor.recordings.title')).click();
  await expect(getRecordingRows(secondPhone)).toHaveCount(1);
});

for (const [route, tag] of [
  ['directly', []],
  ['through TURN', ['@relay']],
]) {
  test(
    `a touch ends a recording that is sent ${route}, and its file is listed`,
    { tag },
    async ({ createGroup, openDevice, t }) => {
      const { admin, tv } = await startRecordedWatch({
        createGroup,
        openDevice,
        t,
      });

      await tv.mouse.click(100, 100);

      await expectMediaReleased(tv);
      await expect
        .poll(async () => (await admin.api.get('/recordings')).items)
        .toHaveLength(1);
    },
  );
}
