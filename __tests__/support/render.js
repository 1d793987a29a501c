import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import AppProviders from '@components/app/AppProviders';
import DialogHost from '@components/app/DialogHost';
import ToastHost from '@components/app/ToastHost';
import { useConnectionStore } from '@store/connectionStore';
import { setSession } from '@store/sessionStore';
import { navigationRef } from '@utils/navigation';
import { buildAdmin, buildSession } from './factories';
import { createFakeAdapters } from './fakes';
import { stubApi } from './stubApi';

const Stack = createNativeStackNavigator();
const PreviousScreen = () => null;

/**
 * Renders `Component` as the second screen of a stack, signed in as `member` (null for signed out),
 * with the API answered from `api` (see stubApi). `navigations` lists the routes that it opens.
 */
export const renderScreen = (
  Component,
  {
    routeName = 'Subject',
    params,
    member = buildAdmin(),
    api = {},
    adapters = createFakeAdapters(),
    controllers = {},
    isConnected = true,
  } = {},
) => {
  const requests = stubApi(api);
  const navigations = [];
  if (member) {
    setSession(buildSession(member));
  }
  useConnectionStore.setState({ isConnected, hasSocketFailed: !isConnected });

  const view = render(
    <AppProviders adapters={adapters} controllers={controllers}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{
          routes: [{ name: 'Previous' }, { name: routeName, params }],
        }}
        onUnhandledAction={({ payload }) =>
          navigations.push({ name: payload?.name, params: payload?.params })
        }
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name={routeName} component={Component} />
        </Stack.Navigator>
      </NavigationContainer>
      <DialogHost />
      <ToastHost />
    </AppProviders>,
  );
  return { ...view, adapters, member, navigations, requests };
};

export const renderElement = (element, options) =>
  renderScreen(() => element, options);
