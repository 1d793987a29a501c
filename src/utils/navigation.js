import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

export const TAB_NAMES = ['People', 'Alerts', 'Services', 'Settings'];

// Every answered emergency opens one, and its note is kept in a store, so none is left stacked.
const REPLACEABLE_ROUTE_NAME = 'AlertDetail';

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

const canReplaceCurrentRoute = name =>
  name === REPLACEABLE_ROUTE_NAME && isCurrentRoute(name);

/** Opens a route or a tab from anywhere. Before the navigator mounts, the last request waits. */
export const navigateTo = (name, params) => {
  if (!navigationRef.isReady()) {
    pendingRoute = { name, params };
  } else if (TAB_NAMES.includes(name)) {
    navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  } else if (!isCurrentRoute(name, params)) {
    // `navigate` would give `params` to an open screen of that name, with its unsaved state.
    const createAction = canReplaceCurrentRoute(name)
      ? StackActions.replace
      : StackActions.push;
    navigationRef.dispatch(createAction(name, params));
  }
};

export const openPendingRoute = () => {
  const route = pendingRoute;
  pendingRoute = null;
  if (route) {
    navigateTo(route.name, route.params);
  }
};
