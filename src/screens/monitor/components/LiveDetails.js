import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecordingList } from '@api/services/recordings';
import { Icon, Typography } from '@components/ui';
import { colors, radii, spacing } from '@theme';
import RecordingRow from './RecordingRow';

const RECENT_RECORDING_COUNT = 3;

/** Below the picture in portrait: what the watched person sees, and the newest recordings. */
const LiveDetails = ({ camera }) => {
  const { t } = useTranslation();
  const { data: recordings } = useRecordingList(camera.member.id);

  return (
    <View style={styles.details}>
      <View style={styles.hint}>
        <Icon
          name={camera.recording ? 'gesture-tap-hold' : 'volume-off'}
          color="accent"
        />
        <Typography
          variant="small"
          color="onDarkDimmed"
          style={styles.hintText}
        >
          {camera.recording
            ? t('monitor.live.recordingHint', {
                minutes: camera.recording.segmentMin,
              })
            : t('monitor.live.quietHint')}
        </Typography>
      </View>
      {recordings && (
        <Typography
          role="heading"
          variant="overline"
          color="onDarkMuted"
          style={styles.heading}
        >
          {t('monitor.live.recent')}
        </Typography>
      )}
      {recordings?.length === 0 && (
        <View style={styles.emptyList}>
          <Icon name="filmstrip" size={28} color="onDarkMuted" />
          <Typography variant="small" color="onDarkMuted">
            {t('monitor.recordings.emptyTitle')}
          </Typography>
        </View>
      )}
      {recordings?.slice(0, RECENT_RECORDING_COUNT).map(recording => (
        <RecordingRow key={recording.id} recording={recording} isOnDark />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  details: { gap: spacing.sm, padding: spacing.lg, paddingBottom: 0 },
  hint: {
    alignItems: 'center',
    backgroundColor: colors.darkSurface,
    borderRadius: radii.lg,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  hintText: { flex: 1 },
  emptyList: {
    alignItems: 'center',
    borderColor: colors.darkControl,
    borderRadius: radii.lg,
    borderWidth: 1,
    gap: spacing.xs,
    padding: spacing.xl,
  },
  heading: { marginTop: spacing.md },
});

export default LiveDetails;
