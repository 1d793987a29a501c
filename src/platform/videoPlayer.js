import Video from 'react-native-video';

/** Plays `uri` once, from when it mounts. Unmount it for a call, which needs the audio session. */
const VideoView = ({
  uri,
  hasControls = false,
  isMuted = false,
  onReady,
  onEnd,
  onError,
  style,
}) => (
  <Video
    source={{ uri }}
    controls={hasControls}
    focusable={hasControls}
    muted={isMuted}
    ignoreSilentSwitch="ignore"
    resizeMode="contain"
    onReadyForDisplay={onReady}
    onEnd={onEnd}
    onError={onError}
    style={style}
  />
);

export const videoPlayer = { VideoView };
