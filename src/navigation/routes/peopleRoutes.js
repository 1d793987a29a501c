// PLACEHOLDER(shell)
import { Screen } from '@components/ui';

export const peopleRoutes = { People: Screen, InviteMember: Screen };
