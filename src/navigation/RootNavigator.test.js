import { Text } from 'react-native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { ROUTES } from '../config/routes.js';
import { useSession } from '../hooks/auth/useSession.js';
import MainNavigator from './MainNavigator.js';
import RootNavigator from './RootNavigator.js';

jest.mock('../hooks/auth/useSession.js', () => ({ useSession: jest.fn() }));
jest.mock('../screens/auth/RestoreScreen.js', () => () => null);
jest.mock('../screens/onboarding/OnboardingScreen.js', () => () => null);
jest.mock('./AccountLifecycle.js', () => () => null);
jest.mock('./MainNavigator.js', () => jest.fn());
jest.mock('./SignInNavigator.js', () => () => null);

const Stack = createNativeStackNavigator();

const RouteName = ({ route }) => <Text>{route.name}</Text>;

MainNavigator.mockImplementation(() => (
  <Stack.Navigator>
    <Stack.Screen name={ROUTES.Tabs} component={RouteName} />
    <Stack.Screen name={ROUTES.Paywall} component={RouteName} />
  </Stack.Navigator>
));

const setStatus = status =>
  useSession.mockReturnValue({ status, user: { uid: 'owner' } });

const renderStatusSequence = ([initialStatus, ...laterStatuses]) => {
  setStatus(initialStatus);
  render(<RootNavigator />);
  for (const status of laterStatuses) {
    setStatus(status);
    screen.rerender(<RootNavigator />);
  }
};

test('the Paywall opens after Onboarding', () => {
  renderStatusSequence(['onboarding', 'ready']);

  expect(screen.getByText(ROUTES.Paywall)).toBeOnTheScreen();
});

test('the Paywall does not open again at the next sign-in', () => {
  renderStatusSequence([
    'onboarding',
    'ready',
    'signedOut',
    'restoring',
    'ready',
  ]);

  expect(screen.getByText(ROUTES.Tabs)).toBeOnTheScreen();
  expect(screen.queryByText(ROUTES.Paywall)).toBeNull();
});
