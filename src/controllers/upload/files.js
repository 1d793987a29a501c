import { MAX_UPLOAD_MEGABYTES } from '@config/media';
import { MediaError } from '@utils/MediaError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const UPLOAD_DIRECTORY = 'documents/uploads';

export const getUploadPath = uploadId => `${UPLOAD_DIRECTORY}/${uploadId}.bin`;

export const validateFileSize = async (fileSystem, uri, mediaKind) => {
  const maxMegabytes = MAX_UPLOAD_MEGABYTES[mediaKind];
  if ((await fileSystem.getFileSize(uri)) > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new MediaError(
      'file_too_large',
      `A ${mediaKind} file must not exceed ${maxMegabytes} MB.`,
    );
  }
};

/** Resolves to the FormData part of a queued upload's file. */
export const readQueuedFile = async (fileSystem, uploadId) => {
  const uri = await fileSystem.findFile(getUploadPath(uploadId));
  if (!uri) {
    throw new MediaError('file_missing', `Upload ${uploadId} has no file.`);
  }
  return fileSystem.createFormDataPart(uri);
};
