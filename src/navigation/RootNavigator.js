import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import GroupSetupScreen from '@screens/auth/GroupSetupScreen';
import PatientHomeScreen from '@screens/patient/PatientHomeScreen';
import { usePreferenceStore } from '@store/preferenceStore';
import { useSessionStore } from '@store/sessionStore';
import { colors } from '@theme';
import { navigationRef, openPendingRoute, TAB_NAMES } from '@utils/navigation';
import { memberRoutes } from './routes';
import { authRoutes } from './routes/authRoutes';
import StaffTabNavigator from './StaffTabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    primary: colors.primary,
  },
};
const SCREEN_ORIENTATIONS = {
  auto: 'default',
  portrait: 'portrait_up',
  landscape: 'landscape',
};

const stackRoutes = Object.fromEntries(
  Object.entries(memberRoutes).filter(([name]) => !TAB_NAMES.includes(name)),
);

/** The first route of each stage is its home screen. */
const ROUTES_BY_STAGE = {
  signedOut: authRoutes,
  withoutGroup: {
    GroupSetup: GroupSetupScreen,
    DeleteAccount: memberRoutes.DeleteAccount,
  },
  patient: { PatientHome: PatientHomeScreen, ...stackRoutes },
  staff: { Tabs: StaffTabNavigator, ...stackRoutes },
};

const selectStage = ({ token, member }) =>
  token ? (member?.role ?? 'withoutGroup') : 'signedOut';

const RootNavigator = () => {
  const stage = useSessionStore(selectStage);
  const orientation = usePreferenceStore(state => state.orientation);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={openPendingRoute}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          orientation: SCREEN_ORIENTATIONS[orientation],
        }}
      >
        {Object.entries(ROUTES_BY_STAGE[stage]).map(([name, component]) => (
          <Stack.Screen
            key={name}
            navigationKey={stage}
            name={name}
            component={component}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
