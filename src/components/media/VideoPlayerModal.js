import { StyleSheet } from 'react-native';
import ModalFrame from '@components/ui/ModalFrame';
import VideoPlayer from './VideoPlayer';
import ViewerFrame from './ViewerFrame';

/** Plays `url` full screen while mounted. The other props are those of ViewerFrame. */
const VideoPlayerModal = ({ url, onClose, ...frameProps }) => (
  <ModalFrame isVisible onClose={onClose}>
    <ViewerFrame onClose={onClose} {...frameProps}>
      <VideoPlayer url={url} style={styles.player} />
    </ViewerFrame>
  </ModalFrame>
);

const styles = StyleSheet.create({
  player: { flex: 1 },
});

export default VideoPlayerModal;
