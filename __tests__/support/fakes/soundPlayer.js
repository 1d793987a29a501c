import { View } from 'react-native';

/** A playing sound has the test id `sound-SOURCE`, for example `sound-alarm`. */
const SoundPlayer = ({ source, ...playerProps }) => (
  <View testID={`sound-${source}`} {...playerProps} />
);

const AudioSessionGuard = () => <View testID="audio-session-guard" />;

export const createFakeSoundPlayer = () => ({ AudioSessionGuard, SoundPlayer });
