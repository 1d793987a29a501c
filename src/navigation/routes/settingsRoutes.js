// PLACEHOLDER(shell)
import { Screen } from '@components/ui';

export const settingsRoutes = { Settings: Screen, PatientSetup: Screen };
