import { useEffect, useRef } from 'react';
import { NativeModules, Platform, StyleSheet, Vibration } from 'react-native';
import Video from 'react-native-video';

import { bundledSounds } from '@assets/bundledSounds';

const { KinbellRinger } = NativeModules;

const RING_VIBRATION_PATTERN_MS = [0, 1000, 1000];

// A TV box may not send ring or alarm audio over HDMI.
const hasRingerOutput = () => Platform.OS === 'android' && !Platform.isTV;

/** On Android, react-native-video plays only at media volume, which may be zero. */
const AndroidRinger = ({ source, onError }) => {
  const onErrorRef = useRef(onError);

  useEffect(() => {
    onErrorRef.current = onError;
  });

  useEffect(() => {
    KinbellRinger.start(source, source === 'alarm').catch(error =>
      onErrorRef.current?.(error),
    );
    // In vibrate mode the ring volume is zero.
    Vibration.vibrate(RING_VIBRATION_PATTERN_MS, true);
    return () => {
      KinbellRinger.stop();
      Vibration.cancel();
    };
  }, [source]);

  return null;
};

const MediaSoundPlayer = ({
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

/**
 * Plays while mounted. `source` is the name of a bundled sound or a file URI.
 * With `overlapsCall`, the player leaves the audio session and the audio focus to the call.
 */
const SoundPlayer = props =>
  hasRingerOutput() && props.isLooping && !props.overlapsCall ? (
    <AndroidRinger {...props} />
  ) : (
    <MediaSoundPlayer {...props} />
  );

/**
 * Mount this from a call's first ring to its end. On iOS, react-native-video turns the microphone
 * off when it creates a player, before it reads any prop, and deactivates the audio session when
 * its last player unmounts. An idle player with session management disabled prevents both.
 */
const AudioSessionGuard = () =>
  Platform.OS === 'ios' ? (
    <Video disableAudioSessionManagement style={styles.player} />
  ) : null;

const styles = StyleSheet.create({
  player: { height: 0, position: 'absolute', width: 0 },
});

export const soundPlayer = { AudioSessionGuard, SoundPlayer };
