import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PatientNotice from '@components/PatientNotice';
import { Avatar, Touchable } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { startPlayback, usePlaybackStore } from '@store/playbackStore';
import { radii, sizes } from '@theme';
import { getShortName } from '@utils/names';
import { splitIntoPages } from './familyMessages/splitIntoPages';
import {
  hasPlayableVideo,
  useShowingMessages,
} from './familyMessages/useShowingMessages';
import Thumbnail from './Thumbnail';

export const ROTATION_INTERVAL_MS = 15_000;

// In Latin letters. A longer text is shown in turns, so that the Call button keeps its size.
const PAGE_WIDTH = 96;
const COMPACT_PAGE_WIDTH = 72;
const COMPACT_LARGE_TEXT_PAGE_WIDTH = 54;

function usePageWidth() {
  const { isCompact, hasLargeText } = useLayout();
  if (!isCompact) {
    return PAGE_WIDTH;
  }
  return hasLargeText ? COMPACT_LARGE_TEXT_PAGE_WIDTH : COMPACT_PAGE_WIDTH;
}

/** A tap replays the video. A remote's focus stays on Call, so that OK always calls. */
const ReplayButton = ({ message }) => {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t('media.messages.play')}
      focusable={false}
      tabIndex={-1}
      onPress={() => startPlayback(message.id)}
    >
      <Thumbnail
        url={message.video.thumbnailUrl}
        isVideo
        style={styles.poster}
      />
    </Touchable>
  );
};

const MessageRotation = ({ messages, isVideoPlaying, isDimmed }) => {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const pageWidth = usePageWidth();
  const [turnCount, setTurnCount] = useState(0);
  const pages = messages.flatMap(message =>
    splitIntoPages(message.text, pageWidth).map(text => ({ message, text })),
  );
  const { message, text } = pages[turnCount % pages.length];
  const name = getShortName(message.sender.displayName);

  useEffect(() => {
    const timer = setInterval(
      () => setTurnCount(count => count + 1),
      ROTATION_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <PatientNotice
      testID="family-message"
      leading={<Avatar member={message.sender} size={isCompact ? 44 : 76} />}
      label={
        text
          ? t('media.banner.says', { name })
          : t('media.banner.sentVideo', { name })
      }
      message={text}
      trailing={
        hasPlayableVideo(message) &&
        !isVideoPlaying && <ReplayButton message={message} />
      }
      isDimmed={isDimmed}
    />
  );
};

/** Rotates through the patient's messages. A new message, or one whose video plays, comes first. */
const FamilyMessageBanner = ({ isDimmed }) => {
  const showingMessages = useShowingMessages();
  const playingMessageId = usePlaybackStore(state => state.playingMessageId);
  const playingMessage = showingMessages.find(
    ({ id }) => id === playingMessageId,
  );
  const messages = playingMessage ? [playingMessage] : showingMessages;

  return messages.length > 0 ? (
    <MessageRotation
      key={messages[0].id}
      messages={messages}
      isVideoPlaying={Boolean(playingMessage)}
      isDimmed={isDimmed}
    />
  ) : null;
};

const styles = StyleSheet.create({
  poster: {
    borderRadius: radii.lg,
    height: sizes.patientTouchTarget,
    width: sizes.patientTouchTarget,
  },
});

export default FamilyMessageBanner;
