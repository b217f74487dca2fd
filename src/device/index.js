import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import AndroidDatePicker from './AndroidDatePicker.js';
import { createConnectivity } from './connectivity.js';
import { filePicker } from './filePicker.js';
import { files } from './files.js';
import HtmlView from './HtmlView.js';
import { images } from './images.js';
import IosDatePicker from './IosDatePicker.js';
import { createLocale } from './locale.js';
import { pageImages } from './pageImages.js';
import { pdfPrinter } from './pdfPrinter.js';
import { createPermissions } from './permissions.js';
import { createPhotos } from './photos.js';
import { createRecorder } from './recorder.js';
import { share } from './share.js';
import { removeExpiredTemporaryFiles } from './temporaryFiles.js';

export { createBillingClient } from './billingClient.js';
export { createMediaStore } from './mediaStore.js';
export { createSecureStore } from './secureStore.js';

/** The phone services that the release and development entries share. */
export const createDeviceServices = () => {
  const storage = createAsyncStorage('chalkbill');
  const permissions = createPermissions(storage);

  // Best effort: the next launch retries, and the system also evicts caches.
  removeExpiredTemporaryFiles().catch(() => {});

  return {
    storage,
    permissions,
    connectivity: createConnectivity(),
    locale: createLocale(),
    photos: createPhotos(permissions),
    recorder: createRecorder(permissions),
    filePicker,
    files,
    images,
    pageImages,
    pdfPrinter,
    share,
    DatePicker: Platform.select({
      android: AndroidDatePicker,
      ios: IosDatePicker,
    }),
    HtmlView,
  };
};
