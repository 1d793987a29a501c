import { createNavigationContainerRef } from '@react-navigation/native';

export const TAB_NAMES = ['People', 'Alerts', 'Services', 'Settings'];

export const navigationRef = createNavigationContainerRef();

let pendingRoute = null;

/** Opens a route or a tab from anywhere. Before the navigator mounts, the last request waits. */
export const navigateTo = (name, params) => {
  if (!navigationRef.isReady()) {
    pendingRoute = { name, params };
  } else if (TAB_NAMES.includes(name)) {
    navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  } else {
    navigationRef.navigate(name, params);
  }
};

export const openPendingRoute = () => {
  const route = pendingRoute;
  pendingRoute = null;
  if (route) {
    navigateTo(route.name, route.params);
  }
};
