import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

export const TAB_NAMES = ['People', 'Alerts', 'Services', 'Settings'];

export const navigationRef = createNavigationContainerRef();

let pendingRoute = null;

const isCurrentRoute = (name, params = {}) => {
  const route = navigationRef.getCurrentRoute();
  return (
    route.name === name &&
    Object.entries(params).every(
      ([key, value]) => route.params?.[key] === value,
    )
  );
};

/** Opens a route or a tab from anywhere. Before the navigator mounts, the last request waits. */
export const navigateTo = (name, params) => {
  if (!navigationRef.isReady()) {
    pendingRoute = { name, params };
  } else if (TAB_NAMES.includes(name)) {
    navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  } else if (!isCurrentRoute(name, params)) {
    // `navigate` would give `params` to an open screen of that name, with its unsaved state.
    navigationRef.dispatch(StackActions.push(name, params));
  }
};

export const openPendingRoute = () => {
  const route = pendingRoute;
  pendingRoute = null;
  if (route) {
    navigateTo(route.name, route.params);
  }
};
