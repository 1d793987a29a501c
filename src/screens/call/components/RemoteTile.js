import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  LIMITED_FONT_SCALE,
  PulseRings,
  Typography,
} from '@components/ui';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { selectPeerStatus, useCallMediaStore } from '@store/callMediaStore';
import { colors, spacing } from '@theme';
import FittedVideo from './FittedVideo';
import TileLabel from './TileLabel';

const MAX_AVATAR_SIZE = 120;

/** Returns why the tile has no picture, as a key of `calls.tile`, or null if it has one. */
function getPlaceholderReason(participant, peer) {
  if (participant.state === 'ringing') {
    return 'ringing';
  }
  if (peer.state !== 'connected') {
    return participant.isOnline ? peer.state : 'offline';
  }
  if (participant.video !== 'on') {
    return `video.${participant.video}`;
  }
  return peer.videoTrack ? null : 'connecting';
}

/** One other party: their video, or their avatar and the reason. `labelStyle` positions the labels. */
const RemoteTile = ({
  call,
  participant,
  isLarge = false,
  hasLabels = true,
  labelStyle,
}) => {
  const { t } = useTranslation();
  const peer = useCallMediaStore(state =>
    selectPeerStatus(state, call, participant),
  );
  const [tileSize, onLayout] = useMeasuredSize();
  const reason = getPlaceholderReason(participant, peer);
  const avatarSize = Math.min(
    MAX_AVATAR_SIZE,
    Math.round(tileSize.height * 0.3),
  );
  const avatar = <Avatar member={participant} size={avatarSize} />;

  return (
    <View testID="remote-tile" onLayout={onLayout} style={styles.tile}>
      {!reason && (
        <FittedVideo memberId={participant.memberId} track={peer.videoTrack} />
      )}
      {reason &&
        tileSize.height > 0 &&
        (reason === 'ringing' ? (
          <PulseRings size={avatarSize}>{avatar}</PulseRings>
        ) : (
          avatar
        ))}
      {reason && hasLabels && (
        <Typography
          aria-live="polite"
          variant={isLarge ? 'patientSmall' : 'body'}
          color="onDarkDimmed"
          align="center"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.reason}
        >
          {t(`calls.tile.${reason}`)}
        </Typography>
      )}
      {hasLabels && (
        <View style={[styles.labels, labelStyle]}>
          <TileLabel
            participant={participant}
            isStalled={!reason && peer.isVideoStalled}
            isForPatient={isLarge}
            tileSize={tileSize}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.darkSurface,
    flex: 1,
    gap: spacing.md,
    justifyContent: 'center',
  },
  reason: { paddingBottom: spacing.xxl, paddingHorizontal: spacing.xxl },
  labels: {
    alignItems: 'flex-start',
    bottom: spacing.md,
    left: spacing.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.md,
  },
});

export default RemoteTile;
