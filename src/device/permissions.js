import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import { createDeviceError, withErrorCode } from './errors.js';

const NATIVE_PERMISSIONS = Platform.select({
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
  },
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
});

const STATUSES = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.DENIED]: 'denied',
  [RESULTS.BLOCKED]: 'denied',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};

const getDenialKey = name => `permissionDenied/${name}`;

/**
 * `check` returns DENIED for a permission that was never requested, and on
 * Android for a refused one too, so `storage` records Android's refusals.
 */
export const createPermissions = storage => {
  const checkPermission = async name => {
    const result = await check(NATIVE_PERMISSIONS[name]);
    if (result !== RESULTS.DENIED) {
      return STATUSES[result];
    }
    const wasDenied = (await storage.getItem(getDenialKey(name))) === 'true';
    return wasDenied ? 'denied' : 'undetermined';
  };

  const requestPermission = async name => {
    const status = STATUSES[await request(NATIVE_PERMISSIONS[name])];
    if (Platform.OS === 'android') {
      await storage.setItem(getDenialKey(name), String(status === 'denied'));
    }
    return status;
  };

  const openAppSettings = async () => {
    // "Ask every time" also checks as DENIED, and must bring the input back.
    await storage.removeMany(Object.keys(NATIVE_PERMISSIONS).map(getDenialKey));
    await openSettings();
  };

  return {
    checkPermission: withErrorCode('permission-failed', checkPermission),
    requestPermission: withErrorCode('permission-failed', requestPermission),
    openSettings: withErrorCode('settings-unavailable', openAppSettings),
  };
};

/** Rejects with code `<name>-denied` or `<name>-unavailable` unless `name` is granted. */
export const requirePermission = async (permissions, name) => {
  const status = await permissions.requestPermission(name);
  if (status !== 'granted') {
    throw createDeviceError(`${name}-${status}`);
  }
};
