import { getPrintedVersion } from '@chalkbill/core';

import {
  deleteDocument,
  markReceived,
  markSent,
  saveDocument,
} from '../../src/services/documents/index.js';
import {
  runNoticeAction,
  syncDocument,
} from '../../src/services/sync/index.js';
import { saveTestDocument } from '../support/testStore.js';
import {
  createTwoPhones,
  installAdvancingClock,
  listNotices,
  readRecord,
  syncInOrder,
} from './phones.js';

let server;
let phoneA;
let phoneB;
let documentA;
let documentB;

// Both phones, offline, save an invoice as INV-0007.
beforeEach(async () => {
  installAdvancingClock();
  ({ server, phoneA, phoneB } = await createTwoPhones());
  documentA = await saveTestDocument(phoneA);
  documentB = await saveTestDocument(phoneB);
});

const shareDocument = (phone, { id }) =>
  phone.dispatch(markSent(id, { channel: 'share' }));

const readNumbers = async phone => ({
  documentA: (await readRecord(phone, 'documents', documentA.id)).number,
  documentB: (await readRecord(phone, 'documents', documentB.id)).number,
});

test('the first draft to arrive keeps the number', async () => {
  await syncInOrder(phoneA, phoneB, phoneA);

  expect(await readNumbers(phoneA)).toEqual({
    documentA: 'INV-0007',
    documentB: 'INV-0008',
  });
});

test('the phone whose draft was renumbered gets a notice', async () => {
  await syncInOrder(phoneA, phoneB, phoneA);

  expect(listNotices(phoneA)).toEqual([]);
  expect(listNotices(phoneB)).toMatchObject([
    { title: 'Invoice INV-0007 is now INV-0008' },
  ]);
});

test('renumbering leaves updatedAt unchanged', async () => {
  await syncInOrder(phoneA, phoneB);

  expect((await readRecord(phoneB, 'documents', documentB.id)).updatedAt).toBe(
    documentB.updatedAt,
  );
});

test('the counter moves past the number that the server assigned', async () => {
  await syncInOrder(phoneA, phoneB, phoneA);

  expect((await saveTestDocument(phoneA)).number).toBe('INV-0009');
});

test("renumbering skips the numbers of the phone's other drafts", async () => {
  const nextDraft = await saveTestDocument(phoneB);

  await syncInOrder(phoneA, phoneB);

  expect((await readNumbers(phoneB)).documentB).toBe('INV-0009');
  expect((await readRecord(phoneB, 'documents', nextDraft.id)).number).toBe(
    'INV-0008',
  );
});

test.each([
  ['sent', id => markSent(id, { channel: 'share' })],
  ['paid on the spot', markReceived],
])(
  'a document that was %s takes the number from a draft',
  async (_, createThunk) => {
    await phoneB.dispatch(createThunk(documentB.id));

    await syncInOrder(phoneA, phoneB, phoneA);

    expect(await readNumbers(phoneA)).toEqual({
      documentA: 'INV-0008',
      documentB: 'INV-0007',
    });
  },
);

test("a deleted document's number is not reused", async () => {
  await phoneA.dispatch(deleteDocument(documentA.id));

  await syncInOrder(phoneA, phoneB);

  expect((await readNumbers(phoneB)).documentB).toBe('INV-0008');
});

test('a document sent before its phone heard of a renumbering is flagged under the sent number', async () => {
  await shareDocument(phoneB, documentB);
  await syncInOrder(phoneA, phoneB);

  await shareDocument(phoneA, documentA);
  await syncInOrder(phoneA);

  expect(await readRecord(phoneA, 'documents', documentA.id)).toMatchObject({
    number: 'INV-0007',
    hasDuplicateNumber: true,
  });
});

test('a document renumbered while its share sheet is open keeps the printed number', async () => {
  const printedVersion = getPrintedVersion(documentB);
  await syncInOrder(phoneA, phoneB);

  await phoneB.dispatch(
    markSent(documentB.id, { channel: 'share', printedVersion }),
  );
  await syncInOrder(phoneB);

  expect(await readNumbers(phoneB)).toEqual({
    documentA: 'INV-0009',
    documentB: 'INV-0007',
  });
});

test('syncDocument resolves to the document with its settled number', async () => {
  await syncInOrder(phoneA);

  expect((await phoneB.dispatch(syncDocument(documentB.id))).number).toBe(
    'INV-0008',
  );
});

describe('when both went out', () => {
  beforeEach(async () => {
    await shareDocument(phoneA, documentA);
    await shareDocument(phoneB, documentB);
    await syncInOrder(phoneA, phoneB, phoneA);
  });

  test('both keep the number', async () => {
    expect(await readNumbers(phoneA)).toEqual({
      documentA: 'INV-0007',
      documentB: 'INV-0007',
    });
  });

  test('the later is flagged on both phones', () => {
    const expected = [
      {
        kind: 'duplicateNumber',
        recordId: documentB.id,
        actionLabel: 'Renumber',
      },
    ];

    expect(listNotices(phoneA)).toMatchObject(expected);
    expect(listNotices(phoneB)).toMatchObject(expected);
  });

  test('Renumber gives it the next number and clears the flag', async () => {
    await phoneA.dispatch(runNoticeAction(listNotices(phoneA)[0].id));
    await syncInOrder(phoneB);

    expect(await readNumbers(phoneB)).toEqual({
      documentA: 'INV-0007',
      documentB: 'INV-0008',
    });
    expect(listNotices(phoneB)).toMatchObject([{ kind: 'renumbered' }]);
  });

  test('the flag is shown again on the phone that undeletes the document', async () => {
    const editorCopy = await readRecord(phoneB, 'documents', documentB.id);
    await phoneB.dispatch(deleteDocument(documentB.id));
    await syncInOrder(phoneB);
    expect(listNotices(phoneB)).toEqual([]);

    await phoneB.dispatch(saveDocument(editorCopy));
    await syncInOrder(phoneB);

    expect(listNotices(phoneB)).toMatchObject([{ kind: 'duplicateNumber' }]);
  });

  test('a repeated Renumber request takes one number', async () => {
    await phoneA.dispatch(runNoticeAction(listNotices(phoneA)[0].id));

    await server.handleSync(phoneA.api.sync.mock.lastCall[0]);
    await syncInOrder(phoneB);

    expect((await readNumbers(phoneB)).documentB).toBe('INV-0008');
  });
});
