import { randomUUID } from 'node:crypto';
import { readSample } from '../../scripts/lib/samples';

const HOUR_MS = 60 * 60 * 1000;

/** Presses `button` and answers the picker that it opens. A file is a sample's name or a Buffer. */
export async function chooseFiles(button, ...files) {
  const [chooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await chooser.setFiles(
    files.map(file => ({
      name: typeof file === 'string' ? `${file}.bin` : 'file.bin',
      mimeType: 'application/octet-stream',
      buffer: typeof file === 'string' ? readSample(file) : file,
    })),
  );
}

export async function uploadSample(user, kind, sampleName) {
  const body = new FormData();
  body.append('file', new Blob([readSample(sampleName)]));
  const path = `/media?kind=${kind}&clientId=${randomUUID()}`;
  return (await user.api.post(path, body)).id;
}

export async function createAlbum(staff, patient, title, sampleNames = []) {
  const album = await staff.api.post('/albums', {
    patientId: patient.id,
    title,
  });
  for (const sampleName of sampleNames) {
    await staff.api.post(`/albums/${album.id}/photos`, {
      mediaId: await uploadSample(staff, 'photo', sampleName),
    });
  }
  return album;
}

export async function listPhotos(user, album) {
  return (await user.api.get(`/albums/${album.id}/photos`)).items;
}

export function postMessage(
  staff,
  patient,
  { durationMs = HOUR_MS, ...fields },
) {
  return staff.api.post('/messages', {
    clientId: randomUUID(),
    patientId: patient.id,
    showUntil: new Date(Date.now() + durationMs).toISOString(),
    ...fields,
  });
}

export async function addRingtone(user, name) {
  return user.api.post(`/members/${user.id}/ringtones`, {
    mediaId: await uploadSample(user, 'ringtone', 'chimes'),
    name,
  });
}
