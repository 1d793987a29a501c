import { useEffect } from 'react';
import { useAdapters } from '@hooks/useAdapters';
import { useCachedMedia } from '@hooks/useCachedMedia';
import { useIsCovered } from '@hooks/useIsCovered';
import { showErrorToast } from '@store/toastStore';

/** Plays the ringtone at `url`, or the bundled one, once. A call ends the preview. */
const RingtonePreview = ({ url, onEnd }) => {
  const { SoundPlayer } = useAdapters().soundPlayer;
  const { data: uri, error } = useCachedMedia(url, 'wav');
  const isCovered = useIsCovered();
  const source = url ? uri : 'ring';

  useEffect(() => {
    if (error) {
      showErrorToast(error);
    }
    if (error || isCovered) {
      onEnd();
    }
  }, [error, isCovered, onEnd]);

  const handlePlaybackError = playbackError => {
    showErrorToast(playbackError);
    onEnd();
  };

  return source ? (
    <SoundPlayer source={source} onEnd={onEnd} onError={handlePlaybackError} />
  ) : null;
};

export default RingtonePreview;
