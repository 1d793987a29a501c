import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SnapshotSource from '@components/media/SnapshotSource';
import { useAdapters } from '@hooks/useAdapters';
import { useLayout } from '@hooks/useLayout';
import { useCallMediaStore } from '@store/callMediaStore';
import { useCurrentMember } from '@store/sessionStore';
import { colors } from '@theme';

export function useSelfViewSize() {
  const { isCompact, isLandscape } = useLayout();
  const [longSide, shortSide] = isCompact ? [104, 78] : [160, 112];
  return isLandscape
    ? { width: longSide, height: shortSide }
    : { width: shortSide, height: longSide };
}

const SelfView = ({ style }) => {
  const { t } = useTranslation();
  const { VideoView } = useAdapters().webrtc;
  const videoTrack = useCallMediaStore(state => state.localMedia.videoTrack);
  const facingMode = useCallMediaStore(state => state.localMedia.facingMode);
  const member = useCurrentMember();
  const size = useSelfViewSize();
  if (!videoTrack) {
    return null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('calls.active.selfView')}
      style={[styles.frame, size, style]}
    >
      <SnapshotSource memberId={member.id} style={StyleSheet.absoluteFill}>
        <VideoView
          track={videoTrack}
          isOverlay
          isMirrored={facingMode === 'user'}
          style={StyleSheet.absoluteFill}
        />
      </SnapshotSource>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.darkSurface,
    borderColor: colors.onDark,
    borderWidth: 2,
  },
});

export default SelfView;
