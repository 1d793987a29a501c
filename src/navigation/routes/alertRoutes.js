// PLACEHOLDER(emergencies)
import { Screen } from '@components/ui';

export const alertRoutes = {
  Alerts: Screen,
  AlertDetail: Screen,
  Routing: Screen,
  BluetoothButton: Screen,
};
