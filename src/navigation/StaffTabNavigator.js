import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TAB_NAMES } from '@utils/navigation';
import FloatingTabBar from './FloatingTabBar';
import { memberRoutes } from './routes';

const Tab = createBottomTabNavigator();

const renderTabBar = tabBarProps => <FloatingTabBar {...tabBarProps} />;

const StaffTabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    {TAB_NAMES.map(name => (
      <Tab.Screen key={name} name={name} component={memberRoutes[name]} />
    ))}
  </Tab.Navigator>
);

export default StaffTabNavigator;
