import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import {
  buildPathData,
  fitSize,
  normalizePoint,
} from '@components/media/annotation/geometry';
import AnnotationPanel from '@components/media/AnnotationPanel';
import { haru, maria } from '../../support/callFactories';
import { buildPage } from '../../support/factories';
import {
  buildAlbum,
  buildSnapshot,
  buildUploadController,
} from '../../support/mediaFactories';
import { renderElement } from '../../support/render';

const album = buildAlbum();

const buildStroke = (id, author) => ({
  id,
  authorId: author.id,
  points: [[0.5, 0.5]],
});

const getButton = name => screen.getByRole('button', { name });

async function renderPanel({ member = maria, strokes = [] } = {}) {
  const controllers = {
    upload: buildUploadController(),
    snapshot: { undoStroke: jest.fn(), closeSnapshot: jest.fn() },
  };
  const { adapters } = renderElement(
    <AnnotationPanel snapshot={buildSnapshot({ strokes })} />,
    {
      member,
      controllers,
      api: { 'GET /albums': buildPage([album]) },
    },
  );
  const image = await waitFor(() => screen.UNSAFE_getByType(Image));
  return { ...controllers, adapters, image };
}

async function saveToAlbum(image) {
  await act(async () => image.props.onLoad());
  fireEvent.press(getButton('Save'));
  fireEvent.press(await screen.findByText(album.title));
}

test('a touch lands on the same spot of the image on another screen shape', () => {
  const image = { width: 400, height: 200 };
  const phoneSize = fitSize(image, { width: 360, height: 600 });
  const tvSize = fitSize(image, { width: 960, height: 400 });

  const point = normalizePoint({ x: 90, y: 135 }, phoneSize);

  expect(buildPathData([point], tvSize)).toBe('M200.0 300.0L200.0 300.0');
});

test('a touch outside the image is moved to its edge', () => {
  expect(
    normalizePoint({ x: -5, y: 500 }, { width: 360, height: 180 }),
  ).toEqual([0, 1]);
});

test('Undo removes the member’s own latest stroke', async () => {
  const strokes = [
    buildStroke('first', maria),
    buildStroke('second', maria),
    buildStroke('third', haru),
  ];
  const { snapshot } = await renderPanel({ strokes });

  fireEvent.press(getButton('Undo'));

  expect(snapshot.undoStroke).toHaveBeenCalledWith('second');
});

test('Save is disabled until the image is drawn', async () => {
  await renderPanel();

  expect(getButton('Save')).toBeDisabled();
});

test('saving queues the flattened image for the chosen album', async () => {
  const { upload, snapshot, image } = await renderPanel();

  await saveToAlbum(image);

  await waitFor(() => expect(snapshot.closeSnapshot).toHaveBeenCalled());
  expect(upload.enqueueUpload).toHaveBeenCalledWith({
    kind: 'snapshot',
    target: { albumId: album.id, snapshotId: 'snapshot-1' },
    uri: 'file:///tmp/capture.jpg',
  });
});

test('a failed save keeps the snapshot open', async () => {
  const { snapshot, adapters, image } = await renderPanel();
  adapters.viewCapture.captureView.mockRejectedValue(new Error('No space.'));

  await saveToAlbum(image);

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(snapshot.closeSnapshot).not.toHaveBeenCalled();
});

test('closing over strokes asks first', async () => {
  const { snapshot } = await renderPanel({
    strokes: [buildStroke('first', haru)],
  });

  fireEvent.press(getButton('Close'));
  expect(snapshot.closeSnapshot).not.toHaveBeenCalled();
  fireEvent.press(getButton('Discard'));

  expect(snapshot.closeSnapshot).toHaveBeenCalled();
});

test('a patient can undo, but neither save nor close', async () => {
  await renderPanel({ member: haru });

  expect(screen.getByRole('button')).toHaveAccessibleName('Undo');
});
