import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import AlbumScreen from '@screens/albums/AlbumScreen';
import AlbumsScreen from '@screens/albums/AlbumsScreen';
import { useUploadStore } from '@store/uploadStore';
import { edith, haru } from '../../support/callFactories';
import { buildPage, buildPatient } from '../../support/factories';
import {
  buildAlbum,
  buildUploadController,
} from '../../support/mediaFactories';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

jest.useFakeTimers();

const album = buildAlbum();
const ALBUM_PATH = `/albums/${album.id}`;

const typeTitle = title =>
  fireEvent.changeText(screen.getByLabelText('Album name'), title);

describe('the album list', () => {
  const renderAlbums = (params, api) =>
    renderScreen(AlbumsScreen, {
      params,
      api: {
        'GET /members': [haru, edith],
        'GET /albums': buildPage([]),
        ...api,
      },
    });

  test('is narrowed by a patient’s chip', async () => {
    renderAlbums(undefined, {
      'GET /albums': ({ params }) =>
        buildPage(params.patientId === edith.id ? [] : [album]),
    });
    await screen.findByText(album.title);

    await pressButton(edith.displayName);

    expect(await screen.findByText('No albums yet')).toBeOnTheScreen();
  });

  describe('with 40 patients', () => {
    const otherPatients = Array.from({ length: 38 }, (_, index) =>
      buildPatient({ id: `patient-${index}`, displayName: `Patient ${index}` }),
    );

    async function filterByEdith() {
      renderAlbums(undefined, {
        'GET /members': [haru, edith, ...otherPatients],
        'GET /albums': ({ params }) =>
          buildPage(params.patientId === edith.id ? [] : [album]),
      });
      await pressButton('Choose a patient');
      fireEvent.changeText(screen.getByPlaceholderText(/^Search/), 'edi');
      fireEvent.press(await screen.findByRole('radio', { name: /Edith/ }));
    }

    test('is narrowed by a search for the name', async () => {
      await filterByEdith();

      expect(await screen.findByText('No albums yet')).toBeOnTheScreen();
      expect(
        screen.getByRole('button', { name: edith.displayName }),
      ).toBeSelected();
    });

    test('returns to everyone with one press', async () => {
      await filterByEdith();
      await screen.findByText('No albums yet');

      await pressButton('Everyone');

      expect(await screen.findByText(album.title)).toBeOnTheScreen();
    });
  });

  test('opens a new album', async () => {
    const createAlbum = jest.fn(() => album);
    const { navigations } = renderAlbums(
      { patientId: haru.id },
      { 'POST /albums': createAlbum },
    );

    await pressButton('Create an album');
    typeTitle('Garden');
    await pressButton('Create album');

    await waitFor(() =>
      expect(navigations).toMatchObject([
        { name: 'Album', params: { albumId: album.id } },
      ]),
    );
    expect(createAlbum.mock.lastCall[0].body).toEqual({
      patientId: haru.id,
      title: 'Garden',
    });
  });

  test('keeps the typed title if creation fails', async () => {
    renderAlbums(
      { patientId: haru.id },
      { 'POST /albums': refuseWith(503, 'unavailable') },
    );

    await pressButton('Create an album');
    typeTitle('Garden');
    await pressButton('Create album');

    expect(await screen.findByText(/Kinbell is unavailable/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Album name')).toHaveDisplayValue('Garden');
  });
});

describe('an album', () => {
  function renderAlbum(api) {
    const upload = buildUploadController();
    const view = renderScreen(AlbumScreen, {
      params: { albumId: album.id, title: album.title },
      controllers: { upload },
      api: {
        [`GET ${ALBUM_PATH}`]: album,
        [`GET ${ALBUM_PATH}/photos`]: buildPage([]),
        ...api,
      },
    });
    return { ...view, upload };
  }

  test('is renamed', async () => {
    const renameAlbum = jest.fn(() => album);
    renderAlbum({ [`PATCH ${ALBUM_PATH}`]: renameAlbum });

    await pressButton('Album options');
    await pressButton('Rename album');
    typeTitle('Spring');
    await pressButton('Save');

    await waitFor(() =>
      expect(screen.queryByLabelText('Album name')).toBeNull(),
    );
    expect(renameAlbum.mock.lastCall[0].body).toEqual({ title: 'Spring' });
  });

  test('closes after a confirmed deletion', async () => {
    const deleteAlbum = jest.fn(() => null);
    renderAlbum({ [`DELETE ${ALBUM_PATH}`]: deleteAlbum });

    await pressButton('Album options');
    await pressButton('Delete album');
    expect(deleteAlbum).not.toHaveBeenCalled();
    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('No photos yet')).toBeNull());
    expect(deleteAlbum).toHaveBeenCalled();
  });

  test('shows queued uploads even if its photos cannot be loaded', async () => {
    useUploadStore.setState({
      uploads: [
        { id: 'upload-1', kind: 'photo', target: { albumId: album.id } },
      ],
    });

    renderAlbum({
      [`GET ${ALBUM_PATH}/photos`]: refuseWith(503, 'unavailable'),
    });

    await screen.findByText(/Kinbell is unavailable/);
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('says that someone else deleted it', async () => {
    renderAlbum({ [`GET ${ALBUM_PATH}`]: refuseWith(404, 'not_found') });

    expect(await screen.findByText('This album was deleted')).toBeOnTheScreen();
  });

  test('queues the other chosen photos if one is too large', async () => {
    const { adapters, upload } = renderAlbum();
    adapters.mediaPicker.pickPhotos.mockResolvedValue([
      { uri: 'large' },
      { uri: 'small' },
    ]);
    upload.enqueueUpload.mockRejectedValueOnce({ code: 'file_too_large' });

    await pressButton('Add photos');

    expect(await screen.findByText(/That file is too large/)).toBeOnTheScreen();
    expect(upload.enqueueUpload).toHaveBeenLastCalledWith({
      kind: 'photo',
      target: { albumId: album.id },
      uri: 'small',
    });
  });
});
