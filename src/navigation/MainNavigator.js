import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../config/routes.js';
import ConfirmEmailScreen from '../screens/auth/ConfirmEmailScreen.js';
import PaywallScreen from '../screens/billing/PaywallScreen.js';
import ClientDetailScreen from '../screens/clients/ClientDetailScreen.js';
import ClientFormScreen from '../screens/clients/ClientFormScreen.js';
import NewDocumentScreen from '../screens/capture/NewDocumentScreen.js';
import BusinessSettingsScreen from '../screens/settings/BusinessSettingsScreen.js';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen.js';
import LegalSettingsScreen from '../screens/settings/LegalSettingsScreen.js';
import NumberingSettingsScreen from '../screens/settings/NumberingSettingsScreen.js';
import PaymentSettingsScreen from '../screens/settings/PaymentSettingsScreen.js';
import StyleSettingsScreen from '../screens/settings/StyleSettingsScreen.js';
import TaxSettingsScreen from '../screens/settings/TaxSettingsScreen.js';
import DocumentDetailScreen from '../screens/documents/DocumentDetailScreen.js';
import PreviewScreen from '../screens/sending/PreviewScreen.js';
import EditorScreen from '../screens/editor/EditorScreen.js';
import PriceBookScreen from '../screens/prices/PriceBookScreen.js';
import ExportDataScreen from '../screens/exchange/ExportDataScreen.js';
import ImportDataScreen from '../screens/exchange/ImportDataScreen.js';
import ReportsScreen from '../screens/reports/ReportsScreen.js';
import { scopeActionsToSource } from './scopeActionsToSource.js';
import TabNavigator from './TabNavigator.js';
import { useStackOptions } from './useStackOptions.js';

const Stack = createNativeStackNavigator();

const MainNavigator = () => {
  const { screenOptions, slideUpOptions } = useStackOptions();

  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      UNSTABLE_router={scopeActionsToSource}
    >
      <Stack.Screen name={ROUTES.Tabs} component={TabNavigator} />
      <Stack.Screen name={ROUTES.ClientDetail} component={ClientDetailScreen} />
      <Stack.Screen
        name={ROUTES.BusinessSettings}
        component={BusinessSettingsScreen}
      />
      <Stack.Screen
        name={ROUTES.DeleteAccount}
        component={DeleteAccountScreen}
      />
      <Stack.Screen
        name={ROUTES.LegalSettings}
        component={LegalSettingsScreen}
      />
      <Stack.Screen
        name={ROUTES.NumberingSettings}
        component={NumberingSettingsScreen}
      />
      <Stack.Screen
        name={ROUTES.PaymentSettings}
        component={PaymentSettingsScreen}
      />
      <Stack.Screen
        name={ROUTES.StyleSettings}
        component={StyleSettingsScreen}
      />
      <Stack.Screen name={ROUTES.TaxSettings} component={TaxSettingsScreen} />
      <Stack.Screen
        name={ROUTES.DocumentDetail}
        component={DocumentDetailScreen}
      />
      <Stack.Screen name={ROUTES.Preview} component={PreviewScreen} />
      <Stack.Screen name={ROUTES.Editor} component={EditorScreen} />
      <Stack.Screen name={ROUTES.PriceBook} component={PriceBookScreen} />
      <Stack.Screen name={ROUTES.Reports} component={ReportsScreen} />
      <Stack.Screen name={ROUTES.ImportData} component={ImportDataScreen} />
      <Stack.Screen name={ROUTES.ExportData} component={ExportDataScreen} />
      <Stack.Group screenOptions={slideUpOptions}>
        <Stack.Screen name={ROUTES.ClientForm} component={ClientFormScreen} />
        <Stack.Screen name={ROUTES.NewDocument} component={NewDocumentScreen} />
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
