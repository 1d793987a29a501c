/** @import { AvatarUpdate, Media } from '../schema' */
import { ApiError, apiClient } from '../client';
import { useResourceMutation } from '../useResourceMutation';

// A large file has no total time limit; a connection that sends nothing has.
export const UPLOAD_STALL_TIMEOUT_MS = 60_000;

/**
 * Uploads `file`, a FormData part. Repeating a `clientId` stores nothing new.
 * @returns {Promise<Media>}
 */
export const uploadMedia = async ({
  kind,
  clientId,
  file,
  onProgress,
  abortController = new AbortController(),
}) => {
  const body = new FormData();
  body.append('file', file);

  let stallTimer;
  const restartStallTimer = () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () => abortController.abort(),
      UPLOAD_STALL_TIMEOUT_MS,
    );
  };

  restartStallTimer();
  try {
    const response = await apiClient.postForm('/media', body, {
      params: { kind, clientId },
      signal: abortController.signal,
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => {
        restartStallTimer();
        onProgress?.(progress);
      },
    });
    return response.data;
  } catch (error) {
    throw abortController.signal.aborted
      ? new ApiError({ code: 'timeout', message: 'The upload was aborted.' })
      : error;
  } finally {
    clearTimeout(stallTimer);
  }
};

/** @param {AvatarUpdate & {memberId: string}} avatar A null `mediaId` removes the picture. */
export const setAvatar = ({ memberId, ...avatar }) =>
  apiClient.put(`/members/${memberId}/avatar`, avatar);

export const useRemoveAvatar = () =>
  useResourceMutation('members', memberId =>
    setAvatar({ memberId, mediaId: null }),
  );
