import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import SnapshotSource from '@components/media/SnapshotSource';
import { useAdapters } from '@hooks/useAdapters';
import { useMeasuredSize } from '@hooks/useMeasuredSize';

const MIN_VISIBLE_FRACTION = 0.4;
// A tighter crop cuts off the top of a head.
const MIN_VISIBLE_HEIGHT_FRACTION = 0.7;

/** Returns whether filling the tile would crop away most of the picture. False until both sizes are known. */
function isHeavilyCropped(tile, video) {
  const ratio = tile.width / tile.height / (video.width / video.height);
  return Math.min(ratio, 1 / ratio) < MIN_VISIBLE_FRACTION;
}

/** Returns the width at which the picture reaches its tightest crop. Undefined until both sizes are known. */
function getMaxWidth(tile, video) {
  const uncroppedWidth = (tile.height * video.width) / video.height;
  return uncroppedWidth
    ? uncroppedWidth / MIN_VISIBLE_HEIGHT_FRACTION
    : undefined;
}

/** Fills its parent with a member's video. A tap switches between filling and showing the whole picture. */
const FittedVideo = ({ memberId, track }) => {
  const { VideoView } = useAdapters().webrtc;
  const [tileSize, onLayout] = useMeasuredSize();
  const [videoSize, setVideoSize] = useState({ width: 0, height: 0 });
  const [chosenFit, setChosenFit] = useState(null);
  const objectFit =
    chosenFit ?? (isHeavilyCropped(tileSize, videoSize) ? 'contain' : 'cover');

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onLayout={onLayout}
      onPress={() => setChosenFit(objectFit === 'cover' ? 'contain' : 'cover')}
      style={StyleSheet.absoluteFill}
    >
      <SnapshotSource
        memberId={memberId}
        style={[styles.picture, { maxWidth: getMaxWidth(tileSize, videoSize) }]}
      >
        <VideoView
          track={track}
          objectFit={objectFit}
          onDimensionsChange={setVideoSize}
          style={StyleSheet.absoluteFill}
        />
      </SnapshotSource>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', flex: 1, width: '100%' },
});

export default FittedVideo;
