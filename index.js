// The release entry. Babel inlines the '@env' settings from .env.release.
import './src/device/polyfills.js';
import {
  AI_PROVIDER_NAME,
  FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID,
  FUNCTIONS_ORIGIN,
} from '@env';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createFirebaseServices } from './src/api/index.js';
import App from './src/App.js';
import {
  createBillingClient,
  createDeviceServices,
  createMediaStore,
  createSecureStore,
} from './src/device/index.js';

const device = createDeviceServices();

const { auth, api } = createFirebaseServices({
  firebaseConfig: { apiKey: FIREBASE_API_KEY, projectId: FIREBASE_PROJECT_ID },
  functionsOrigin: FUNCTIONS_ORIGIN,
  persistence: getReactNativePersistence(createSecureStore(device.storage)),
});

const services = {
  ...device,
  auth,
  api,
  billingClient: createBillingClient(),
  mediaStore: createMediaStore('media'),
  settings: {
    functionsOrigin: FUNCTIONS_ORIGIN,
    aiProviderName: AI_PROVIDER_NAME,
  },
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
