import formatOneAccount from '../../test/fixtures/accountFormat1.json';
import { createMemoryStorage } from '../../test/support/memoryStorage.js';
import {
  createTestStore,
  saveTestDocument,
} from '../../test/support/testStore.js';
import { markReceived, readDocument } from '../services/documents/index.js';
import { readMedia } from '../services/media/index.js';
import {
  readAllRecords,
  selectUnsavedInput,
} from '../services/records/index.js';
import {
  selectDashboardFigures,
  selectProfile,
  selectQueuedCount,
  selectSession,
  selectStorageProblems,
} from '../store/index.js';
import { migrateAccount } from './format.js';
import { createAccountKeys } from './keys.js';
import { createValueStore } from './valueStore.js';

const VERSION_KEY = 'account/owner/formatVersion';

const createFixtureStorage = () =>
  createMemoryStorage(
    Object.fromEntries(
      Object.entries(formatOneAccount).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );

describe('an account stored in format 1', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await createTestStore({
      storage: createFixtureStorage(),
      profile: null,
    }));
  });

  test('opens without a problem', () => {
    expect(selectSession(store.getState()).status).toBe('ready');
    expect(selectStorageProblems(store.getState())).toEqual([]);
  });

  test('has its totals', () => {
    expect(selectDashboardFigures(store.getState()).currencies).toMatchObject([
      { currency: 'USD', received: 200000, outstanding: 200000 },
      { currency: 'EUR', received: 0, outstanding: 10000 },
    ]);
  });

  test.each([
    ['documents', 'number', ['EST-0001', 'INV-0001', 'INV-0002']],
    ['clients', 'name', ['Zoë Müller']],
    ['prices', 'description', ['Paint hallway', 'Repaint exterior']],
  ])('has its %s', async (collection, field, expected) => {
    const records = await store.dispatch(readAllRecords(collection));
    expect(records.map(record => record[field]).sort()).toEqual(expected);
  });

  test('has its logo', async () => {
    const { logoId } = selectProfile(store.getState());
    expect((await store.dispatch(readMedia([logoId])))[logoId].mimeType).toBe(
      'image/png',
    );
  });

  test('has its unsynced changes and unsaved input', () => {
    expect(selectQueuedCount(store.getState())).toBe(9);
    expect(selectUnsavedInput(store.getState(), 'newDocument')).toEqual({
      text: 'repaint 2 bedrooms',
    });
  });

  test('continues its numbering after the deleted INV-0003', async () => {
    expect((await saveTestDocument(store)).number).toBe('INV-0004');
  });

  test('accepts a change to a stored document', async () => {
    await store.dispatch(markReceived('euro-invoice'));
    expect(
      (await store.dispatch(readDocument('euro-invoice'))).state.status,
    ).toBe('Received');
  });
});

test.each([
  [VERSION_KEY, '2'],
  ['device', '{"formatVersion":2}'],
])('a newer format in %s is refused and left untouched', async (key, text) => {
  const storage = createFixtureStorage();
  storage.values.set(key, text);
  const valuesBefore = new Map(storage.values);
  const { store } = await createTestStore({ storage, profile: null });
  expect(selectSession(store.getState())).toMatchObject({
    status: 'failed',
    errorMessage: expect.stringContaining('Update the app'),
  });
  expect(storage.values).toEqual(valuesBefore);
});

test('migrations resume after the last one that finished', async () => {
  const storage = createFixtureStorage();
  const migrations = [
    jest.fn(),
    jest.fn().mockRejectedValueOnce(new Error('process killed')),
  ];
  const runMigrations = () =>
    migrateAccount(
      createValueStore(storage),
      createAccountKeys('owner'),
      migrations,
    );

  await expect(runMigrations()).rejects.toThrow('process killed');
  await runMigrations();

  expect(migrations.map(migration => migration.mock.calls.length)).toEqual([
    1, 2,
  ]);
  expect(storage.values.get(VERSION_KEY)).toBe('3');
});
