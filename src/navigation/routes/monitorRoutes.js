// PLACEHOLDER(monitoring)
import { Screen } from '@components/ui';

export const monitorRoutes = {
  Monitor: Screen,
  Recordings: Screen,
  MonitoringAdmin: Screen,
  CameraMode: Screen,
};
