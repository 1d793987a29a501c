import { View } from 'react-native';

/** A playing sound has the test id `sound-SOURCE`, for example `sound-alarm`. */
const SoundPlayer = ({ source, ...playerProps }) => (
  <View testID={`sound-${source}`} {...playerProps} />
);

export const createFakeSoundPlayer = () => ({ SoundPlayer });
