import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@hooks/useAdapters';
import { useCachedMedia } from '@hooks/useCachedMedia';
import { useIsAppActive } from '@hooks/useIsAppActive';
import { useIsAwaitingHelp } from '@hooks/useIsAwaitingHelp';
import { useIsHidden } from '@hooks/useIsHidden';
import { useNow } from '@hooks/useNow';
import {
  finishPlayback,
  interruptPlayback,
  startPlayback,
  usePlaybackStore,
} from '@store/playbackStore';
import { colors, radii, spacing } from '@theme';
import { isVideoDue } from './familyMessages/isVideoDue';
import {
  hasPlayableVideo,
  useShowingMessages,
} from './familyMessages/useShowingMessages';

const Playlist = ({ isMuted }) => {
  const { VideoView } = useAdapters().videoPlayer;
  const messages = useShowingMessages().filter(hasPlayableVideo);
  const { playingMessageId, playedAtByMessageId } = usePlaybackStore();
  const now = useNow();
  const message =
    messages.find(({ id }) => id === playingMessageId) ??
    messages.find(({ id }) => isVideoDue(playedAtByMessageId[id], now));
  const { data: uri } = useCachedMedia(message?.videoUrl, 'mp4');
  const messageId = uri ? message.id : null;

  useEffect(() => {
    startPlayback(messageId);
    return interruptPlayback;
  }, [messageId]);

  return uri ? (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      <VideoView
        key={messageId}
        uri={uri}
        isMuted={isMuted}
        onEnd={() => finishPlayback(messageId)}
        onError={() => finishPlayback(messageId)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  ) : null;
};

/** Plays family videos over its parent by itself: silently at night, and never during a call. */
const FamilyVideoStage = ({ isDimmed }) => {
  const isAppActive = useIsAppActive();
  const isHidden = useIsHidden();
  const isAwaitingHelp = useIsAwaitingHelp();
  return isAppActive && !isHidden && !isAwaitingHelp ? (
    <Playlist isMuted={isDimmed} />
  ) : null;
};

const styles = StyleSheet.create({
  stage: {
    backgroundColor: colors.darkBackground,
    borderRadius: radii.xxl,
    // The rounded corners would otherwise reveal the text below.
    marginHorizontal: -spacing.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export default FamilyVideoStage;
