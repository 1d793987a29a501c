import uuid from 'react-native-uuid';
import { ApiError, isConnectionError } from '@api/client';
import { clearDownloads } from '@api/downloads';
import { uploadMedia } from '@api/services/media';
import { subscribeToEvent } from '@api/socket';
import { useSessionStore } from '@store/sessionStore';
import { showErrorToast } from '@store/toastStore';
import { useUploadProgressStore, useUploadStore } from '@store/uploadStore';
import { MediaError } from '@utils/MediaError';
import { attachUpload, getMediaKind } from './attachments';
import {
  getUploadPath,
  readQueuedFile,
  UPLOAD_DIRECTORY,
  validateFileSize,
} from './files';

export const RETRY_DELAY_MS = 15_000;

const isTransientError = error =>
  isConnectionError(error) || error.code === 'rate_limited';

const updateUploads = update =>
  useUploadStore.setState(({ uploads }) => ({ uploads: update(uploads) }));

const setErrorCode = (id, errorCode) =>
  updateUploads(uploads =>
    uploads.map(upload =>
      upload.id === id ? { ...upload, errorCode } : upload,
    ),
  );

/**
 * Sends the persisted upload queue in order, one upload at a time. A connection failure pauses
 * the queue; a refusal marks that upload, which is skipped until the user retries it.
 */
export const createUploadController = ({ adapters }) => {
  const { fileSystem, crashReporter } = adapters;
  let transfer = null;
  let retryTimer;
  let unsubscribe;

  const sendFile = async ({ id, kind }, abortController) =>
    uploadMedia({
      kind: getMediaKind(kind),
      clientId: id,
      file: await readQueuedFile(fileSystem, id),
      onProgress: progress => useUploadProgressStore.setState({ progress }),
      abortController,
    });

  const removeUpload = id => {
    if (transfer?.id === id) {
      transfer.abortController.abort();
    }
    updateUploads(uploads => uploads.filter(upload => upload.id !== id));
    fileSystem.removePath(getUploadPath(id)).catch(crashReporter.recordError);
  };

  const markRefused = (upload, error) => {
    setErrorCode(upload.id, error.code ?? 'unexpected');
    showErrorToast(error);
    if (!(error instanceof ApiError)) {
      crashReporter.recordError(error);
    }
  };

  /** Resolves to false if the queue must pause. */
  const sendUpload = async (upload, abortController) => {
    try {
      const media = upload.hasFile
        ? await sendFile(upload, abortController)
        : null;
      await attachUpload(upload, media?.id);
      removeUpload(upload.id);
    } catch (error) {
      if (!useUploadStore.getState().uploads.includes(upload)) {
        return true; // The user cancelled it or signed out.
      }
      if (isTransientError(error)) {
        return false;
      }
      markRefused(upload, error);
    }
    return true;
  };

  const processQueue = async () => {
    const { uploads } = useUploadStore.getState();
    const upload = uploads.find(({ errorCode }) => !errorCode);
    if (transfer || !upload) {
      return;
    }
    clearTimeout(retryTimer);
    transfer = { id: upload.id, abortController: new AbortController() };
    useUploadProgressStore.setState({ uploadId: upload.id, progress: 0 });
    const canContinue = await sendUpload(upload, transfer.abortController);
    transfer = null;
    useUploadProgressStore.setState({ uploadId: null });
    if (canContinue) {
      processQueue();
    } else {
      retryTimer = setTimeout(processQueue, RETRY_DELAY_MS);
    }
  };

  return {
    start() {
      unsubscribe = subscribeToEvent('connect', processQueue);
      processQueue();
    },

    stop() {
      unsubscribe();
      clearTimeout(retryTimer);
      transfer?.abortController.abort();
      updateUploads(() => []);
      Promise.all([
        fileSystem.removePath(UPLOAD_DIRECTORY),
        clearDownloads(fileSystem),
      ]).catch(crashReporter.recordError);
    },

    /** Moves the temporary file at `uri`, if any, into the queue. Rejects if it is too large. */
    async enqueueUpload({ kind, target, uri }) {
      const id = uuid.v4();
      if (uri) {
        await validateFileSize(fileSystem, uri, getMediaKind(kind));
        await fileSystem.moveFile(uri, getUploadPath(id));
      }
      // A picker or a file move can outlast the session, whose queue is already cleared.
      if (!useSessionStore.getState().member) {
        removeUpload(id);
        throw new MediaError('unauthorized', `Upload ${id} has no session.`);
      }
      const upload = {
        id,
        kind,
        target,
        hasFile: Boolean(uri),
        errorCode: null,
      };
      updateUploads(uploads => [...uploads, upload]);
      processQueue();
    },

    retryUpload(id) {
      setErrorCode(id, null);
      processQueue();
    },

    removeUpload,
  };
};
