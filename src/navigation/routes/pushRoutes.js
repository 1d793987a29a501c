import ReachabilityScreen from '@screens/reachability/ReachabilityScreen';

export const pushRoutes = { Reachability: ReachabilityScreen };
