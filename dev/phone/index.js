// The phone's development entry. `npm run android` and `npm run ios` write stack.json.
import '../../src/device/polyfills.js';
import { connectAuthEmulator, getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createFirebaseServices } from '../../src/api/index.js';
import App from '../../src/App.js';
import {
  createDeviceServices,
  createMediaStore,
  createSecureStore,
} from '../../src/device/index.js';
import { FIREBASE_OPTIONS, getUrls } from '../addresses.js';
import { createBillingClient } from './billingClient.js';
import { modelName, portOffset } from './stack.json';

const urls = getUrls(portOffset);
const device = createDeviceServices();

const { auth, api, firebaseAuth } = createFirebaseServices({
  firebaseConfig: FIREBASE_OPTIONS,
  functionsOrigin: urls.functionsBase,
  persistence: getReactNativePersistence(createSecureStore(device.storage)),
});
connectAuthEmulator(firebaseAuth, urls.auth, { disableWarnings: true });

const services = {
  ...device,
  auth,
  api,
  billingClient: createBillingClient(),
  mediaStore: createMediaStore('local-media'),
  settings: {
    functionsOrigin: urls.functionsBase,
    aiProviderName: modelName ?? 'the local stand-in model',
  },
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
