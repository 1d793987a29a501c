import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnknownDeviceList } from '@api/services/devices';
import SignalBadge from '@components/devices/SignalBadge';
import {
  CheckRow,
  ListGroup,
  ListRow,
  QueryState,
  SkeletonList,
} from '@components/ui';
import { useServerNow } from '@hooks/useServerNow';
import { formatTimeAgo } from '@utils/time';

/** Offers the unknown devices that the gateways heard recently. */
const PairingList = ({ isButton, selectedId, onSelect }) => {
  const { t } = useTranslation();
  const unknownDevicesQuery = useUnknownDeviceList();
  const now = useServerNow();

  const describeSignal = ({ lastPressedAt, lastSeenAt }) =>
    t(lastPressedAt ? 'devices.pairing.pressed' : 'devices.pairing.heard', {
      timeAgo: formatTimeAgo(lastPressedAt ?? lastSeenAt, now),
    });

  return (
    <QueryState
      query={unknownDevicesQuery}
      skeleton={<SkeletonList rowCount={1} />}
      isCompact
    >
      {devices => (
        <ListGroup>
          <ListRow
            leading={
              <View style={styles.badge}>
                <SignalBadge
                  icon="access-point"
                  tone="primary"
                  size={40}
                  isPulsing
                />
              </View>
            }
            title={t(
              isButton
                ? 'devices.pairing.buttonTitle'
                : 'devices.pairing.sensorTitle',
            )}
            subtitle={t('devices.pairing.hint')}
          />
          {devices.map(device => (
            <CheckRow
              key={device.externalId}
              icon={
                device.lastPressedAt ? 'gesture-tap-button' : 'signal-variant'
              }
              tone={device.lastPressedAt ? 'success' : 'neutral'}
              title={device.externalId}
              subtitle={describeSignal(device)}
              isChecked={device.externalId === selectedId}
              onPress={() => onSelect(device.externalId)}
            />
          ))}
        </ListGroup>
      )}
    </QueryState>
  );
};

const styles = StyleSheet.create({
  // Cancels the room for the rings, so that the badge aligns with the rows' icons.
  badge: { margin: -10 },
});

export default PairingList;
