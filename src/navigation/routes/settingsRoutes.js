import PatientSetupScreen from '@screens/patient/PatientSetupScreen';
import SettingsScreen from '@screens/settings/SettingsScreen';

export const settingsRoutes = {
  Settings: SettingsScreen,
  PatientSetup: PatientSetupScreen,
};
