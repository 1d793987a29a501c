import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  GradientBackground,
  Icon,
  ListRow,
  StatusChip,
  Touchable,
  Typography,
} from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useIsConnected } from '@store/connectionStore';
import { colors, radii, spacing } from '@theme';
import { DEVICE_KIND_ICONS } from '@utils/devices';
import { formatNameList, getShortName } from '@utils/names';
import { AVAILABILITY_CHIPS } from './cameraAppearance';
import RecordingStatus from './RecordingStatus';

/** An available camera. It shows no picture: a frame is sent only to a logged live view. */
const CameraCard = ({ camera, onWatch }) => {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const isConnected = useIsConnected();
  const { deviceName, member, liveViews, recording } = camera;
  const viewerNames = liveViews.map(view => getShortName(view.startedByName));

  return (
    <Card
      style={[styles.card, isLandscape && styles.landscapeCard]}
      testID="camera-card"
    >
      <Touchable
        accessibilityLabel={t('monitor.list.watchCamera', {
          name: member.displayName,
          device: deviceName,
        })}
        disabled={!isConnected}
        onPress={onWatch}
        style={[styles.poster, isLandscape && styles.landscapePoster]}
      >
        <GradientBackground gradient="call" />
        {viewerNames.length > 0 ? (
          <StatusChip
            icon="eye"
            tone="primary"
            label={t('monitor.list.watching', {
              names: formatNameList(viewerNames),
            })}
          />
        ) : (
          <StatusChip
            {...AVAILABILITY_CHIPS.available}
            label={t('monitor.availability.available')}
          />
        )}
        <View style={styles.halo}>
          <View style={styles.playButton}>
            <Icon name="play" size={32} color="darkBackground" />
          </View>
        </View>
        <Typography variant="bodyStrong" color="onDark">
          {t('monitor.list.watch')}
        </Typography>
      </Touchable>
      <View style={isLandscape && styles.landscapeDetails}>
        <ListRow
          leading={<Avatar member={member} />}
          title={deviceName}
          subtitle={member.displayName}
          trailing={
            <Icon
              name={DEVICE_KIND_ICONS[camera.deviceKind]}
              color="textMuted"
            />
          }
          style={styles.row}
        />
        {recording && <RecordingStatus stream={recording} />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: spacing.md, padding: spacing.sm },
  landscapeCard: { flexDirection: 'row', gap: spacing.sm },
  landscapePoster: { width: '44%' },
  landscapeDetails: { flex: 1, justifyContent: 'center' },
  poster: {
    alignItems: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
    padding: spacing.md,
    paddingBottom: spacing.xxl,
  },
  halo: {
    backgroundColor: colors.darkControl,
    borderRadius: radii.pill,
    marginBottom: spacing.sm,
    padding: spacing.sm,
  },
  playButton: {
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    padding: spacing.md,
  },
  row: { paddingHorizontal: spacing.sm },
});

export default CameraCard;
