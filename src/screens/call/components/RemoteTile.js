import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import OverlayLabel from '@components/OverlayLabel';
import {
  Avatar,
  LIMITED_FONT_SCALE,
  PulseRings,
  Typography,
} from '@components/ui';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { selectPeerStatus, useCallMediaStore } from '@store/callMediaStore';
import { colors, spacing } from '@theme';
import { getShortName } from '@utils/names';
import FittedVideo from './FittedVideo';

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
  const [{ height }, onLayout] = useMeasuredSize();
  const reason = getPlaceholderReason(participant, peer);
  const avatarSize = Math.min(MAX_AVATAR_SIZE, Math.round(height * 0.3));
  const avatar = <Avatar member={participant} size={avatarSize} />;
  const isMuted = participant.state === 'joined' && participant.audio !== 'on';

  return (
    <View testID="remote-tile" onLayout={onLayout} style={styles.tile}>
      {!reason && (
        <FittedVideo memberId={participant.memberId} track={peer.videoTrack} />
      )}
      {reason &&
        height > 0 &&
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
          {!reason && peer.isVideoStalled && (
            <OverlayLabel
              icon="timer-sand"
              text={t('calls.tile.stalled')}
              isLarge={isLarge}
            />
          )}
          {isMuted && (
            <OverlayLabel
              icon="microphone-off"
              text={t(`calls.tile.audio.${participant.audio}`)}
              isLarge={isLarge}
            />
          )}
          <OverlayLabel
            text={
              isLarge
                ? getShortName(participant.displayName)
                : participant.displayName
            }
            isLarge={isLarge}
            numberOfLines={1}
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
    gap: spacing.xs,
    left: spacing.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.md,
  },
});

export default RemoteTile;
