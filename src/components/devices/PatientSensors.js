import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePendingDeviceList } from '@api/services/sensors';
import { useCurrentMember } from '@store/sessionStore';
import { DEVICE_TYPES } from '@utils/devices';
import { getShortName } from '@utils/names';
import { selectPatientSensors } from '@utils/sensors';

import { EmptyState, ListGroup, ListRow } from '../ui';
import SensorCard from './SensorCard';
import SensorGrid from './SensorGrid';

/** The patient's cards out of `sensors`, and their devices that have not reported yet. */
const PatientSensors = ({ patient, sensors }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentMember()?.isAdmin;
  const { data: devices = [] } = usePendingDeviceList();

  const patientSensors = selectPatientSensors(sensors, patient.id);
  const pendingDevices = devices.filter(
    device =>
      device.patientId === patient.id &&
      !patientSensors.some(({ deviceId }) => deviceId === device.id),
  );
  const addSensor = () =>
    navigation.navigate('AddDevice', { patientId: patient.id, type: 'vital' });

  if (patientSensors.length + pendingDevices.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="access-point"
        title={t('sensors.list.emptyTitle')}
        message={t(
          isAdmin ? 'sensors.list.emptyAdmin' : 'sensors.list.emptyStaff',
          {
            name: getShortName(patient.displayName),
          },
        )}
        actionLabel={t('sensors.list.add')}
        onAction={isAdmin ? addSensor : undefined}
      />
    );
  }
  return (
    <>
      {patientSensors.length > 0 && (
        <SensorGrid>
          {patientSensors.map(sensor => (
            <SensorCard
              key={sensor.id}
              sensor={sensor}
              hasDeviceLabel={patientSensors.some(
                other => other !== sensor && other.kind === sensor.kind,
              )}
              onPress={() =>
                navigation.navigate('SensorDetail', { sensorId: sensor.id })
              }
            />
          ))}
        </SensorGrid>
      )}
      {pendingDevices.length > 0 && (
        <ListGroup>
          {pendingDevices.map(device => (
            <ListRow
              key={device.id}
              icon={DEVICE_TYPES[device.type].icon}
              tone="neutral"
              title={device.label}
              subtitle={t('sensors.list.waiting')}
              onPress={() =>
                navigation.navigate('DeviceDetail', { deviceId: device.id })
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
};

export default PatientSensors;
