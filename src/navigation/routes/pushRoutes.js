// PLACEHOLDER(native)
import { Screen } from '@components/ui';

export const pushRoutes = { Reachability: Screen };
