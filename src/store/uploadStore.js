import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createPersistedStore } from './persistence';

/** `uploads` is the queue, oldest first: `{id, kind, target, hasFile, errorCode}`. */
export const useUploadStore = createPersistedStore('uploads', { uploads: [] });

// Separate from the queue, so that a progress event does not write to storage.
export const useUploadProgressStore = create(() => ({
  uploadId: null,
  progress: 0,
}));

export const useQueuedUploads = filter =>
  useUploadStore(useShallow(({ uploads }) => uploads.filter(filter)));

/** Returns the fraction sent, or null unless the upload is in flight. */
export const useUploadProgress = id =>
  useUploadProgressStore(({ uploadId, progress }) =>
    uploadId === id ? progress : null,
  );
