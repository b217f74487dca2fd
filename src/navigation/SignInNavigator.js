import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../config/routes.js';
import OneTimeCodeScreen from '../screens/auth/OneTimeCodeScreen.js';
import WelcomeScreen from '../screens/auth/WelcomeScreen.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createNativeStackNavigator();

const SignInNavigator = () => {
  const { screenOptions } = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name={ROUTES.Welcome} component={WelcomeScreen} />
      <Stack.Screen name={ROUTES.OneTimeCode} component={OneTimeCodeScreen} />
    </Stack.Navigator>
  );
};

export default SignInNavigator;
