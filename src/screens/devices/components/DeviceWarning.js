import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusChip } from '@components/ui';
import { useUnresolvedNotice } from '@hooks/useUnresolvedNotice';
import { spacing } from '@theme';

const CHIP_STYLES = {
  testing: { icon: 'timer-sand', tone: 'held' },
  offline: { icon: 'wifi-off', tone: 'warning' },
  silence: { icon: 'access-point-off', tone: 'warning' },
  lowBattery: { icon: 'battery-alert-variant-outline', tone: 'warning' },
};

/** The chip of a device's most important abnormal state, if it has one. */
const DeviceWarning = ({ device, now }) => {
  const { t } = useTranslation();
  const notice = useUnresolvedNotice(device.id, ['offline', 'silence']);
  const status = [
    Date.parse(device.testExpiresAt) > now && 'testing',
    notice?.kind,
    device.isBatteryLow && 'lowBattery',
  ].find(Boolean);

  return status ? (
    <StatusChip
      {...CHIP_STYLES[status]}
      label={t(`devices.status.${status}`)}
      style={styles.chip}
    />
  ) : null;
};

const styles = StyleSheet.create({
  chip: { marginTop: spacing.xs },
});

export default DeviceWarning;
