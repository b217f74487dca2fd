import { useState } from 'react';
import { NavigationContainer } from '@react-navigation/native';
import { DialogProvider } from '../components/index.js';
import { ROUTES } from '../config/routes.js';
import { useSession } from '../hooks/auth/useSession.js';
import LaunchScreen from '../screens/auth/LaunchScreen.js';
import NewPasswordScreen from '../screens/auth/NewPasswordScreen.js';
import RestoreScreen from '../screens/auth/RestoreScreen.js';
import StorageErrorScreen from '../screens/auth/StorageErrorScreen.js';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen.js';
import { useTheme } from '../theme/index.js';
import AccountLifecycle from './AccountLifecycle.js';
import { createNavigationTheme } from './createNavigationTheme.js';
import MainNavigator from './MainNavigator.js';
import SignInNavigator from './SignInNavigator.js';

const ROOTS_BY_STATUS = {
  starting: LaunchScreen,
  signedOut: SignInNavigator,
  newPassword: NewPasswordScreen,
  restoring: RestoreScreen,
  onboarding: OnboardingScreen,
  ready: MainNavigator,
  failed: StorageErrorScreen,
};

const OPEN_ACCOUNT_STATUSES = ['restoring', 'onboarding', 'ready'];

const STATE_AFTER_ONBOARDING = {
  routes: [
    { name: ROUTES.Tabs },
    { name: ROUTES.Paywall, params: { reason: 'onboarding' } },
  ],
};

const RootNavigator = () => {
  const theme = useTheme();
  const { status, user } = useSession();
  const [transition, setTransition] = useState({ from: null, to: status });

  if (transition.to !== status) {
    setTransition({ from: transition.to, to: status });
  }

  const Root = ROOTS_BY_STATUS[status];
  const isAfterOnboarding =
    transition.from === 'onboarding' && status === 'ready';

  // The key discards the routes, sheets and dialogs of the previous session.
  return (
    <>
      {OPEN_ACCOUNT_STATUSES.includes(status) && (
        <AccountLifecycle key={user.uid} />
      )}
      <NavigationContainer
        key={`${status}/${user?.uid}`}
        theme={createNavigationTheme(theme)}
        initialState={isAfterOnboarding ? STATE_AFTER_ONBOARDING : undefined}
      >
        <DialogProvider>
          <Root />
        </DialogProvider>
      </NavigationContainer>
    </>
  );
};

export default RootNavigator;
