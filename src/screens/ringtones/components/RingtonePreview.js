import { useEffect } from 'react';
import { useAdapters } from '@hooks/useAdapters';
import { useCachedMedia } from '@hooks/useCachedMedia';
import { useIsHidden } from '@hooks/useIsHidden';
import { showErrorToast } from '@store/toastStore';

/** Plays the ringtone at `url`, or the bundled one, once. A call ends the preview. */
const RingtonePreview = ({ url, onEnd }) => {
  const { SoundPlayer } = useAdapters().soundPlayer;
  const { data: uri, error } = useCachedMedia(url, 'wav');
  const isHidden = useIsHidden();
  const source = url ? uri : 'ring';

  useEffect(() => {
    if (error) {
      showErrorToast(error);
    }
    if (error || isHidden) {
      onEnd();
    }
  }, [error, isHidden, onEnd]);

  const handlePlaybackError = playbackError => {
    showErrorToast(playbackError);
    onEnd();
  };

  return source ? (
    <SoundPlayer source={source} onEnd={onEnd} onError={handlePlaybackError} />
  ) : null;
};

export default RingtonePreview;
