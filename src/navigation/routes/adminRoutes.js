import ChangePasswordScreen from '@screens/account/ChangePasswordScreen';
import DeleteAccountScreen from '@screens/account/DeleteAccountScreen';
import ProfileScreen from '@screens/account/ProfileScreen';
import SignedInDevicesScreen from '@screens/account/SignedInDevicesScreen';
import AdminScreen from '@screens/admin/AdminScreen';
import MemberAdminScreen from '@screens/admin/MemberAdminScreen';
import MembersScreen from '@screens/admin/MembersScreen';
import CallDetailScreen from '@screens/history/CallDetailScreen';
import HistoryScreen from '@screens/history/HistoryScreen';
import PatientDetailScreen from '@screens/patientDetail/PatientDetailScreen';
import ServicesScreen from '@screens/services/ServicesScreen';

export const adminRoutes = {
  Services: ServicesScreen,
  History: HistoryScreen,
  CallDetail: CallDetailScreen,
  Patient: PatientDetailScreen,
  Admin: AdminScreen,
  Members: MembersScreen,
  MemberAdmin: MemberAdminScreen,
  Profile: ProfileScreen,
  SignedInDevices: SignedInDevicesScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};
