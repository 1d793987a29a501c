import { useTranslation } from 'react-i18next';
import { useAdapters } from '@hooks/useAdapters';
import { useCallMediaStore } from '@store/callMediaStore';
import { showErrorToast } from '@store/toastStore';

/**
 * Describes this device's failed camera or microphone as `{ icon, summary, message, openSettings }`,
 * or returns null. `openSettings` is present only if a permission is the cause.
 */
export function useCaptureFailure() {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const videoFailure = useCallMediaStore(
    state => state.localMedia.videoFailure,
  );
  const audioFailure = useCallMediaStore(
    state => state.localMedia.audioFailure,
  );
  if (!videoFailure && !audioFailure) {
    return null;
  }

  const failure = audioFailure ?? videoFailure;
  const device = audioFailure ? 'microphone' : 'camera';
  const isDenied = [videoFailure, audioFailure].includes('denied');
  return {
    icon: audioFailure ? 'microphone-off' : 'video-off',
    summary: t(
      `calls.capture.summary.${videoFailure && audioFailure ? 'both' : device}`,
    ),
    message: t(
      `calls.capture.${failure}.${videoFailure === audioFailure ? 'both' : device}`,
    ),
    openSettings: isDenied
      ? () => permissions.openSettings().catch(showErrorToast)
      : undefined,
  };
}
