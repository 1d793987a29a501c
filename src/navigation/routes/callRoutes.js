// PLACEHOLDER(calls-app)
import { Screen } from '@components/ui';

export const callRoutes = { AutoAnswerRules: Screen };
