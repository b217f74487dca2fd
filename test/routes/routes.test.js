// Mounts every route with each platform's components and the phone adapters.
import '../native/hermesGlobals.js';
import '../../src/device/polyfills.js';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import {
  DialogProvider,
  SnackbarProvider,
} from '../../src/components/index.js';
import { ROUTES } from '../../src/config/routes.js';
import { ServicesContext } from '../../src/context/index.js';
import {
  createBillingClient,
  createDeviceServices,
  createMediaStore,
} from '../../src/device/index.js';
import MainNavigator from '../../src/navigation/MainNavigator.js';
import SignInNavigator from '../../src/navigation/SignInNavigator.js';
import OnboardingScreen from '../../src/screens/onboarding/OnboardingScreen.js';
import { saveClient } from '../../src/services/clients/index.js';
import { markSent } from '../../src/services/documents/index.js';
import { connectivityChanged } from '../../src/store/index.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { createTestStore, saveTestDocument } from '../support/testStore.js';
import { listNativeViolations } from './listNativeViolations.js';

const SETTLE_DURATION_MS = 500;

const SIGN_IN_ROUTES = [ROUTES.Welcome, ROUTES.OneTimeCode];
const TAB_ROUTES = [
  ROUTES.Dashboard,
  ROUTES.Documents,
  ROUTES.Clients,
  ROUTES.Settings,
];

// Text that each route renders once its data has loaded.
const EXPECTED_TEXTS = {
  Welcome: 'Forgot password?',
  OneTimeCode: 'Check your email',
  ConfirmEmail: 'Email me a code',
  Tabs: 'Recent',
  Dashboard: 'Recent',
  Documents: 'Ann Lee',
  Clients: 'Ben Ortiz',
  Settings: 'Sign out',
  BusinessSettings: 'Business name',
  TaxSettings: 'Tax rate',
  PaymentSettings: 'Payment link',
  NumberingSettings: 'Next number',
  LegalSettings: 'Legal note',
  StyleSettings: 'Template',
  DeleteAccount: 'Delete my account',
  NewDocument: 'Start blank',
  Editor: 'Subtotal',
  DocumentDetail: 'Subtotal',
  Preview: 'Export',
  Paywall: 'Restore purchases',
  ClientDetail: 'Ben Ortiz',
  ClientForm: 'Edit client',
  Reports: 'Invoiced',
  PriceBook: 'Paint hallway',
  ImportData: 'Choose a file',
  ExportData: 'Full copy',
};

// The real sheet needs native view handles, which the test renderer lacks.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.useFakeTimers();

const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

const advanceTimers = () =>
  act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));

const createAccount = async () => {
  const { store, services } = await createTestStore({
    services: {
      ...createDeviceServices(),
      storage: createMemoryStorage(),
      billingClient: createBillingClient(),
      mediaStore: createMediaStore('media'),
      settings: { aiProviderName: 'Example AI' },
    },
  });
  store.dispatch(connectivityChanged(true));
  const client = await store.dispatch(saveClient({ name: 'Ben Ortiz' }));
  const draft = await saveTestDocument(store);
  const sentInvoice = await saveTestDocument(store);
  await store.dispatch(markSent(sentInvoice.id, { channel: 'manual' }));
  return { store, services, client, draft, sentInvoice };
};

const renderRoot = async (Root, { store, services }, initialState) => {
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <QueryClientProvider client={new QueryClient()}>
            <SnackbarProvider>
              <NavigationContainer initialState={initialState}>
                <DialogProvider>
                  <Root />
                </DialogProvider>
              </NavigationContainer>
            </SnackbarProvider>
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await advanceTimers();
};

const renderRoute = async name => {
  const account = await createAccount();
  const { client, draft, sentInvoice } = account;
  const params = {
    clientId: client.id,
    documentId: name === ROUTES.Editor ? draft.id : sentInvoice.id,
    email: 'ann@example.test',
    kind: 'prices',
  };
  const route = TAB_ROUTES.includes(name)
    ? { name: ROUTES.Tabs, params: { screen: name } }
    : { name, params };
  const Root = SIGN_IN_ROUTES.includes(name) ? SignInNavigator : MainNavigator;
  await renderRoot(Root, account, { routes: [route] });
};

const pressButton = async name => {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await advanceTimers();
};

const expectValidRender = expectedText => {
  expect(
    screen.queryAllByText(expectedText, { includeHiddenElements: true }),
  ).not.toHaveLength(0);
  expect(listNativeViolations(screen.toJSON())).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn).not.toHaveBeenCalled();
};

test.each(Object.values(ROUTES))('renders the %s route', async name => {
  await renderRoute(name);

  expectValidRender(EXPECTED_TEXTS[name]);
});

test('renders Onboarding', async () => {
  await renderRoot(OnboardingScreen, await createAccount());

  expectValidRender('Your business');
});

test.each([
  [ROUTES.Dashboard, [/^Sync status/], 'Last synced'],
  [ROUTES.NewDocument, [/^(Find or add|Add a client)$/], 'New client'],
  [ROUTES.Editor, [/Paint hallway/], 'Unit price'],
  [ROUTES.Editor, ['Quick entry'], 'Items and prices'],
  [ROUTES.Editor, ['Markup'], 'Apply to'],
  [ROUTES.Editor, ['Ask for a change'], 'Show changes'],
  [ROUTES.DocumentDetail, [/^Record/], 'Method'],
  [ROUTES.Preview, ['Export'], 'Mobile PDF'],
  [ROUTES.Preview, ['Send', /Email/], 'Subject'],
  [ROUTES.PriceBook, ['Add a price'], 'Save price'],
  [ROUTES.TaxSettings, [/^Currency/], 'EUR'],
  [ROUTES.ClientDetail, ['Delete client'], 'Cancel'],
])(
  'renders the %s route after pressing %p',
  async (name, buttonNames, expectedText) => {
    await renderRoute(name);

    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    expectValidRender(expectedText);
  },
);
