import {
  clearService,
  deleteItem,
  getItem,
  setItem,
} from 'react-native-sensitive-info';

const SCOPE = { service: 'com.chalkbill.app.auth' };
const INSTALL_MARKER_KEY = 'secureStoreInitialized';

// Keychain items outlive an uninstall, which would sign the next user in.
const clearAfterReinstall = async storage => {
  if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
    await clearService(SCOPE);
    await storage.setItem(INSTALL_MARKER_KEY, 'true');
  }
};

/** The Keychain or Keystore, in the shape that Firebase's getReactNativePersistence takes. */
export const createSecureStore = storage => {
  let initialization = null;
  const ensureInitialized = () =>
    (initialization ??= clearAfterReinstall(storage));

  return {
    async getItem(key) {
      await ensureInitialized();
      const item = await getItem(key, SCOPE);
      return item?.value ?? null;
    },

    async setItem(key, value) {
      await ensureInitialized();
      // The default access control prompts for biometrics on every read.
      await setItem(key, value, { ...SCOPE, accessControl: 'none' });
    },

    async removeItem(key) {
      await ensureInitialized();
      await deleteItem(key, SCOPE);
    },
  };
};
