import { useSessionStore } from '@store/sessionStore';
import { ApiError, getAuthorizationHeaders, resolveServerUrl } from './client';

const DOWNLOAD_DIRECTORY = 'cache/downloads';
const ERROR_CODES = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  429: 'rate_limited',
};

const getSessionId = () => useSessionStore.getState().sessionId;

const createStatusError = status =>
  new ApiError({
    code: ERROR_CODES[status] ?? 'unavailable',
    message: `The download failed with status ${status}.`,
    status,
  });

/** Downloads a server `path` with the session token. Resolves to the local file's URI. */
export const downloadFile = async (fileSystem, { path, params, fileName }) => {
  const localPath = `${DOWNLOAD_DIRECTORY}/${fileName}`;
  const sessionId = getSessionId();
  const status = await fileSystem
    .downloadFile({
      url: resolveServerUrl(path, params),
      headers: getAuthorizationHeaders(),
      path: localPath,
    })
    .catch(({ message }) => {
      throw new ApiError({ code: 'offline', message });
    });
  // Signing out cleared the directory before this file reached it.
  if (sessionId !== getSessionId()) {
    await fileSystem.removePath(localPath);
    throw createStatusError(401);
  }
  if (status !== 200) {
    throw createStatusError(status);
  }
  return fileSystem.findFile(localPath);
};

/**
 * Resolves to a local copy of the media at `url`. The copy is named by the URL's path, which holds
 * the media id, so it outlives the URL's token. iOS identifies a local file by its `extension`.
 */
export const cacheMediaFile = async (fileSystem, url, extension) => {
  const fileName = `${getMediaKey(url)}.${extension}`;
  return (
    (await fileSystem.findFile(`${DOWNLOAD_DIRECTORY}/${fileName}`)) ??
    downloadFile(fileSystem, { path: url, fileName })
  );
};

export const getMediaKey = url =>
  url.split('?')[0].split('/').slice(-2).join('-');

export const clearDownloads = fileSystem =>
  fileSystem.removePath(DOWNLOAD_DIRECTORY);
