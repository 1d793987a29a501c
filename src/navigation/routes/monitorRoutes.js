import AccessLogScreen from '@screens/monitor/AccessLogScreen';
import CameraModeScreen from '@screens/monitor/CameraModeScreen';
import LiveViewScreen from '@screens/monitor/LiveViewScreen';
import MonitoringAdminScreen from '@screens/monitor/MonitoringAdminScreen';
import MonitorScreen from '@screens/monitor/MonitorScreen';
import RecordingPlayerScreen from '@screens/monitor/RecordingPlayerScreen';
import RecordingsScreen from '@screens/monitor/RecordingsScreen';

export const monitorRoutes = {
  Monitor: MonitorScreen,
  LiveView: LiveViewScreen,
  Recordings: RecordingsScreen,
  RecordingPlayer: RecordingPlayerScreen,
  MonitoringAdmin: MonitoringAdminScreen,
  CameraAccessLog: AccessLogScreen,
  CameraMode: CameraModeScreen,
};
