import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { createMemoryStorage } from '../../test/support/memoryStorage.js';
import { createPermissions } from './permissions.js';

let storage;
let permissions;

// After a refusal iOS reports 'blocked'; Android's check reports 'denied', as before any request.
const denyMicrophone = () => {
  const result = Platform.select({ android: 'denied', ios: 'blocked' });
  request.mockResolvedValue(result);
  check.mockResolvedValue(result);
  return permissions.requestPermission('microphone');
};

beforeEach(() => {
  storage = createMemoryStorage();
  permissions = createPermissions(storage);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps a first check of %s to %s', async (result, expected) => {
  check.mockResolvedValue(result);

  expect(await permissions.checkPermission('camera')).toBe(expected);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps a request result of %s to %s', async (result, expected) => {
  request.mockResolvedValue(result);

  expect(await permissions.requestPermission('camera')).toBe(expected);
});

test("requests the platform's own permission", async () => {
  await denyMicrophone();

  expect(request).toHaveBeenCalledWith(
    Platform.select({
      android: 'android.permission.RECORD_AUDIO',
      ios: 'ios.permission.MICROPHONE',
    }),
  );
});

test('reports a refusal after a restart', async () => {
  await denyMicrophone();

  expect(await createPermissions(storage).checkPermission('microphone')).toBe(
    'denied',
  );
});

test('reports a permission granted in system settings after a refusal', async () => {
  await denyMicrophone();
  check.mockResolvedValue('granted');

  expect(await permissions.checkPermission('microphone')).toBe('granted');
});

test('reports a permission reset to "ask" in system settings as undetermined', async () => {
  await denyMicrophone();
  await permissions.openSettings();
  check.mockResolvedValue('denied');

  expect(await permissions.checkPermission('microphone')).toBe('undetermined');
});

test('rejects when system settings cannot be opened', async () => {
  openSettings.mockRejectedValueOnce(
    new Error('Cannot open application settings'),
  );

  await expect(permissions.openSettings()).rejects.toMatchObject({
    code: 'settings-unavailable',
  });
});
