import { JOB_FILE_RETENTION_DAYS } from '@chalkbill/core';

import { DAY_MS } from '../../functions/lib/durations.js';
import {
  deleteDocument,
  markSent,
  updateDocument,
} from '../../src/services/documents/index.js';
import { dismissNotice } from '../../src/services/sync/index.js';
import { saveTestDocument } from '../support/testStore.js';
import {
  createPhone,
  createSharedDocument,
  installAdvancingClock,
  listNotices,
  readRecord,
  syncInOrder,
} from './phones.js';

const JOB_INPUT = {
  text: 'Two coats',
  transcript: '',
  audioId: 'note.m4a',
  photoIds: ['wall.jpg'],
};
const FILE_IDS = ['note.m4a', 'wall.jpg'];

let server;
let phoneA;
let phoneB;
let id;

const advanceClock = dayCount => {
  const getTime = Date.now.getMockImplementation();
  Date.now.mockImplementation(() => getTime() + dayCount * DAY_MS);
};

const syncAfterDays = (dayCount, phone) => {
  advanceClock(dayCount);
  return syncInOrder(phone);
};

beforeEach(async () => {
  installAdvancingClock();
  ({ server, phoneA, phoneB, id } = await createSharedDocument({
    jobInput: JOB_INPUT,
  }));
});

describe('the files of a document whose deletion has synced', () => {
  beforeEach(async () => {
    await phoneA.dispatch(deleteDocument(id));
    await syncInOrder(phoneA);
  });

  test('are kept during the retention period', async () => {
    await syncAfterDays(JOB_FILE_RETENTION_DAYS - 1, phoneA);

    expect(phoneA.mediaStore.removedIds).toEqual([]);
  });

  test('are removed once after the retention period', async () => {
    await syncAfterDays(JOB_FILE_RETENTION_DAYS, phoneA);
    await syncInOrder(phoneA);

    expect(phoneA.mediaStore.removedIds).toEqual(FILE_IDS);
  });

  test('are removed after a relaunch', async () => {
    const relaunched = await createPhone(server, { storage: phoneA.storage });

    await syncAfterDays(JOB_FILE_RETENTION_DAYS, relaunched);

    expect(relaunched.mediaStore.removedIds).toEqual(FILE_IDS);
  });

  test('are removed by the next sync if a removal fails', async () => {
    const remove = jest
      .spyOn(phoneA.mediaStore, 'remove')
      .mockRejectedValue(new Error('EBUSY'));
    await syncAfterDays(JOB_FILE_RETENTION_DAYS, phoneA);
    remove.mockRestore();

    await syncInOrder(phoneA);

    expect(phoneA.mediaStore.removedIds).toEqual(FILE_IDS);
  });
});

test.each([
  ['before', () => syncInOrder(phoneB, phoneA)],
  ['after', () => syncInOrder(phoneA, phoneB, phoneA)],
])(
  'an undeleted document keeps its files when the send syncs %s the deletion',
  async (_, syncPhones) => {
    await phoneB.dispatch(markSent(id, { channel: 'share' }));
    await phoneA.dispatch(deleteDocument(id));
    await syncPhones();

    await syncAfterDays(JOB_FILE_RETENTION_DAYS, phoneA);

    const { jobInput } = await readRecord(phoneA, 'documents', id);
    expect(jobInput).toEqual(JOB_INPUT);
    expect(phoneA.mediaStore.removedIds).toEqual([]);
  },
);

test('the retention period does not run while the deletion is unsynced', async () => {
  await phoneA.dispatch(deleteDocument(id));

  await syncAfterDays(JOB_FILE_RETENTION_DAYS, phoneA);

  expect(phoneA.mediaStore.removedIds).toEqual([]);
});

test("another phone's deletion removes the files", async () => {
  await phoneB.dispatch(deleteDocument(id));
  await syncInOrder(phoneB, phoneA);

  await syncAfterDays(JOB_FILE_RETENTION_DAYS, phoneA);

  expect(phoneA.mediaStore.removedIds).toEqual(FILE_IDS);
});

test("another phone's edit keeps the files", async () => {
  await phoneB.dispatch(updateDocument(id, { notes: 'Edited' }));
  await syncInOrder(phoneB, phoneA);

  await syncAfterDays(JOB_FILE_RETENTION_DAYS, phoneA);

  expect(phoneA.mediaStore.removedIds).toEqual([]);
});

describe('a file that a second document uses', () => {
  let secondDocument;

  beforeEach(async () => {
    secondDocument = await saveTestDocument(phoneA, {
      jobInput: { ...JOB_INPUT, audioId: null },
    });
    await phoneA.dispatch(deleteDocument(id));
    await syncInOrder(phoneA);
  });

  test('is kept', async () => {
    await syncAfterDays(JOB_FILE_RETENTION_DAYS, phoneA);

    expect(phoneA.mediaStore.removedIds).toEqual(['note.m4a']);
  });

  test('is kept for the retention period of the later deletion', async () => {
    await phoneA.dispatch(deleteDocument(secondDocument.id));

    await syncAfterDays(JOB_FILE_RETENTION_DAYS, phoneA);

    expect(phoneA.mediaStore.removedIds).toEqual(['note.m4a']);
  });
});

describe('the files of an edit that lost to a deletion', () => {
  beforeEach(async () => {
    await phoneA.dispatch(updateDocument(id, { notes: 'Edited' }));
    await phoneB.dispatch(deleteDocument(id));
    await syncInOrder(phoneB, phoneA);
    await syncAfterDays(JOB_FILE_RETENTION_DAYS, phoneA);
  });

  test('are kept while the edit can be restored', () => {
    expect(phoneA.mediaStore.removedIds).toEqual([]);
  });

  test('are removed a retention period after the edit is dismissed', async () => {
    await phoneA.dispatch(dismissNotice(listNotices(phoneA)[0].id));
    await syncInOrder(phoneA);

    await syncAfterDays(JOB_FILE_RETENTION_DAYS, phoneA);

    expect(phoneA.mediaStore.removedIds).toEqual(FILE_IDS);
  });
});
