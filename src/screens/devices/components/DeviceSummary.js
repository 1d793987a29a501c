import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StatisticRow from '@components/devices/StatisticRow';
import { Card, IconTile, Typography } from '@components/ui';
import { useServerNow } from '@hooks/useServerNow';
import { colors, spacing } from '@theme';
import {
  DEVICE_TYPES,
  formatBatteryLevel,
  isGatewayDeviceType,
} from '@utils/devices';
import { formatTimeAgo } from '@utils/time';

import DeviceWarning from './DeviceWarning';

const DeviceSummary = ({ device }) => {
  const { t } = useTranslation();
  const now = useServerNow(10_000);
  const { icon, tone, isButton } = DEVICE_TYPES[device.type];
  const formatAge = time =>
    time ? formatTimeAgo(time, now) : t('devices.detail.never');
  const statistics = [
    {
      label: t('devices.detail.lastSeen'),
      value: formatAge(device.lastSeenAt),
    },
    { label: t('devices.detail.battery'), value: formatBatteryLevel(device) },
    {
      label: t('devices.detail.lastTest'),
      value: isButton && formatAge(device.testedAt),
    },
  ];

  return (
    <Card>
      <View style={styles.identity}>
        <IconTile icon={icon} tone={tone} size={56} />
        <View style={styles.texts}>
          <Typography variant="heading">
            {t(`devices.type.${device.type}`)}
          </Typography>
          {isGatewayDeviceType(device.type) && (
            <Typography variant="small" color="textMuted" selectable>
              {device.externalId}
            </Typography>
          )}
          <DeviceWarning device={device} now={now} />
        </View>
      </View>
      <StatisticRow statistics={statistics.filter(({ value }) => value)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingBottom: spacing.lg,
  },
  texts: { flex: 1 },
});

export default DeviceSummary;
