import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Thumbnail from '@components/media/Thumbnail';
import {
  Avatar,
  Card,
  IconButton,
  Notice,
  StatusChip,
  Touchable,
  Typography,
} from '@components/ui';
import { LIMITED_FONT_SCALE } from '@components/ui/FontScaleLimit';
import { useLayout } from '@hooks/useLayout';
import { colors, radii, spacing } from '@theme';
import { getShortName } from '@utils/names';
import { formatDateTime, formatTimeAgo, formatTimer } from '@utils/time';

const VideoPreview = ({ video, onPlay }) => {
  const { t } = useTranslation();
  if (video.state === 'processing') {
    return (
      <Notice icon="timer-sand" message={t('media.messages.processing')} />
    );
  }
  if (video.state === 'failed') {
    return <Notice tone="danger" message={t('media.messages.videoFailed')} />;
  }
  return (
    <Touchable
      accessibilityLabel={t('media.messages.play')}
      onPress={onPlay}
      style={styles.preview}
    >
      <Thumbnail url={video.thumbnailUrl} isVideo style={styles.poster} />
      <View style={styles.duration}>
        <Typography
          variant="caption"
          color="onDark"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {formatTimer(video.durationSeconds)}
        </Typography>
      </View>
    </Touchable>
  );
};

const MessageCard = ({ message, isShowing, now, onPlay, onRemove }) => {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const time = formatDateTime(message.showUntil, now);
  const video = message.video && (
    <VideoPreview video={message.video} onPlay={onPlay} />
  );

  return (
    <Card style={styles.card}>
      {hasTwoPanes && video && <View style={styles.sideVideo}>{video}</View>}
      <View style={styles.body}>
        <View style={styles.header}>
          <Avatar member={message.sender} size={40} />
          <View style={styles.titles}>
            <Typography variant="subheading" numberOfLines={3}>
              {t('media.messages.to', { name: message.patientName })}
            </Typography>
            <Typography variant="small" color="textMuted">
              {t('media.messages.from', {
                name: getShortName(message.sender.displayName),
                age: formatTimeAgo(message.createdAt, now),
              })}
            </Typography>
          </View>
          <IconButton
            icon="trash-can-outline"
            label={t('media.messages.remove')}
            variant="muted"
            onPress={onRemove}
            style={styles.remove}
          />
        </View>
        {message.text ? (
          <Typography color={isShowing ? 'text' : 'textMuted'}>
            {message.text}
          </Typography>
        ) : null}
        {!hasTwoPanes && video}
        {isShowing ? (
          <StatusChip
            icon="television"
            tone="success"
            label={t('media.messages.until', { time })}
          />
        ) : (
          <StatusChip
            icon="clock-check-outline"
            label={t('media.messages.endedAt', { time })}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.lg,
    marginBottom: spacing.md,
    paddingTop: spacing.md,
  },
  sideVideo: { paddingTop: spacing.xs, width: 220 },
  body: { flex: 1, gap: spacing.md },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
  remove: { marginRight: -spacing.sm },
  preview: { borderRadius: radii.md, maxWidth: 360 },
  poster: { aspectRatio: 16 / 9, borderRadius: radii.md },
  duration: {
    backgroundColor: colors.scrim,
    borderRadius: radii.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    position: 'absolute',
    right: spacing.sm,
  },
});

export default MessageCard;
