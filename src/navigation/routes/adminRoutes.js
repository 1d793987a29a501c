// PLACEHOLDER(admin)
import { Screen } from '@components/ui';

export const adminRoutes = {
  Services: Screen,
  History: Screen,
  Patient: Screen,
  Admin: Screen,
  Profile: Screen,
  SignedInDevices: Screen,
  ChangePassword: Screen,
  DeleteAccount: Screen,
};
