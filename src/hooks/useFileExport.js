import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '@api/downloads';
import { showErrorToast, showToast } from '@store/toastStore';
import { useAdapters } from './useAdapters';

const UNSAFE_NAME_CHARACTERS = /[\s/\\:*?"<>|#%]+/g;

/**
 * Returns `saveFile` and `shareFile`, which take `{path, params?, fileName, mimeType}`, download
 * the server `path` and report the outcome in a toast. An optional `uri` names a local copy.
 * `beforeExport` is awaited after the download.
 */
export const useFileExport = ({ beforeExport } = {}) => {
  const { t } = useTranslation();
  const { fileSystem } = useAdapters();

  const prepareFile = async ({ uri, mimeType, ...download }) => {
    const fileName = download.fileName.replace(UNSAFE_NAME_CHARACTERS, '-');
    const localUri =
      uri ?? (await downloadFile(fileSystem, { ...download, fileName }));
    await beforeExport?.();
    return { uri: localUri, fileName, mimeType };
  };

  const saving = useMutation({
    mutationFn: async file => {
      if (await fileSystem.saveFile(await prepareFile(file))) {
        showToast(t('media.export.saved'));
      }
    },
    onError: showErrorToast,
  });
  const sharing = useMutation({
    mutationFn: async file => fileSystem.shareFile(await prepareFile(file)),
    onError: showErrorToast,
  });

  return {
    saveFile: saving.mutate,
    shareFile: sharing.mutate,
    isSaving: saving.isPending,
    isSharing: sharing.isPending,
  };
};
