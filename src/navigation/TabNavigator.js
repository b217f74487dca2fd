import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from '../config/routes.js';
import ClientsScreen from '../screens/clients/ClientsScreen.js';
import DashboardScreen from '../screens/dashboard/DashboardScreen.js';
import DocumentsScreen from '../screens/documents/DocumentsScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import TabBar from './TabBar.js';
import { useListTabOptions } from './useListTabOptions.js';

const Tabs = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const TabNavigator = () => {
  const listTabOptions = useListTabOptions();

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name={ROUTES.Dashboard} component={DashboardScreen} />
      <Tabs.Screen
        name={ROUTES.Documents}
        component={DocumentsScreen}
        options={listTabOptions}
      />
      <Tabs.Screen
        name={ROUTES.Clients}
        component={ClientsScreen}
        options={listTabOptions}
      />
      <Tabs.Screen name={ROUTES.Settings} component={SettingsScreen} />
    </Tabs.Navigator>
  );
};

export default TabNavigator;
