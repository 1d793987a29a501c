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
  const upload = renderUpload('file_too_large');

  pressButton('Try again');

  expect(screen.getByText(/That file is too large/)).toBeOnTheScreen();
  expect(upload.retryUpload).toHaveBeenCalledWith('upload-1');
});

test('discarding an upload asks first', () => {
  const upload = renderUpload();

  pressButton('Don’t send');
  expect(upload.removeUpload).not.toHaveBeenCalled();
  pressButton('Discard');

  expect(upload.removeUpload).toHaveBeenCalledWith('upload-1');
});
