import AlertDetailScreen from '@screens/alerts/AlertDetailScreen';
import AlertsScreen from '@screens/alerts/AlertsScreen';
import BluetoothButtonScreen from '@screens/alerts/BluetoothButtonScreen';
import RoutingScreen from '@screens/alerts/RoutingScreen';

export const alertRoutes = {
  Alerts: AlertsScreen,
  AlertDetail: AlertDetailScreen,
  Routing: RoutingScreen,
  BluetoothButton: BluetoothButtonScreen,
};
