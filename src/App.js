import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary, SnackbarProvider } from './components/index.js';
import { ServicesContext } from './context/index.js';
import { usePreferences } from './hooks/profile/usePreferences.js';
import RootNavigator from './navigation/RootNavigator.js';
import { startSession } from './services/session/index.js';
import { createAppStore } from './store/index.js';
import { ThemeProvider, useTheme } from './theme/index.js';

// By default an offline call pauses and runs later; ours must fail at once.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

const ThemedStatusBar = () => {
  const isDark = useTheme().colorScheme === 'dark';

  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
};

const ThemedApp = () => {
  const { appearance } = usePreferences();

  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      <SnackbarProvider>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </SnackbarProvider>
    </ThemeProvider>
  );
};

const App = ({ services }) => {
  const [store] = useState(() => createAppStore(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => store.dispatch(startSession()), [store]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemedApp />
            </SafeAreaProvider>
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
};

export default App;
