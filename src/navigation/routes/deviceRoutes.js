// PLACEHOLDER(devices)
import { Screen } from '@components/ui';

export const deviceRoutes = {
  Devices: Screen,
  AddDevice: Screen,
  GatewayKeys: Screen,
  Sensors: Screen,
};
