import { LIMITS, SYNC_FORMAT_VERSION, UserFacingError } from '@chalkbill/core';

import { getMarkerRef } from '../../functions/lib/accounts.js';
import { saveClient } from '../../src/services/clients/index.js';
import { updateDocument } from '../../src/services/documents/index.js';
import {
  LOCAL_NAMES,
  selectSyncStatus,
  syncDocument,
} from '../../src/services/sync/index.js';
import {
  runTransaction,
  selectLocalValue,
  selectSession,
} from '../../src/store/index.js';
import {
  getServerCollection,
  listServerRecords,
} from '../support/syncServer.js';
import { saveTestDocument } from '../support/testStore.js';
import {
  createPhone,
  createSharedDocument,
  listNotices,
  readRecord,
  syncInOrder,
} from './phones.js';

let server;
let phoneA;
let phoneB;
let id;

beforeEach(async () => {
  ({ server, phoneA, phoneB, id } = await createSharedDocument());
});

const updateServerState = async changes => {
  const stateRef = getServerCollection(server, 'sync').doc('state');
  await stateRef.set({ ...(await stateRef.get()).data(), ...changes });
};

describe('an invalid record', () => {
  let client;

  beforeEach(async () => {
    const document = await readRecord(phoneA, 'documents', id);
    await phoneA.dispatch(
      runTransaction(transaction =>
        transaction.putRecord(
          'documents',
          { ...document, taxRatePct: 101 },
          { shouldQueue: true },
        ),
      ),
    );
    client = await phoneA.dispatch(saveClient({ name: 'Queued behind it' }));
    await syncInOrder(phoneA, phoneB);
  });

  test('is refused by name, with the reason', () => {
    expect(listNotices(phoneA)).toMatchObject([
      {
        title: "Invoice INV-0007 couldn't sync",
        message: expect.stringContaining('from 0 to 100'),
        isDismissible: false,
      },
    ]);
  });

  test('stays on the phone as an unsynced change', async () => {
    expect((await readRecord(phoneA, 'documents', id)).taxRatePct).toBe(101);
    expect(selectSyncStatus(phoneA.getState())).toMatchObject({
      status: 'needsAttention',
      pendingCount: 1,
    });
  });

  test('does not block the record behind it', async () => {
    expect(await readRecord(phoneB, 'clients', client.id)).toEqual(client);
  });

  test('is not sent again while unchanged', async () => {
    await syncInOrder(phoneA);

    expect(phoneA.api.sync.mock.lastCall[0].changes).toEqual([]);
  });

  test('syncs once corrected', async () => {
    await phoneA.dispatch(updateDocument(id, { taxRatePct: 10 }));
    await syncInOrder(phoneA, phoneB);

    expect((await readRecord(phoneB, 'documents', id)).taxRatePct).toBe(10);
    expect(selectSyncStatus(phoneA.getState()).status).toBe('upToDate');
  });

  test('makes syncDocument reject', async () => {
    await expect(phoneA.dispatch(syncDocument(id))).rejects.toMatchObject({
      code: 'sync-refused',
    });
  });
});

test('a document past the account limit is refused with the limit', async () => {
  await updateServerState({ documentCount: LIMITS.documentCount });

  await saveTestDocument(phoneA);
  await syncInOrder(phoneA);

  expect(listNotices(phoneA)[0].message).toContain('up to 100,000 documents');
});

test('an account stored in a newer format is not overwritten', async () => {
  await updateServerState({ formatVersion: SYNC_FORMAT_VERSION + 1 });

  await phoneA.dispatch(updateDocument(id, { notes: 'Old format' }));
  await syncInOrder(phoneA);

  expect(await listServerRecords(server, 'documents')).toMatchObject([
    { notes: '' },
  ]);
  expect(selectSyncStatus(phoneA.getState())).toMatchObject({
    pendingCount: 1,
    error: { code: 'update-required' },
  });
});

test('a record that the phone cannot read is fetched again', async () => {
  const key = [...phoneA.storage.values.keys()].find(candidate =>
    candidate.endsWith(id),
  );
  phoneA.storage.values.set(key, '{"truncated');
  const restarted = await createPhone(server, { storage: phoneA.storage });
  await expect(readRecord(restarted, 'documents', id)).rejects.toMatchObject({
    code: 'unreadable-record',
  });

  await syncInOrder(restarted);

  expect((await readRecord(restarted, 'documents', id)).number).toBe(
    'INV-0007',
  );
});

describe('a record that the server cannot read', () => {
  beforeEach(async () => {
    await phoneA.dispatch(updateDocument(id, { notes: 'Edited' }));
    await syncInOrder(phoneA);
    await getServerCollection(server, 'documents').doc(id).set({ lines: 5 });
  });

  test('is reported on a phone that has no copy', async () => {
    const newPhone = await createPhone(server);

    await syncInOrder(newPhone);

    expect(listNotices(newPhone)).toMatchObject([
      { title: "A document couldn't be restored" },
    ]);
  });

  test('is replaced by a phone that has a copy', async () => {
    await syncInOrder(phoneB);

    expect(await listServerRecords(server, 'documents')).toMatchObject([
      { number: 'INV-0007' },
    ]);
  });
});

test('a page that a full disk cannot store is reported and pulled again', async () => {
  await phoneA.dispatch(updateDocument(id, { notes: 'Edited' }));
  phoneB.storage.beforeWrite = () => Promise.reject(new Error('SQLITE_FULL'));
  await syncInOrder(phoneA, phoneB);
  const failedStatus = selectSyncStatus(phoneB.getState());

  phoneB.storage.beforeWrite = null;
  await syncInOrder(phoneB);

  expect(failedStatus).toMatchObject({
    status: 'needsAttention',
    error: { code: 'storage-write' },
  });
  expect((await readRecord(phoneB, 'documents', id)).notes).toBe('Edited');
});

test('an export is counted once when the first reply is lost', async () => {
  await phoneA.dispatch(
    runTransaction(transaction =>
      transaction.setLocal(LOCAL_NAMES.pendingExportEvents, [
        { id: 'export-1', createdAt: Date.now() },
      ]),
    ),
  );
  phoneA.api.sync.mockImplementationOnce(async request => {
    await server.handleSync(request);
    throw new UserFacingError('timeout', 'Timed out');
  });

  await syncInOrder(phoneA, phoneA);

  expect(selectLocalValue(phoneA.getState(), LOCAL_NAMES.usage).exports).toBe(
    1,
  );
  expect(
    selectLocalValue(phoneA.getState(), LOCAL_NAMES.pendingExportEvents),
  ).toEqual([]);
});

test('a phone that syncs a deleted account erases its own copy', async () => {
  await phoneB.dispatch(updateDocument(id, { notes: 'Queued' }));
  await getMarkerRef(server.services.firestore, server.uid).set({
    status: 'deleted',
  });

  await syncInOrder(phoneB);

  expect(selectSession(phoneB.getState()).status).toBe('signedOut');
  expect([...phoneB.storage.values.values()].join()).not.toContain('Ann Lee');
});
