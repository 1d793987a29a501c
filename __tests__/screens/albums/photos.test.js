import { act, screen, waitFor } from '@testing-library/react-native';
import PhotoViewerScreen from '@screens/albums/PhotoViewerScreen';
import TakePhotoScreen from '@screens/albums/TakePhotoScreen';
import { registerOverlay } from '@store/overlayStore';
import { buildPage } from '../../support/factories';
import { createFakeAdapters } from '../../support/fakes';
import {
  buildAlbum,
  buildPhoto,
  buildUploadController,
} from '../../support/mediaFactories';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';

jest.useFakeTimers();

describe('the photo viewer', () => {
  const album = buildAlbum({ photoCount: 2 });

  async function renderViewer() {
    const photos = [
      buildPhoto(),
      buildPhoto({ callId: 'call-1', createdByName: 'Maria Lopez' }),
    ];
    const { adapters } = renderScreen(PhotoViewerScreen, {
      params: { albumId: album.id, photoId: photos[0].id },
      api: {
        [`GET /albums/${album.id}`]: album,
        [`GET /albums/${album.id}/photos`]: () => buildPage([...photos]),
        [`DELETE /photos/${photos[0].id}`]: () => photos.shift(),
      },
    });
    await screen.findByLabelText(/^Photo:/);
    return adapters.fileSystem;
  }

  test('steps to the next photo', async () => {
    await renderViewer();

    await pressButton('Next photo');

    expect(
      await screen.findByText('Saved from a call by Maria'),
    ).toBeOnTheScreen();
  });

  test('saves the photo to the device', async () => {
    const fileSystem = await renderViewer();

    await pressButton('Download');

    expect(await screen.findByText('Saved to this device')).toBeOnTheScreen();
    expect(fileSystem.savedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });

  test('shares the cached original while offline', async () => {
    const fileSystem = await renderViewer();
    fileSystem.downloadStatus = null;

    await pressButton('Share');

    await waitFor(() =>
      expect(fileSystem.sharedFiles[0].uri).toMatch(/original\.jpg$/),
    );
  });

  test('shows the next photo after a deletion', async () => {
    await renderViewer();

    await pressButton('Delete');
    await pressButton('Delete photo');

    expect(
      await screen.findByText('Saved from a call by Maria'),
    ).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  const destination = { kind: 'photo', target: { albumId: 'album-1' } };

  function renderCamera(adapters) {
    const upload = buildUploadController();
    renderScreen(TakePhotoScreen, {
      params: { destination },
      controllers: { upload },
      adapters,
    });
    return upload;
  }

  test('queues a photo once it is accepted', async () => {
    const upload = renderCamera();

    await pressButton('Take photo');
    await pressButton('Use photo');

    await waitFor(() =>
      expect(upload.enqueueUpload).toHaveBeenCalledWith({
        ...destination,
        uri: 'file:///tmp/camera.jpg',
      }),
    );
  });

  test('leads to the settings if its permission is blocked', async () => {
    const adapters = createFakeAdapters();
    adapters.permissions.statuses.camera = 'blocked';
    renderCamera(adapters);

    await pressButton('Open settings');

    await waitFor(() =>
      expect(adapters.permissions.openSettings).toHaveBeenCalled(),
    );
  });

  test('queues a photo from the library if its permission is blocked', async () => {
    const adapters = createFakeAdapters();
    adapters.permissions.statuses.camera = 'blocked';
    adapters.mediaPicker.pickPhotos.mockResolvedValue([
      { uri: 'file:///tmp/library.jpg' },
    ]);
    const upload = renderCamera(adapters);

    await pressButton('My photos');
    await pressButton('Use photo');

    await waitFor(() =>
      expect(upload.enqueueUpload).toHaveBeenCalledWith({
        ...destination,
        uri: 'file:///tmp/library.jpg',
      }),
    );
  });

  test('says that the device has none', async () => {
    const adapters = createFakeAdapters();
    adapters.camera.useCameraCount.mockReturnValue(0);

    renderCamera(adapters);

    expect(await screen.findByText('No camera available')).toBeOnTheScreen();
  });

  test('is released during a call', async () => {
    renderCamera();
    await screen.findByTestId('camera-preview');

    const closeCall = await act(async () => registerOverlay(2));
    expect(screen.queryByTestId('camera-preview')).toBeNull();
    act(closeCall);

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });
});
