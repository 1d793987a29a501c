import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';

const { fs, MediaCollection } = ReactNativeBlobUtil;

const MEDIA_STORE_API_LEVEL = 29;
const MEDIA_STORE_COLLECTIONS = { image: 'Image', video: 'Video' };

/** `path` starts with `cache/` or `documents/`. iOS moves both directories on an app update. */
const resolvePath = path =>
  path.replace(/^\w+/, root =>
    root === 'cache' ? fs.dirs.CacheDir : fs.dirs.DocumentDir,
  );

const convertPathToUri = absolutePath => `file://${encodeURI(absolutePath)}`;

const convertUriToPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

const findFile = async path =>
  (await fs.exists(resolvePath(path)))
    ? convertPathToUri(resolvePath(path))
    : null;

const removePath = async path => {
  if (await findFile(path)) {
    await fs.unlink(resolvePath(path));
  }
};

const moveFile = async (sourceUri, path) => {
  const directory = path.slice(0, path.lastIndexOf('/'));
  if (!(await findFile(directory))) {
    await fs.mkdir(resolvePath(directory));
  }
  await removePath(path);
  await fs.mv(convertUriToPath(sourceUri), resolvePath(path));
};

/** Resolves to the HTTP status. `path` is written only for a complete 200 response. */
const downloadFile = async ({ url, headers, path }) => {
  const partialPath = `${path}.${uuid.v4()}.part`;
  try {
    const response = await ReactNativeBlobUtil.config({
      path: resolvePath(partialPath),
    }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status === 200) {
      await moveFile(convertPathToUri(response.path()), path);
    }
    return status;
  } finally {
    await removePath(partialPath);
  }
};

const shareFile = async ({ uri, mimeType }) => {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
};

/** Resolves to true if the file was saved without the share sheet, which reports for itself. */
const saveFile = async ({ uri, fileName, mimeType }) => {
  if (Platform.OS !== 'android' || Platform.Version < MEDIA_STORE_API_LEVEL) {
    await shareFile({ uri, mimeType });
    return false;
  }
  await MediaCollection.copyToMediaStore(
    { name: fileName, parentFolder: 'Kinbell', mimeType },
    MEDIA_STORE_COLLECTIONS[mimeType.split('/')[0]] ?? 'Download',
    convertUriToPath(uri),
  );
  return true;
};

export const fileSystem = {
  findFile,
  moveFile,
  removePath,
  downloadFile,
  saveFile,
  shareFile,
  getFileSize: async uri => (await fs.stat(convertUriToPath(uri))).size,
  // Android requires a type. The server ignores it and inspects the bytes.
  createFormDataPart: async uri => ({
    uri,
    name: 'upload',
    type: 'application/octet-stream',
  }),
};
