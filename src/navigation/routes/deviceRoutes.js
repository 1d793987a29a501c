import AddDeviceScreen from '@screens/devices/AddDeviceScreen';
import DeviceDetailScreen from '@screens/devices/DeviceDetailScreen';
import DevicesScreen from '@screens/devices/DevicesScreen';
import GatewayKeysScreen from '@screens/devices/GatewayKeysScreen';
import SensorDetailScreen from '@screens/sensors/SensorDetailScreen';
import SensorsScreen from '@screens/sensors/SensorsScreen';

export const deviceRoutes = {
  Devices: DevicesScreen,
  DeviceDetail: DeviceDetailScreen,
  AddDevice: AddDeviceScreen,
  GatewayKeys: GatewayKeysScreen,
  Sensors: SensorsScreen,
  SensorDetail: SensorDetailScreen,
};
