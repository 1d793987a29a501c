import { View } from 'react-native';

const VIDEO_STYLE = { height: '100%', position: 'absolute', width: '100%' };

const VideoView = ({
  uri,
  hasControls = false,
  isMuted = false,
  onReady,
  onEnd,
  onError,
  style,
}) => {
  // Unlike a phone, a browser refuses to play sound before the first click on the page.
  const startPlayback = ({ target: video }) => {
    onReady?.();
    video.play().catch(error => {
      if (error.name === 'NotAllowedError') {
        video.muted = true;
        video.play();
      }
    });
  };

  return (
    <View style={style}>
      <video
        src={uri}
        controls={hasControls}
        muted={isMuted}
        playsInline
        data-player={isMuted ? 'muted' : 'audible'}
        onLoadedData={startPlayback}
        onEnded={onEnd}
        onError={onError}
        style={VIDEO_STYLE}
      />
    </View>
  );
};

export const createVideoPlayerStandIn = () => ({ VideoView });
