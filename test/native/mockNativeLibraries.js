/* eslint-env jest */
// Jest set-up for the android and ios projects. Each test scripts the replies that it needs.

jest.mock(
  '@env',
  () => ({
    AI_PROVIDER_NAME: 'Example AI',
    FIREBASE_API_KEY: 'test-key',
    FIREBASE_PROJECT_ID: 'test-project',
    FUNCTIONS_ORIGIN: 'https://functions.example.test',
  }),
  { virtual: true },
);

jest.mock('@dariyd/react-native-pdf-page-image', () => ({
  close: jest.fn(),
  generateAllPages: jest.fn(),
}));

jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = require('../support/memoryStorage.js').createMemoryStorage();
  return { createAsyncStorage: () => storage };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
}));

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => jest.fn()),
  configure: jest.fn(),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

jest.mock('react-native-blob-util', () => ({
  fs: require('./fakes/fileSystem.js').fakeFs,
}));

jest.mock('react-native-get-random-values', () => {
  const { webcrypto } = require('node:crypto');
  globalThis.crypto ??= {
    getRandomValues: array => webcrypto.getRandomValues(array),
  };
});

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

jest.mock('react-native-iap', () => ({
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

jest.mock('react-native-nitro-image', () => require('./fakes/nitroImage.js'));

jest.mock('react-native-nitro-sound', () => ({
  addPlaybackEndListener: jest.fn(),
  addPlayBackListener: jest.fn(),
  addRecordBackListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  startPlayer: jest.fn(),
  startRecorder: jest.fn(),
  stopPlayer: jest.fn(),
  stopRecorder: jest.fn(),
}));

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-sensitive-info', () =>
  require('./fakes/sensitiveInfo.js'),
);

jest.mock('react-native-share', () => ({ open: jest.fn() }));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
