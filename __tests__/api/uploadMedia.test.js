import { apiClient } from '@api/client';
import { UPLOAD_STALL_TIMEOUT_MS, uploadMedia } from '@api/services/media';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** Starts an upload that ends only when it is aborted. */
async function startUpload(onProgress) {
  let request;
  apiClient.defaults.adapter = config =>
    new Promise((_, reject) => {
      request = config;
      config.signal.addEventListener('abort', () =>
        reject(new Error('Aborted.')),
      );
    });
  const rejection = uploadMedia({
    kind: 'video',
    file: 'content',
    onProgress,
  }).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { request, rejection };
}

test('progress is reported as a fraction', async () => {
  const onProgress = jest.fn();
  const { request } = await startUpload(onProgress);

  request.onUploadProgress({ progress: 0.25 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('an upload without progress times out', async () => {
  const { rejection } = await startUpload();

  await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS);

  expect((await rejection).code).toBe('timeout');
});

test('a slow upload continues while it makes progress', async () => {
  const { request } = await startUpload();

  await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS - 1);
  request.onUploadProgress({ progress: 0.1 });
  await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS - 1);

  expect(request.signal.aborted).toBe(false);
});
