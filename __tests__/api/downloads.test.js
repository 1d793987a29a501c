import { cacheMediaFile } from '@api/downloads';
import { clearSession, setSession } from '@store/sessionStore';
import { buildSession, buildStaff } from '../support/factories';
import { createFakeFileSystem } from '../support/fakes/fileSystem';

let fileSystem;

beforeEach(() => {
  fileSystem = createFakeFileSystem();
  setSession(buildSession(buildStaff()));
});

const cacheImage = (url = '/media/1/original?token=first') =>
  cacheMediaFile(fileSystem, url, 'jpg');

test('a download carries the session token, which outlives the URL’s', async () => {
  await cacheImage();

  expect(fileSystem.downloads[0].headers).toEqual({
    Authorization: 'Bearer test-token',
  });
});

test('a cached file is found offline under a renewed URL', async () => {
  const uri = await cacheImage();
  fileSystem.downloadStatus = null;

  expect(await cacheImage('/media/1/original?token=second')).toBe(uri);
});

test('a thumbnail is cached apart from its original', async () => {
  expect(await cacheImage('/media/1/thumbnail?token=first')).not.toBe(
    await cacheImage(),
  );
});

test.each([
  [404, 'not_found'],
  [502, 'unavailable'],
  [null, 'offline'],
])('status %s rejects with %s', async (status, code) => {
  fileSystem.downloadStatus = status;

  await expect(cacheImage()).rejects.toMatchObject({ code });
});

test('a download that ends after sign-out is deleted', async () => {
  const writeFile = fileSystem.downloadFile;
  fileSystem.downloadFile = download => {
    clearSession();
    return writeFile(download);
  };

  await expect(cacheImage()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(fileSystem.files.size).toBe(0);
});
