import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow, Typography } from '@components/ui';
import { useServerNow } from '@hooks/useServerNow';
import { DEVICE_TYPES, formatBatteryLevel } from '@utils/devices';
import { formatTimeAgo } from '@utils/time';

import DeviceWarning from './DeviceWarning';

const HIGH_BATTERY_PERCENT = 70;

const getBatteryIcon = ({ isBatteryLow, batteryPercent }) => {
  if (isBatteryLow) {
    return 'battery-low';
  }
  return batteryPercent >= HIGH_BATTERY_PERCENT
    ? 'battery-high'
    : 'battery-medium';
};

const DeviceRow = ({ device, onPress }) => {
  const { t } = useTranslation();
  const now = useServerNow(10_000);
  const { icon, tone } = DEVICE_TYPES[device.type];
  const level = formatBatteryLevel(device);
  const batteryColor = device.isBatteryLow ? 'warning' : 'textMuted';

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={device.label}
      subtitle={
        device.lastSeenAt
          ? t('devices.status.seen', {
              timeAgo: formatTimeAgo(device.lastSeenAt, now),
            })
          : t('devices.status.neverSeen')
      }
      accessory={
        level && (
          <View
            role="img"
            aria-label={t('devices.status.battery', { level })}
            style={styles.battery}
          >
            <Icon
              name={getBatteryIcon(device)}
              size={18}
              color={batteryColor}
            />
            <Typography variant="small" color={batteryColor}>
              {level}
            </Typography>
          </View>
        )
      }
      hasChevron
      onPress={onPress}
    >
      <DeviceWarning device={device} now={now} />
    </ListRow>
  );
};

const styles = StyleSheet.create({
  battery: { alignItems: 'center', flexDirection: 'row' },
});

export default DeviceRow;
