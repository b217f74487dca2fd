import './configureTestingLibrary.js';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  DialogProvider,
  SnackbarProvider,
} from '../../src/components/index.js';
import { ServicesContext } from '../../src/context/index.js';
import { ThemeProvider } from '../../src/theme/index.js';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` inside the providers that the shared components need. */
export const renderWithProviders = (element, { services = {} } = {}) => {
  const Providers = ({ children }) => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
          <ThemeProvider>
            <SnackbarProvider>
              <NavigationContainer>
                <DialogProvider>{children}</DialogProvider>
              </NavigationContainer>
            </SnackbarProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );

  return render(element, { wrapper: Providers });
};
