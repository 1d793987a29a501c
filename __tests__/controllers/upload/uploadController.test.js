import { cacheMediaFile } from '@api/downloads';
import { createUploadController, RETRY_DELAY_MS } from '@controllers/upload';
import { hydrateStores } from '@store/persistence';
import { clearSession, setSession } from '@store/sessionStore';
import { useToastStore } from '@store/toastStore';
import { useUploadStore } from '@store/uploadStore';
import { buildSession, buildStaff } from '../../support/factories';
import { createFakeAdapters } from '../../support/fakes';
import { createFakeStorage } from '../../support/fakes/storage';
import { buildMediaUrl } from '../../support/mediaFactories';
import { refuseWith, stubApi } from '../../support/stubApi';
import { dispatchSocketEvent } from '../../support/stubSocket';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

const UPLOAD_ROUTE = 'POST /media';
const ATTACH_ROUTE = 'POST /members/maria/ringtones';
const UNAVAILABLE = refuseWith(503, 'unavailable');

let adapters, controller, requests, respondToUpload, respondToAttachment;

beforeEach(() => {
  jest.useFakeTimers();
  respondToUpload = jest.fn(({ params }) => ({
    id: `media-${params.clientId}`,
  }));
  respondToAttachment = jest.fn(() => ({}));
  requests = stubApi({
    [UPLOAD_ROUTE]: respondToUpload,
    [ATTACH_ROUTE]: respondToAttachment,
    'POST /messages': {},
  });
  setSession(buildSession(buildStaff()));
  adapters = createFakeAdapters();
  controller = createUploadController({ adapters });
  controller.start();
});

afterEach(() => {
  controller.stop();
  jest.useRealTimers();
});

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

const enqueueRingtones = async (...names) => {
  for (const name of names) {
    await controller.enqueueUpload({
      kind: 'ringtone',
      target: { memberId: 'maria', name },
      uri: `file:///tmp/${name}`,
    });
  }
  await advanceTime();
};

const listAttachedNames = () =>
  respondToAttachment.mock.calls.map(([{ body }]) => body.name);

const listQueue = () => useUploadStore.getState().uploads;

/** Fails uploads until the returned function is called. */
const stopServer = () => {
  const respond = respondToUpload.getMockImplementation();
  respondToUpload.mockReturnValue(UNAVAILABLE);
  return () => respondToUpload.mockImplementation(respond);
};

test('a sent upload leaves neither a queue entry nor a file', async () => {
  await enqueueRingtones('first');

  expect(listAttachedNames()).toEqual(['first']);
  expect(listQueue()).toEqual([]);
  expect(adapters.fileSystem.files.size).toBe(0);
});

test('uploads queued offline are sent in order on reconnection', async () => {
  const startServer = stopServer();
  await enqueueRingtones('first', 'second', 'third');
  expect(listAttachedNames()).toEqual([]);

  startServer();
  dispatchSocketEvent('connect');
  await advanceTime();

  expect(listAttachedNames()).toEqual(['first', 'second', 'third']);
});

test('a retry after a lost response repeats the client id', async () => {
  respondToAttachment.mockReturnValueOnce(UNAVAILABLE);
  await enqueueRingtones('first');

  await advanceTime(RETRY_DELAY_MS);

  const [[firstAttempt], [secondAttempt]] = respondToUpload.mock.calls;
  expect(secondAttempt.params).toEqual(firstAttempt.params);
  expect(listQueue()).toEqual([]);
});

test('the queue is restored from storage', async () => {
  await hydrateStores(adapters.storage);
  const startServer = stopServer();
  await enqueueRingtones('first');
  await hydrateStores(createFakeStorage());
  useUploadStore.setState({ uploads: [] });

  startServer();
  await hydrateStores(adapters.storage);
  await advanceTime(RETRY_DELAY_MS);

  expect(listAttachedNames()).toEqual(['first']);
});

test('a refused upload is reported and does not block the next', async () => {
  respondToUpload.mockReturnValueOnce(refuseWith(415, 'unsupported_file'));

  await enqueueRingtones('refused', 'second');

  expect(listAttachedNames()).toEqual(['second']);
  expect(listQueue()).toMatchObject([{ errorCode: 'unsupported_file' }]);
  expect(useToastStore.getState().toast.message).toMatch('kind of file');
});

test('a refused upload is sent again only when the user retries it', async () => {
  respondToAttachment.mockReturnValueOnce(refuseWith(409, 'ringtone_limit'));
  await enqueueRingtones('sixth');
  await advanceTime(RETRY_DELAY_MS);
  expect(respondToAttachment).toHaveBeenCalledTimes(1);

  controller.retryUpload(listQueue()[0].id);
  await advanceTime();

  expect(listQueue()).toEqual([]);
});

test('a cancelled upload in flight is not attached', async () => {
  let finishUpload;
  respondToUpload.mockReturnValueOnce(
    new Promise(resolve => (finishUpload = resolve)),
  );
  await enqueueRingtones('cancelled', 'second');

  controller.removeUpload(listQueue()[0].id);
  finishUpload({ id: 'media-1' });
  await advanceTime();

  expect(listAttachedNames()).toEqual(['second']);
});

test('a file over the size limit is refused without a request', async () => {
  adapters.fileSystem.fileSize = 20 * 1024 * 1024 + 1;

  await expect(enqueueRingtones('large')).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(requests).toEqual([]);
});

test('a message without a video uploads no file', async () => {
  await controller.enqueueUpload({
    kind: 'message',
    target: { text: 'Hello' },
  });
  await advanceTime();

  expect(requests).toMatchObject([
    {
      route: 'POST /messages',
      body: { text: 'Hello', clientId: expect.any(String) },
    },
  ]);
});

test('signing out deletes the queue and the cached files', async () => {
  stopServer();
  await enqueueRingtones('first');
  await cacheMediaFile(adapters.fileSystem, buildMediaUrl(), 'jpg');
  expect(adapters.fileSystem.files.size).toBe(2);

  controller.stop();

  expect(listQueue()).toEqual([]);
  expect(adapters.fileSystem.files.size).toBe(0);
});

test('a file that is being queued during a sign-out is discarded', async () => {
  const queuing = enqueueRingtones('first');

  clearSession();
  controller.stop();

  await expect(queuing).rejects.toMatchObject({ code: 'unauthorized' });
  expect(listQueue()).toEqual([]);
  expect(adapters.fileSystem.files.size).toBe(0);
});
