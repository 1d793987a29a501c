import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Thumbnail from '@components/media/Thumbnail';
import { Icon, Touchable, Typography } from '@components/ui';
import { LIMITED_FONT_SCALE } from '@components/ui/FontScaleLimit';
import { colors, radii, spacing } from '@theme';
import { getShortName } from '@utils/names';
import { formatDateTime, formatTime, formatTimer } from '@utils/time';

/** `isOnDark` is the form used below the live view, where no day heading precedes the row. */
const RecordingRow = ({ recording, showsMember = false, isOnDark = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startedAt, deviceMemberName, deviceName } = recording;
  const mutedColor = isOnDark ? 'onDarkMuted' : 'textMuted';

  return (
    <Touchable
      isOnDark={isOnDark}
      onPress={() => navigation.navigate('RecordingPlayer', { recording })}
      focusStyle={styles.focused}
      style={[styles.row, isOnDark && styles.darkRow]}
      testID="recording-row"
    >
      <View>
        <Thumbnail url={recording.thumbnailUrl} style={styles.thumbnail} />
        <View style={styles.duration}>
          <Icon name="play" size={14} color="onDark" />
          <Typography
            variant="caption"
            color="onDark"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {formatTimer(Math.max(1, Math.round(recording.durationSec)))}
          </Typography>
        </View>
      </View>
      <View style={styles.texts}>
        <Typography variant="subheading" color={isOnDark ? 'onDark' : 'text'}>
          {isOnDark ? formatDateTime(startedAt) : formatTime(startedAt)}
        </Typography>
        <Typography variant="small" color={mutedColor}>
          {showsMember ? `${deviceMemberName} · ${deviceName}` : deviceName}
        </Typography>
        <Typography variant="small" color={mutedColor}>
          {t('monitor.recording.startedBy', {
            name: getShortName(recording.startedByName),
          })}
        </Typography>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: radii.lg,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  darkRow: { backgroundColor: colors.darkSurface, padding: spacing.sm },
  focused: { outlineOffset: -4 },
  thumbnail: { borderRadius: radii.md, height: 78, width: 104 },
  duration: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    borderRadius: radii.sm,
    bottom: spacing.xs,
    flexDirection: 'row',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    position: 'absolute',
    right: spacing.xs,
  },
  texts: { flex: 1 },
});

export default RecordingRow;
