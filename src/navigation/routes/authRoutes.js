// PLACEHOLDER(shell)
import { Screen } from '@components/ui';

export const authRoutes = { SignIn: Screen };
