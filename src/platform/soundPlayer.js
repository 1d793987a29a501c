import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

import { bundledSounds } from '@assets/bundledSounds';

/**
 * Plays while mounted. `source` is the name of a bundled sound or a URL.
 * With `overlapsCall`, the player leaves the audio session and the audio focus to the call.
 */
const SoundPlayer = ({
  source,
  isLooping = false,
  overlapsCall = false,
  onEnd,
  onError,
}) => (
  <Video
    source={{ uri: bundledSounds[source] ?? source }}
    repeat={isLooping}
    ignoreSilentSwitch="ignore"
    playWhenInactive
    disableAudioSessionManagement={overlapsCall}
    disableFocus={overlapsCall}
    onEnd={onEnd}
    onError={({ error }) =>
      onError?.(
        new Error(
          `Sound playback failed with code ${error.errorCode ?? error.code}.`,
        ),
      )
    }
    style={styles.player}
  />
);

const styles = StyleSheet.create({
  player: { height: 0, position: 'absolute', width: 0 },
});

export const soundPlayer = { SoundPlayer };
