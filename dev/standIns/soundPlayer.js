import { bundledSounds } from '@assets/bundledSounds';

/** End-to-end tests find the playing sound by its `data-sound` attribute. */
const SoundPlayer = ({ source, isLooping = false, onEnd, onError }) => (
  <audio
    autoPlay
    data-sound={source}
    src={bundledSounds[source] ?? source}
    loop={isLooping}
    onEnded={onEnd}
    onError={({ target }) => onError?.(new Error(target.error.message))}
  />
);

export const createSoundPlayerStandIn = () => ({
  AudioSessionGuard: () => null,
  SoundPlayer,
});
