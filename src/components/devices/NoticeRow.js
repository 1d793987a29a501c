import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDismissNotice } from '@api/services/notices';
import { showErrorToast } from '@store/toastStore';
import { spacing } from '@theme';
import { formatNotice } from '@utils/noticeText';
import { SENSOR_KINDS } from '@utils/sensors';
import { formatTimeAgo } from '@utils/time';

import { IconButton, ListRow, StatusChip, Typography } from '../ui';

const KIND_STYLES = {
  fault: { icon: 'help-circle', tone: 'danger' },
  inactivity: { icon: 'motion-sensor-off', tone: 'danger' },
  offline: { icon: 'wifi-off', tone: 'warning' },
  lowBattery: { icon: 'battery-alert-variant-outline', tone: 'warning' },
  silence: { icon: 'access-point-off', tone: 'warning' },
};

const getKindStyle = ({ kind, details }) =>
  kind === 'excursion'
    ? { icon: SENSOR_KINDS[details.sensorKind].icon, tone: 'danger' }
    : KIND_STYLES[kind];

/** A fault opens the patient, not the device, because the next step is to call them. */
const getRoute = ({ kind, subjectId, deviceId, patientId }) => {
  if (kind === 'excursion') {
    return ['SensorDetail', { sensorId: subjectId }];
  }
  return deviceId && kind !== 'fault'
    ? ['DeviceDetail', { deviceId }]
    : ['Patient', { patientId }];
};

const NoticeRow = ({ notice, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismissal = useDismissNotice();
  const { title, body } = formatNotice(notice, t);
  const { icon, tone } = getKindStyle(notice);

  return (
    <View style={styles.container}>
      <ListRow
        icon={icon}
        tone={notice.resolvedAt ? 'neutral' : tone}
        title={title}
        subtitle={body}
        hasChevron={false}
        onPress={() => navigation.navigate(...getRoute(notice))}
        style={styles.row}
      >
        <View style={styles.status}>
          <Typography variant="caption" color="textMuted">
            {formatTimeAgo(notice.createdAt, now)}
          </Typography>
          {notice.resolvedAt && (
            <StatusChip
              icon="check-circle"
              tone="success"
              label={t('sensors.notice.resolved')}
            />
          )}
        </View>
      </ListRow>
      <IconButton
        icon="close"
        variant="plain"
        label={t('sensors.notice.dismiss', { title })}
        disabled={dismissal.isPending}
        onPress={() => dismissal.mutateAsync(notice.id).catch(showErrorToast)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingRight: spacing.xs,
  },
  row: { flex: 1, paddingRight: 0 },
  status: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xxs,
  },
});

export default NoticeRow;
