import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { fileSystem } from '../../src/platform/fileSystem';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: { CacheDir: '/app/cache', DocumentDir: '/app/files' },
    exists: async () => true,
    mv: jest.fn(),
    unlink: jest.fn(),
  },
  MediaCollection: { copyToMediaStore: jest.fn() },
}));

const { config, fs, MediaCollection } = ReactNativeBlobUtil;
const PHOTO = {
  uri: 'file:///app/cache/a.jpg',
  fileName: 'a.jpg',
  mimeType: 'image/jpeg',
};

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

function simulateAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function downloadWithStatus(status) {
  config.mockImplementation(({ path }) => ({
    fetch: async () => ({ info: () => ({ status }), path: () => path }),
  }));
  return fileSystem.downloadFile({
    url: '/media/1/original',
    path: 'cache/a.jpg',
  });
}

test('a picked file’s URI is decoded to a path', async () => {
  await fileSystem.moveFile(
    'file:///tmp/My%20photo.jpg',
    'documents/uploads/1.bin',
  );

  expect(fs.mv).toHaveBeenCalledWith(
    '/tmp/My photo.jpg',
    '/app/files/uploads/1.bin',
  );
});

test('a download reaches its path only when it is complete', async () => {
  await downloadWithStatus(200);

  expect(fs.mv).toHaveBeenCalledWith(
    expect.stringMatching(/\.part$/),
    '/app/cache/a.jpg',
  );
});

test('the body of an error response is deleted', async () => {
  expect(await downloadWithStatus(404)).toBe(404);

  expect(fs.mv).not.toHaveBeenCalled();
  expect(fs.unlink).toHaveBeenCalledWith(expect.stringMatching(/\.part$/));
});

test.each([
  ['image/jpeg', 'Image'],
  ['video/mp4', 'Video'],
  ['text/csv', 'Download'],
])('Android 10 saves %s in the %s collection', async (mimeType, collection) => {
  simulateAndroid(29);

  await fileSystem.saveFile({ ...PHOTO, mimeType });

  expect(MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
    { name: 'a.jpg', parentFolder: 'Kinbell', mimeType },
    collection,
    '/app/cache/a.jpg',
  );
});

test('Android 9 saves through the share sheet', async () => {
  simulateAndroid(28);

  await fileSystem.saveFile(PHOTO);

  expect(Share.open).toHaveBeenCalledWith({
    url: PHOTO.uri,
    type: 'image/jpeg',
    failOnCancel: false,
  });
});
