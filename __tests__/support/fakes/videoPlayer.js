import { View } from 'react-native';

const VideoView = props => <View testID="video-player" {...props} />;

export const createFakeVideoPlayer = () => ({ VideoView });
