import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayout } from '@hooks/useLayout';
import { TAB_NAMES } from '@utils/navigation';
import FloatingTabBar from './FloatingTabBar';
import { memberRoutes } from './routes';

const Tab = createBottomTabNavigator();

const renderBottomBar = tabBarProps => <FloatingTabBar {...tabBarProps} />;
const renderSideBar = tabBarProps => (
  <FloatingTabBar {...tabBarProps} isVertical />
);

const StaffTabNavigator = () => {
  const { isLandscape } = useLayout();
  return (
    <Tab.Navigator
      tabBar={isLandscape ? renderSideBar : renderBottomBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isLandscape ? 'left' : 'bottom',
      }}
    >
      {TAB_NAMES.map(name => (
        <Tab.Screen key={name} name={name} component={memberRoutes[name]} />
      ))}
    </Tab.Navigator>
  );
};

export default StaffTabNavigator;
