import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { mediaPicker } from '../../src/platform/mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { audio: 'audio/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

test('a cancelled photo picker gives no files', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await mediaPicker.pickPhotos({ limit: 1 })).toEqual([]);
});

test('an error in a resolved camera response rejects', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(
    mediaPicker.recordVideo({ maxSeconds: 120 }),
  ).rejects.toMatchObject({ code: 'no_camera' });
});

test('a cancelled audio picker gives no files', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await mediaPicker.pickAudio()).toEqual([]);
});

test('a failed copy of the audio file rejects', async () => {
  pick.mockResolvedValue([{ uri: 'content://audio/1', name: 'a.mp3' }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space.' },
  ]);

  await expect(mediaPicker.pickAudio()).rejects.toMatchObject({
    code: 'picker_failed',
  });
});
