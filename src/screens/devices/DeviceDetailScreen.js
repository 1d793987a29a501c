import { useTranslation } from 'react-i18next';

import { useDevice } from '@api/services/devices';
import { useMember } from '@api/services/members';
import { EmptyState, QueryState, Screen } from '@components/ui';
import { useCurrentMember } from '@store/sessionStore';
import { DEVICE_TYPES } from '@utils/devices';

import ButtonTest from './components/ButtonTest';
import DeviceSettings from './components/DeviceSettings';
import DeviceSummary from './components/DeviceSummary';
import RemoveDeviceRow from './components/RemoveDeviceRow';

const DeviceDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember()?.isAdmin;
  const deviceQuery = useDevice(route.params.deviceId);
  const patient = useMember(deviceQuery.data?.patientId).data;

  return (
    <Screen
      title={deviceQuery.data?.label ?? t('devices.list.title')}
      eyebrow={patient?.displayName}
      aside={
        isAdmin &&
        deviceQuery.data && <DeviceSummary device={deviceQuery.data} />
      }
      onRefresh={deviceQuery.refetch}
    >
      <QueryState
        query={deviceQuery}
        isEmpty={device => !device}
        empty={
          <EmptyState
            icon="access-point-off"
            tone="neutral"
            title={t('devices.detail.removedTitle')}
            message={t('devices.detail.removedMessage')}
            actionLabel={t('common.close')}
            onAction={() => navigation.goBack()}
          />
        }
      >
        {device =>
          isAdmin ? (
            <>
              {DEVICE_TYPES[device.type].isButton && (
                <ButtonTest device={device} />
              )}
              <DeviceSettings device={device} />
              <RemoveDeviceRow
                device={device}
                onRemoved={() => navigation.goBack()}
              />
            </>
          ) : (
            <DeviceSummary device={device} />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default DeviceDetailScreen;
