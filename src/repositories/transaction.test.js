import {
  createSampleInvoices,
  putRecords,
} from '../../test/support/sampleInvoices.js';
import {
  createTestStore,
  saveTestDocument,
} from '../../test/support/testStore.js';
import {
  listClients,
  saveClient,
  saveClients,
} from '../services/clients/index.js';
import { setLocalValue } from '../services/records/index.js';
import {
  runTransaction,
  selectDashboardFigures,
  selectProfile,
  selectQueuedCount,
} from '../store/index.js';

const listQueuedClients = store =>
  store.dispatch(
    runTransaction(transaction =>
      transaction.listQueueEntries({
        filter: ({ collection }) => collection === 'clients',
      }),
    ),
  );

const acknowledgeEntry = (store, entry) =>
  store.dispatch(runTransaction(transaction => transaction.acknowledge(entry)));

describe('a commit', () => {
  test('writes the records, index page, queue and manifest in one batch', async () => {
    const { store, storage } = await createTestStore();
    storage.beforeWrite = jest.fn();
    const { id } = await saveTestDocument(store);
    expect(
      storage.beforeWrite.mock.calls.map(([entries]) =>
        Object.keys(entries).sort(),
      ),
    ).toEqual([
      [
        'account/owner/index/documents/0',
        'account/owner/manifest',
        'account/owner/queue/1',
        `account/owner/record/documents/${id}`,
        'account/owner/record/profile/profile',
      ],
    ]);
  });

  test('rejects on a full disk and leaves Redux unchanged', async () => {
    const { store, storage } = await createTestStore();
    const stateBefore = store.getState();
    storage.beforeWrite = jest
      .fn()
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(saveTestDocument(store)).rejects.toMatchObject({
      code: 'storage-write',
    });
    expect(store.getState()).toBe(stateBefore);
  });

  test('that failed uses up no number', async () => {
    const { store, storage } = await createTestStore();
    storage.beforeWrite = jest
      .fn()
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await Promise.allSettled([saveTestDocument(store)]);
    expect((await saveTestDocument(store)).number).toBe('INV-0001');
  });

  test('writes nothing when its callback throws', async () => {
    const { store, storage } = await createTestStore();
    const valuesBefore = new Map(storage.values);
    const result = store.dispatch(
      runTransaction(transaction => {
        transaction.setLocal('cursor', 7);
        throw new Error('aborted');
      }),
    );
    await expect(result).rejects.toThrow('aborted');
    expect(storage.values).toEqual(valuesBefore);
  });

  test('refuses a value above 500 KB, counted in UTF-8', async () => {
    const { store } = await createTestStore();
    await expect(
      store.dispatch(setLocalValue('text', '語'.repeat(170000))),
    ).rejects.toMatchObject({ code: 'value-too-large' });
  });
});

describe('the queue', () => {
  test('holds one entry for a record that changed twice', async () => {
    const { store } = await createTestStore();
    const { id } = await store.dispatch(saveClient({ name: 'Ann' }));
    await store.dispatch(saveClient({ id, name: 'Ann Lee' }));
    expect(await listQueuedClients(store)).toMatchObject([{ id }]);
  });

  test('drops an acknowledged entry', async () => {
    const { store } = await createTestStore();
    await store.dispatch(saveClient({ name: 'Ann' }));
    const [entry] = await listQueuedClients(store);
    await acknowledgeEntry(store, entry);
    expect(await listQueuedClients(store)).toEqual([]);
  });

  test('keeps a record that changed after the acknowledged revision', async () => {
    const { store } = await createTestStore();
    const { id } = await store.dispatch(saveClient({ name: 'Ann' }));
    const [sentEntry] = await listQueuedClients(store);
    await store.dispatch(saveClient({ id, name: 'Ann Lee' }));
    await acknowledgeEntry(store, sentEntry);
    expect(await listQueuedClients(store)).toMatchObject([{ id }]);
  });
});

describe('a stamp', () => {
  test('includes the offset from the server clock', async () => {
    const { store } = await createTestStore({ getTime: () => 1800000000000 });
    await store.dispatch(setLocalValue('clockOffsetMs', 5000));
    expect((await store.dispatch(saveClient({ name: 'Ann' }))).updatedAt).toBe(
      1800000005000,
    );
  });

  test('is kept by a save that changes nothing', async () => {
    const { store } = await createTestStore();
    const client = await store.dispatch(saveClient({ name: 'Ann' }));
    expect(
      await store.dispatch(saveClient({ id: client.id, name: 'Ann' })),
    ).toEqual(client);
  });
});

describe('importing 20,000 clients offline', () => {
  const batchSizes = [];
  let storage;

  beforeAll(async () => {
    const phone = await createTestStore();
    storage = phone.storage;
    storage.beforeWrite = entries =>
      batchSizes.push(Object.keys(entries).length);
    const clients = Array.from({ length: 20000 }, (_, index) => ({
      name: `Client ${index}`,
    }));
    await phone.store.dispatch(saveClients(clients));
  });

  test('stores no value above 500 KB', () => {
    const sizes = [...storage.values.values()].map(text =>
      Buffer.byteLength(text),
    );
    expect(Math.max(...sizes)).toBeLessThan(500000);
  });

  test('writes no batch above 500 keys', () => {
    expect(Math.max(...batchSizes)).toBeLessThanOrEqual(500);
  });

  test('leaves every client listed and queued after a relaunch', async () => {
    const { store } = await createTestStore({ storage });
    expect(await store.dispatch(listClients())).toHaveLength(20000);
    expect(selectQueuedCount(store.getState())).toBe(20001);
  });
});

test('an import past the client limit is refused and adds nothing', async () => {
  const { store } = await createTestStore();
  const clients = Array(50001).fill({ id: 'client', name: 'Ann' });
  await expect(store.dispatch(saveClients(clients))).rejects.toMatchObject({
    code: 'record-limit',
  });
  expect(await store.dispatch(listClients())).toEqual([]);
});

test('launch has complete totals after reading one page of documents', async () => {
  const { store, storage } = await createTestStore();
  await putRecords(
    store,
    'documents',
    createSampleInvoices(selectProfile(store.getState()), 500),
  );
  const getMany = jest.spyOn(storage, 'getMany');

  const relaunched = await createTestStore({ storage, profile: null });

  expect(
    getMany.mock.calls.flat(2).filter(key => key.includes('/documents/')),
  ).toHaveLength(1);
  expect(
    selectDashboardFigures(relaunched.store.getState()).currencies,
  ).toMatchObject([{ received: 475 * 234000, outstanding: 25 * 234000 }]);
});

test('an import reads each batch of records in one storage call', async () => {
  const { store, storage } = await createTestStore();
  const getMany = jest.spyOn(storage, 'getMany');

  await store.dispatch(saveClients(Array(150).fill({ name: 'Ann' })));

  const recordReads = getMany.mock.calls
    .flat()
    .filter(([key]) => key.includes('/record/'));
  expect(recordReads.map(keys => keys.length)).toEqual([100, 50]);
});
