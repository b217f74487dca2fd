import { act, waitFor } from '@testing-library/react-native';

import { renderStoreHook } from '../../../test/support/renderStoreHook.js';
import { putRecords } from '../../../test/support/sampleInvoices.js';
import {
  createTestStore,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import { saveClient } from '../../services/clients/index.js';
import { setLocalValue } from '../../services/records/index.js';
import { LOCAL_NAMES } from '../../services/sync/index.js';
import { useDocument } from './useDocument.js';

let storage;
let client;

beforeEach(async () => {
  const phone = await createTestStore();
  storage = phone.storage;
  client = await phone.store.dispatch(saveClient({ name: 'Ann Lee' }));
  await saveTestDocument(phone.store, { id: 'draft', clientId: client.id });
});

const launchAndLoad = async id => {
  const { store } = await createTestStore({ storage });
  const { result } = renderStoreHook(store, () => useDocument(id));
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  return { store, result };
};

test('loads a stored document on demand', async () => {
  const { result } = await launchAndLoad('draft');
  expect(result.current).toMatchObject({
    document: { number: 'INV-0001' },
    state: { total: 10000 },
  });
});

test('a Draft follows a client change that arrives by sync', async () => {
  const { store, result } = await launchAndLoad('draft');
  await act(() =>
    putRecords(store, 'clients', [{ ...client, name: 'Ann Park' }]),
  );
  expect(result.current.document.clientSnapshot.name).toBe('Ann Park');
});

test.each([null, 'unknown'])(
  'id %s gives no document and no error',
  async id => {
    const { result } = await launchAndLoad(id);
    expect(result.current).toMatchObject({ document: null, error: null });
  },
);

test('an unreadable document gives an error', async () => {
  storage.values.set('account/owner/record/documents/draft', '{');
  const { result } = await launchAndLoad('draft');
  expect(result.current.error.code).toBe('unreadable-record');
});

test('an unreadable document opens once a sync has replaced it', async () => {
  const key = 'account/owner/record/documents/draft';
  const storedText = storage.values.get(key);
  storage.values.set(key, '{');
  const { store, result } = await launchAndLoad('draft');

  storage.values.set(key, storedText);
  await act(() => store.dispatch(setLocalValue(LOCAL_NAMES.lastSyncedAt, 1)));

  await waitFor(() => expect(result.current.document?.number).toBe('INV-0001'));
});
