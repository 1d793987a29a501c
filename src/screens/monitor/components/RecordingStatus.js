import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Typography } from '@components/ui';
import { useElapsedTime } from '@hooks/useElapsedTime';
import { colors, radii, spacing } from '@theme';
import { getShortName } from '@utils/names';
import { useRecordingStop } from '../useRecordingStop';

/** The running recording `stream` on a camera's card, with a button that any staff member may use. */
const RecordingStatus = ({ stream }) => {
  const { t } = useTranslation();
  const time = useElapsedTime(stream.startedAt);
  const { stopRecording, isStopping } = useRecordingStop(stream);

  return (
    <View style={styles.status}>
      <Icon name="record-circle" color="danger" />
      <View style={styles.texts}>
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
    alignItems: 'center',
    backgroundColor: colors.dangerTint,
    borderRadius: radii.md,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});

export default RecordingStatus;
