import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, StatusChip } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useIsConnected } from '@store/connectionStore';
import { spacing } from '@theme';
import { formatNameList, getShortName } from '@utils/names';
import { AVAILABILITY_CHIPS } from './cameraAppearance';
import CameraRow from './CameraRow';
import RecordingStatus from './RecordingStatus';

const CameraStatus = ({ liveViews }) => {
  const { t } = useTranslation();
  const names = liveViews.map(view => getShortName(view.startedByName));
  return names.length > 0 ? (
    <StatusChip
      icon="eye"
      tone="primary"
      label={t('monitor.list.watching', { names: formatNameList(names) })}
    />
  ) : (
    <StatusChip
      {...AVAILABILITY_CHIPS.available}
      label={t('monitor.availability.available')}
    />
  );
};

/** An available camera. It shows no picture: a frame is sent only to a logged live view. */
const CameraCard = ({ camera, showsMember, onWatch }) => {
  const { t } = useTranslation();
  const { isLandscape, hasLargeText } = useLayout();
  const isConnected = useIsConnected();
  const { deviceName, member, liveViews, recording } = camera;
  const isSingleRow = isLandscape && !hasLargeText;

  return (
    <Card style={styles.card} testID="camera-card">
      <View style={[styles.summary, isSingleRow && styles.singleRow]}>
        <CameraRow
          camera={camera}
          showsMember={showsMember}
          style={[styles.identity, isSingleRow && styles.fill]}
        />
        <View style={[styles.controls, !hasLargeText && styles.singleRow]}>
          <View style={styles.status}>
            {isConnected ? (
              <CameraStatus liveViews={liveViews} />
            ) : (
              <StatusChip
                {...AVAILABILITY_CHIPS.offline}
                label={t('monitor.list.noConnection')}
              />
            )}
          </View>
          <Button
            icon="play"
            label={t('monitor.list.watch')}
            accessibilityLabel={t('monitor.list.watchCamera', {
              name: member.displayName,
              device: deviceName,
            })}
            size="small"
            disabled={!isConnected}
            onPress={onWatch}
          />
        </View>
      </View>
      {recording && <RecordingStatus stream={recording} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  summary: { gap: spacing.md },
  singleRow: { alignItems: 'center', flexDirection: 'row' },
  identity: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  fill: { flex: 1 },
  controls: { gap: spacing.md, justifyContent: 'space-between' },
  status: { flexShrink: 1 },
});

export default CameraCard;
