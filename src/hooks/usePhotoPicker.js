import { showErrorToast } from '@store/toastStore';
import { useAdapters } from './useAdapters';
import { useControllers } from './useControllers';

/** Returns a function that queues up to `limit` photos from the library as `{kind, target}`. */
export const usePhotoPicker = (destination, limit) => {
  const { mediaPicker } = useAdapters();
  const { upload } = useControllers();

  const enqueuePhotos = async photos => {
    for (const { uri } of photos) {
      await upload.enqueueUpload({ ...destination, uri }).catch(showErrorToast);
    }
  };

  return () =>
    mediaPicker.pickPhotos({ limit }).then(enqueuePhotos, showErrorToast);
};
