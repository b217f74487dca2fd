import { LIMITS } from '@chalkbill/core';

import { parseCsvRows } from '../../../test/support/csv.js';
import {
  createTestStore,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import { runTransaction } from '../../store/index.js';
import { listClients } from '../clients/index.js';
import { markSent, updateDocument } from '../documents/index.js';
import { listPrices } from '../prices/index.js';
import { updateProfile } from '../profile/index.js';
import {
  previewImport,
  saveImport,
  writeFullCopy,
  writeSpreadsheets,
} from './index.js';

// A file's uri is its base64 content, and a written file is its request.
const createFilesService = () => ({
  readBase64: jest.fn(async uri => uri),
  removeFile: async () => {},
  writeTemporaryFile: async request => request,
});

const openStore = options =>
  createTestStore({ services: { files: createFilesService() }, ...options });

const importText = async (
  store,
  { collection, text, size = text.length, ...options },
) => {
  const file = {
    uri: Buffer.from(text).toString('base64'),
    name: 'list.csv',
    size,
  };
  const preview = await store.dispatch(
    previewImport({ collection, file, currency: 'USD' }),
  );
  await store.dispatch(saveImport(preview, options));
};

test('refuses an oversized file without reading it', async () => {
  const { store, services } = await openStore();
  const request = {
    collection: 'clients',
    text: 'Name\nAnn',
    size: LIMITS.importFileBytes + 1,
  };

  await expect(importText(store, request)).rejects.toThrow(/larger than 10 MB/);

  expect(services.files.readBase64).not.toHaveBeenCalled();
});

test('a retry after a failed write adds only the remaining clients', async () => {
  const { store, storage } = await openStore();
  const names = Array.from({ length: 150 }, (_, index) => `Client ${index}`);
  const request = {
    collection: 'clients',
    text: ['Name', ...names].join('\n'),
  };
  const failLaterWrites = () => {
    storage.beforeWrite = () => {
      throw new Error('ENOSPC');
    };
  };
  await expect(
    importText(store, { ...request, onProgress: failLaterWrites }),
  ).rejects.toMatchObject({ code: 'storage-write' });
  storage.beforeWrite = null;

  await importText(store, request);

  expect(await store.dispatch(listClients())).toHaveLength(150);
});

test.each([
  [false, 6500],
  [true, 7000],
])(
  'with shouldUpdatePrices %s, a changed price becomes %i',
  async (shouldUpdatePrices, unitPrice) => {
    const { store } = await openStore();
    await importText(store, {
      collection: 'prices',
      text: 'Item,Price\nLabor,65',
    });

    await importText(store, {
      collection: 'prices',
      text: 'Item,Price\nLabor,70',
      shouldUpdatePrices,
    });

    expect(await store.dispatch(listPrices())).toMatchObject([{ unitPrice }]);
  },
);

test('the full copy holds the records of every collection', async () => {
  const { store } = await openStore();
  await importText(store, {
    collection: 'clients',
    text: 'Name,Notes\nAnn,Side gate',
  });
  await importText(store, {
    collection: 'prices',
    text: 'Item,Price\nLabor,65',
  });
  const logo = {
    id: 'logo',
    mimeType: 'image/png',
    base64: 'AAAA',
    width: 1,
    height: 1,
    thumbnail: null,
  };
  await store.dispatch(
    runTransaction(transaction => transaction.saveRecord('media', logo)),
  );
  await store.dispatch(updateProfile({ logoId: logo.id }));
  const document = await saveTestDocument(store);

  const { files } = await store.dispatch(writeFullCopy());

  expect(JSON.parse(files[0].text)).toMatchObject({
    profile: { name: 'Brush & Co' },
    clients: [{ name: 'Ann', notes: 'Side gate' }],
    documents: [{ ...document, derived: { totals: { total: 10000 } } }],
    prices: [{ unitPrice: 6500 }],
    media: [logo],
  });
});

test('the documents spreadsheet labels a document that changed since it was sent', async () => {
  const { store } = await openStore();
  const { id } = await saveTestDocument(store, { dueDate: null });
  await store.dispatch(markSent(id, { channel: 'share' }));
  await store.dispatch(updateDocument(id, { notes: 'Edited' }));

  const { files } = await store.dispatch(
    writeSpreadsheets({ names: ['documents'] }),
  );

  expect(parseCsvRows(files[0].text)[0].Labels).toBe('Changed since sent');
});

test('an export counts the records that it could not read', async () => {
  const { store, storage } = await openStore();
  const { id } = await saveTestDocument(store);
  const recordKey = [...storage.values.keys()].find(key => key.endsWith(id));
  storage.values.set(recordKey, '{corrupt');
  const { store: relaunchedStore } = await openStore({
    storage,
    profile: null,
  });

  const { unreadableCount } = await relaunchedStore.dispatch(
    writeSpreadsheets({ names: ['documents'] }),
  );

  expect(unreadableCount).toBe(1);
});

test('export progress advances through reading, deriving and writing', async () => {
  const { store } = await openStore();
  await saveTestDocument(store);
  const onProgress = jest.fn();

  await store.dispatch(writeSpreadsheets({ names: ['lines'], onProgress }));

  expect(onProgress.mock.calls).toEqual([
    [1, 3],
    [2, 3],
    [3, 3],
  ]);
});
