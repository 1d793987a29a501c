import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Typography } from '@components/ui';
import { useElapsedTime } from '@hooks/useElapsedTime';
import { useLayout } from '@hooks/useLayout';
import { colors, radii, spacing } from '@theme';
import { getShortName } from '@utils/names';
import { useRecordingStop } from '../useRecordingStop';

/** The running recording `stream` on a camera's card, with a button that any staff member may use. */
const RecordingStatus = ({ stream }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const time = useElapsedTime(stream.startedAt);
  const { stopRecording, isStopping } = useRecordingStop(stream);

  return (
    <View style={[styles.status, !hasLargeText && styles.row]}>
      {!hasLargeText && <Icon name="record-circle" color="danger" />}
      <View style={!hasLargeText && styles.texts}>
        <Typography variant="bodyStrong" color="danger" style={styles.time}>
          {t('monitor.recording.running', { time })}
        </Typography>
        <Typography variant="small">
          {t('monitor.recording.startedBy', {
            name: getShortName(stream.startedByName),
          })}
        </Typography>
      </View>
      <Button
        label={t('monitor.recording.stop')}
        variant="danger"
        size="small"
        isLoading={isStopping}
        onPress={stopRecording}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  status: {
    backgroundColor: colors.dangerTint,
    borderRadius: radii.md,
    gap: spacing.md,
    padding: spacing.md,
  },
  row: { alignItems: 'center', flexDirection: 'row' },
  texts: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});

export default RecordingStatus;
