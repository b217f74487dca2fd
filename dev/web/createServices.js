import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { connectAuthEmulator, indexedDBLocalPersistence } from 'firebase/auth';
import { createFirebaseServices } from '../../src/api/index.js';
import { FIREBASE_OPTIONS } from '../addresses.js';
import { postJson } from '../http/postJson.js';
import { signInAfterSignUp } from './signInAfterSignUp.js';
import { modelName, urls } from './stack.js';
import { createBillingClient } from './standIns/billingClient.js';
import { blockInAirplaneMode, connectivity } from './standIns/connectivity.js';
import DatePicker from './standIns/DatePicker.js';
import { filePicker } from './standIns/filePicker.js';
import { files } from './standIns/files.js';
import HtmlView from './standIns/HtmlView.js';
import { images } from './standIns/images.js';
import { locale } from './standIns/locale.js';
import { mediaStore } from './standIns/mediaStore.js';
import { pageImages } from './standIns/pageImages.js';
import { permissions } from './standIns/permissions.js';
import { photos } from './standIns/photos.js';
import { recorder } from './standIns/recorder.js';
import { share } from './standIns/share.js';

export const createServices = () => {
  blockInAirplaneMode([urls.auth, urls.functions]);

  const { auth, api, firebaseAuth } = createFirebaseServices({
    firebaseConfig: FIREBASE_OPTIONS,
    functionsOrigin: urls.functionsBase,
    persistence: indexedDBLocalPersistence,
  });
  connectAuthEmulator(firebaseAuth, urls.auth, { disableWarnings: true });

  return {
    settings: {
      functionsOrigin: urls.functionsBase,
      aiProviderName: modelName ?? 'the local stand-in model',
    },
    auth: signInAfterSignUp(auth),
    api,
    storage: createAsyncStorage('chalkbill'),
    pdfPrinter: { printHtml: job => postJson(`${urls.printer}/print`, job) },
    billingClient: createBillingClient(),
    connectivity,
    filePicker,
    files,
    images,
    locale,
    mediaStore,
    pageImages,
    permissions,
    photos,
    recorder,
    share,
    DatePicker,
    HtmlView,
  };
};
