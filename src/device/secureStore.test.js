import { getItem, setItem } from 'react-native-sensitive-info';
import { createMemoryStorage } from '../../test/support/memoryStorage.js';
import { createSecureStore } from './secureStore.js';

const KEY = 'firebase:authUser:key:[DEFAULT]';

let storage;
let secureStore;

beforeEach(async () => {
  storage = createMemoryStorage();
  secureStore = createSecureStore(storage);
  await secureStore.setItem(KEY, 'token');
});

test('returns the stored string after a restart', async () => {
  expect(await createSecureStore(storage).getItem(KEY)).toBe('token');
});

test('clears an item that survived an uninstall', async () => {
  expect(
    await createSecureStore(createMemoryStorage()).getItem(KEY),
  ).toBeNull();
});

test('returns null for a removed item', async () => {
  await secureStore.removeItem(KEY);

  expect(await secureStore.getItem(KEY)).toBeNull();
});

test('stores items without a biometric prompt', () => {
  expect(setItem).toHaveBeenCalledWith(
    KEY,
    'token',
    expect.objectContaining({ accessControl: 'none' }),
  );
});

test('passes a read failure on to Firebase, which then asks for a new sign-in', async () => {
  getItem.mockRejectedValueOnce(new Error('E_KEY_INVALIDATED'));

  await expect(secureStore.getItem(KEY)).rejects.toThrow('E_KEY_INVALIDATED');
});
