import {
  createSampleInvoices,
  putRecords,
} from '../../test/support/sampleInvoices.js';
import {
  createTestStore,
  saveTestDocument,
} from '../../test/support/testStore.js';
import {
  markSent,
  readDocument,
  saveDocument,
  updateDocument,
} from '../services/documents/index.js';
import { loadSummaries } from '../services/records/index.js';
import {
  selectDashboardFigures,
  selectProfile,
  selectQueuedCount,
  selectSession,
  selectStorageProblems,
} from '../store/index.js';

const CORRUPT_TEXT = '{"id":"trunc';

const createAccountWithInvoice = async () => {
  const { store, storage } = await createTestStore();
  const { id } = await saveTestDocument(store, { id: 'invoice-1' });
  const { document } = await store.dispatch(
    markSent(id, { channel: 'manual' }),
  );
  return { storage, document };
};

const relaunchWithCorruptValue = async (storage, path, text = CORRUPT_TEXT) => {
  storage.values.set(`account/owner/${path}`, text);
  return (await createTestStore({ storage, profile: null })).store;
};

const getOutstanding = store =>
  selectDashboardFigures(store.getState()).currencies[0].outstanding;

describe.each([
  ['manifest', CORRUPT_TEXT],
  ['manifest', '{"indexes":{}}'],
  ['index/documents/0', CORRUPT_TEXT],
  ['index/documents/0', '[1]'],
  ['index/rollup/USD', CORRUPT_TEXT],
])('%s holding %s', (path, text) => {
  test('is rebuilt from the records and reported', async () => {
    const { storage } = await createAccountWithInvoice();
    const store = await relaunchWithCorruptValue(storage, path, text);
    expect(getOutstanding(store)).toBe(10000);
    expect(selectStorageProblems(store.getState())).toMatchObject([
      { kind: 'index' },
    ]);
  });

  test('is copied to quarantine', async () => {
    const { storage } = await createAccountWithInvoice();
    await relaunchWithCorruptValue(storage, path, text);
    expect(storage.values.get(`quarantine/account/owner/${path}/0`)).toBe(text);
  });
});

test('a rebuild that is interrupted runs again at the next launch', async () => {
  const { storage } = await createAccountWithInvoice();
  storage.beforeWrite = entries => {
    if (entries['account/owner/manifest']) {
      throw new Error('process killed');
    }
  };
  await relaunchWithCorruptValue(storage, 'index/documents/0');
  storage.beforeWrite = null;
  expect(getOutstanding((await createTestStore({ storage })).store)).toBe(
    10000,
  );
});

test('a save that meets an unreadable page rebuilds the index and succeeds', async () => {
  const { store: firstStore, storage } = await createTestStore();
  const invoices = createSampleInvoices(
    selectProfile(firstStore.getState()),
    300,
  );
  await putRecords(firstStore, 'documents', invoices);
  const store = await relaunchWithCorruptValue(storage, 'index/documents/1');

  await store.dispatch(updateDocument(invoices[0].id, { discount: 4000 }));

  expect(await store.dispatch(loadSummaries('documents'))).toHaveLength(300);
  expect(getOutstanding(store)).toBe(15 * 234000 - 4000);
});

test('an unreadable queue page queues every record', async () => {
  const { store: firstStore, storage } = await createTestStore();
  await putRecords(
    firstStore,
    'documents',
    createSampleInvoices(selectProfile(firstStore.getState()), 3),
  );
  const store = await relaunchWithCorruptValue(storage, 'queue/1');
  await saveTestDocument(store);
  expect(selectQueuedCount(store.getState())).toBe(5);
});

describe('an unreadable document', () => {
  const path = 'record/documents/invoice-1';

  test('is reported instead of reading as absent', async () => {
    const { storage } = await createAccountWithInvoice();
    const store = await relaunchWithCorruptValue(storage, path);
    await expect(
      store.dispatch(readDocument('invoice-1')),
    ).rejects.toMatchObject({ code: 'unreadable-record' });
    expect(selectStorageProblems(store.getState())).toMatchObject([
      { kind: 'record', id: 'invoice-1' },
    ]);
  });

  test('is not overwritten by a save', async () => {
    const { storage, document } = await createAccountWithInvoice();
    const store = await relaunchWithCorruptValue(storage, path);
    await Promise.allSettled([store.dispatch(saveDocument(document))]);
    expect(storage.values.get(`account/owner/${path}`)).toBe(CORRUPT_TEXT);
  });

  test("counts once after the server's copy replaces it", async () => {
    const { storage, document } = await createAccountWithInvoice();
    const store = await relaunchWithCorruptValue(storage, path);
    await putRecords(store, 'documents', [
      { ...document, issueDate: '2020-01-01' },
    ]);
    expect(getOutstanding(store)).toBe(10000);
  });
});

test('an unreadable profile does not lead to Onboarding', async () => {
  const { storage } = await createAccountWithInvoice();
  storage.values.set('account/owner/local/hasCheckedProfile', 'true');
  storage.values.delete('account/owner/manifest');
  const store = await relaunchWithCorruptValue(
    storage,
    'record/profile/profile',
  );
  expect(selectSession(store.getState()).status).toBe('restoring');
});

test('Onboarding can replace an unreadable profile that was never synced', async () => {
  const { storage } = await createAccountWithInvoice();
  storage.values.set('account/owner/record/profile/profile', CORRUPT_TEXT);
  const { store } = await createTestStore({ storage });
  expect(selectSession(store.getState()).status).toBe('ready');
});

test('a failed read fails the launch and changes nothing', async () => {
  const { storage } = await createAccountWithInvoice();
  const valuesBefore = new Map(storage.values);
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('SQLITE_IOERR'));
  const { store } = await createTestStore({ storage, profile: null });
  expect(selectSession(store.getState()).status).toBe('failed');
  expect(storage.values).toEqual(valuesBefore);
});
