import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { MediaError } from '@utils/MediaError';

const ERROR_CODES = {
  camera_unavailable: 'no_camera',
  permission: 'picker_denied',
  others: 'picker_failed',
};

const readAssets = ({ errorCode, errorMessage, assets = [] }) => {
  if (errorCode) {
    throw new MediaError(ERROR_CODES[errorCode], errorMessage);
  }
  return assets.map(({ uri, duration }) => ({
    uri,
    durationSeconds: duration,
  }));
};

const pickPhotos = async ({ limit }) =>
  readAssets(
    await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    }),
  );

const pickVideo = async () =>
  readAssets(await launchImageLibrary({ mediaType: 'video' }));

const recordVideo = async ({ maxSeconds }) =>
  readAssets(
    await launchCamera({
      mediaType: 'video',
      cameraType: 'front',
      durationLimit: maxSeconds,
    }),
  );

const pickDocuments = type =>
  pick({ type }).catch(error => {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw new MediaError('picker_failed', error.message);
  });

const pickAudio = async () => {
  const [document] = await pickDocuments(types.audio);
  if (!document) {
    return [];
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: 'audio' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new MediaError('picker_failed', copy.copyError);
  }
  return [{ uri: copy.localUri, name: document.name ?? '' }];
};

/** Each function resolves to an array of temporary files, which is empty if the user cancels. */
export const mediaPicker = { pickPhotos, pickVideo, recordVideo, pickAudio };
