import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../config/routes.js';
import ConfirmEmailScreen from '../screens/auth/ConfirmEmailScreen.js';
import PaywallScreen from '../screens/billing/PaywallScreen.js';
import TabNavigator from './TabNavigator.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createNativeStackNavigator();

const MainNavigator = () => {
  const { screenOptions, slideUpOptions } = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name={ROUTES.Tabs} component={TabNavigator} />
      <Stack.Group screenOptions={slideUpOptions}>
        <Stack.Screen
          name={ROUTES.ConfirmEmail}
          component={ConfirmEmailScreen}
        />
        <Stack.Screen name={ROUTES.Paywall} component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default MainNavigator;
