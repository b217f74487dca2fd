import {
  deleteDocument,
  markSent,
  updateDocument,
} from '../../src/services/documents/index.js';
import { dismissNotice } from '../../src/services/sync/index.js';
import { runTransaction } from '../../src/store/index.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { listServerRecords } from '../support/syncServer.js';
import { saveTestDocument } from '../support/testStore.js';
import {
  createPhone,
  createSharedDocument,
  installAdvancingClock,
  listNotices,
  syncInOrder,
} from './phones.js';

const PHOTO = {
  id: 'photo',
  mimeType: 'image/png',
  base64: 'AAAA',
  width: 1,
  height: 1,
  thumbnail: null,
};

let server;
let phoneA;
let phoneB;
let id;

const readServerPhoto = async () =>
  (await listServerRecords(server, 'media'))[0];

beforeEach(async () => {
  installAdvancingClock();
  ({ server, phoneA, phoneB, id } = await createSharedDocument({
    printedPhotoIds: [PHOTO.id],
  }));
  await phoneA.dispatch(
    runTransaction(transaction => transaction.saveRecord('media', PHOTO)),
  );
  await syncInOrder(phoneA, phoneB);
});

test('a photo is deleted with its document', async () => {
  await phoneA.dispatch(deleteDocument(id));

  await syncInOrder(phoneA, phoneB);

  expect(await readServerPhoto()).toMatchObject({ deleted: true });
});

test('a photo that is removed from its document is deleted', async () => {
  await phoneA.dispatch(updateDocument(id, { printedPhotoIds: [] }));

  await syncInOrder(phoneA, phoneB);

  expect(await readServerPhoto()).toMatchObject({ deleted: true });
});

test('a photo that another document shows is kept', async () => {
  await saveTestDocument(phoneA, { printedPhotoIds: [PHOTO.id] });
  await phoneA.dispatch(deleteDocument(id));

  await syncInOrder(phoneA);

  expect(await readServerPhoto()).toMatchObject(PHOTO);
});

test('a document that the server undeletes keeps its photo without a second phone', async () => {
  await phoneB.dispatch(markSent(id, { channel: 'share' }));
  await phoneA.dispatch(deleteDocument(id));

  await syncInOrder(phoneB, phoneA);

  expect(await readServerPhoto()).toMatchObject(PHOTO);
});

test.each([0, 1, 2])(
  'a phone that undeletes a document recovers its photo when killed after %i writes',
  async writeCount => {
    await phoneB.dispatch(markSent(id, { channel: 'share' }));
    await phoneA.dispatch(deleteDocument(id));
    let remainingWriteCount = writeCount;
    phoneB.storage.beforeWrite = () => {
      if (remainingWriteCount === 0) {
        throw new Error('The process was killed.');
      }
      remainingWriteCount -= 1;
    };
    await syncInOrder(phoneA, phoneB);

    const storage = createMemoryStorage(
      Object.fromEntries(phoneB.storage.values),
    );
    await syncInOrder(await createPhone(server, { storage }));

    expect(await readServerPhoto()).toMatchObject(PHOTO);
  },
);

describe('the photo of an edit that lost to a deletion', () => {
  beforeEach(async () => {
    await phoneB.dispatch(updateDocument(id, { notes: 'Edited' }));
    await phoneA.dispatch(deleteDocument(id));
    await syncInOrder(phoneA, phoneB);
  });

  test('is kept while the edit can be restored', async () => {
    expect(await readServerPhoto()).toMatchObject(PHOTO);
  });

  test('is deleted once the edit is dismissed', async () => {
    await phoneB.dispatch(dismissNotice(listNotices(phoneB)[0].id));

    await syncInOrder(phoneB);

    expect(await readServerPhoto()).toMatchObject({ deleted: true });
  });
});
