import { fireEvent, screen } from '@testing-library/react-native';
import UploadList from '@components/media/UploadList';
import { useUploadProgressStore } from '@store/uploadStore';
import { buildUploadController } from '../../support/mediaFactories';
import { renderElement } from '../../support/render';

function renderUpload(errorCode = null) {
  const upload = buildUploadController();
  const uploads = [{ id: 'upload-1', kind: 'photo', target: {}, errorCode }];
  renderElement(<UploadList uploads={uploads} />, { controllers: { upload } });
  return upload;
}

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

test('an upload in flight shows its progress', () => {
  useUploadProgressStore.setState({ uploadId: 'upload-1', progress: 0.4 });

  renderUpload();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('a refused upload gives the reason and can be retried', () => {
  const upload = renderUpload('storage_full');

  pressButton('Try again');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(upload.retryUpload).toHaveBeenCalledWith('upload-1');
});

test('a file that is too large cannot be retried', () => {
  renderUpload('file_too_large');

  expect(screen.getByText(/That file is too large/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('several pending uploads share a row that counts them', () => {
  const uploads = ['upload-1', 'upload-2'].map(id => ({
    id,
    kind: 'photo',
    target: {},
  }));

  renderElement(<UploadList uploads={uploads} />, {
    controllers: { upload: buildUploadController() },
  });

  expect(screen.getByText('2 photos')).toBeOnTheScreen();
});

test('discarding an upload asks first', () => {
  const upload = renderUpload();

  pressButton('Don’t send');
  expect(upload.removeUpload).not.toHaveBeenCalled();
  pressButton('Discard');

  expect(upload.removeUpload).toHaveBeenCalledWith('upload-1');
});
