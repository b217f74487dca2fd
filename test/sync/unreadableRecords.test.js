import { removeUnreadableRecord } from '../../src/services/sync/index.js';
import {
  selectDashboardFigures,
  selectDocumentRows,
  selectQueuedCount,
} from '../../src/store/index.js';
import { saveTestDocument } from '../support/testStore.js';
import { createPhone, createSharedDocument, syncInOrder } from './phones.js';

const CORRUPT_TEXT = '{"truncated';

let server;
let phone;
let syncedId;

beforeEach(async () => {
  ({ server, phoneA: phone, id: syncedId } = await createSharedDocument());
});

const listNumbers = ({ getState }) =>
  selectDocumentRows(getState(), {}).rows.map(row => row.number);

const corruptAndRemoveDocument = id => {
  const { values } = phone.storage;
  values.set(
    [...values.keys()].find(key => key.endsWith(id)),
    CORRUPT_TEXT,
  );
  return phone.dispatch(removeUnreadableRecord('documents', id));
};

describe('removing an unreadable document that never synced', () => {
  beforeEach(async () => {
    const { id } = await saveTestDocument(phone);
    await corruptAndRemoveDocument(id);
  });

  test('removes its row from the stored index', async () => {
    const restarted = await createPhone(server, { storage: phone.storage });

    expect(listNumbers(restarted)).toEqual(['INV-0007']);
  });

  test('removes it from the Dashboard counts', () => {
    expect(selectDashboardFigures(phone.getState()).statusCounts.Draft).toBe(1);
  });

  test('keeps its raw text in quarantine', () => {
    expect([...phone.storage.values]).toContainEqual([
      expect.stringContaining('quarantine'),
      CORRUPT_TEXT,
    ]);
  });

  test('leaves nothing queued after a sync', async () => {
    await syncInOrder(phone);

    expect(selectQueuedCount(phone.getState())).toBe(0);
  });
});

test("the server's copy of a removed document returns with the next sync", async () => {
  await corruptAndRemoveDocument(syncedId);
  const restarted = await createPhone(server, { storage: phone.storage });

  await syncInOrder(restarted);

  expect(listNumbers(restarted)).toEqual(['INV-0007']);
});

test('a readable document is not removed', async () => {
  await phone.dispatch(removeUnreadableRecord('documents', syncedId));

  expect(listNumbers(phone)).toEqual(['INV-0007']);
});
