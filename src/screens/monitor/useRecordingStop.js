import { useTranslation } from 'react-i18next';
import { useStopRecording } from '@api/services/recordings';
import { showErrorToast, showToast } from '@store/toastStore';

/** `stopRecording` ends the recording stream `stream` and reports the outcome in a toast. */
export const useRecordingStop = stream => {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useStopRecording();
  const stopRecording = () =>
    mutateAsync(stream.id).then(
      () => showToast(t('monitor.recording.stopped')),
      showErrorToast,
    );
  return { stopRecording, isStopping: isPending };
};
