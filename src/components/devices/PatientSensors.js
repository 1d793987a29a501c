import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePendingDeviceList } from '@api/services/sensors';
import { DEVICE_TYPES } from '@utils/devices';
import { selectPatientSensors } from '@utils/sensors';

import { ListGroup, ListRow } from '../ui';
import NoSensorsState from './NoSensorsState';
import SensorCard from './SensorCard';
import SensorGrid from './SensorGrid';

/** The patient's cards out of `sensors`, and their devices that have not reported yet. */
const PatientSensors = ({ patient, sensors, hasEmptyRow = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: devices = [] } = usePendingDeviceList();

  const patientSensors = selectPatientSensors(sensors, patient.id);
  const pendingDevices = devices.filter(
    device =>
      device.patientId === patient.id &&
      !patientSensors.some(({ deviceId }) => deviceId === device.id),
  );

  if (patientSensors.length + pendingDevices.length === 0) {
    return <NoSensorsState patient={patient} isRow={hasEmptyRow} />;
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
