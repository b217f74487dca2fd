import { createSentEntry } from '@chalkbill/core';

import { appendActivity } from '../../functions/sync/index.js';
import {
  correctPayment,
  deleteDocument,
  markSent,
  readDocument,
  recordPayment,
  updateDocument,
} from '../../src/services/documents/index.js';
import { runNoticeAction } from '../../src/services/sync/index.js';
import { createTestPayment } from '../support/bookkeeping.js';
import { listServerRecords } from '../support/syncServer.js';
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
  photoIds: [],
};

beforeEach(installAdvancingClock);

test('a deletion leaves no lines, client or job input on the server', async () => {
  const { server, phoneA, id } = await createSharedDocument({
    jobInput: JOB_INPUT,
  });

  await phoneA.dispatch(deleteDocument(id));
  await syncInOrder(phoneA);

  const documents = await listServerRecords(server, 'documents');
  expect(documents).toMatchObject([{ id, deleted: true }]);
  expect(JSON.stringify(documents)).not.toMatch(
    /Paint hallway|Ann Lee|Two coats/,
  );
});

describe('a payment note', () => {
  const NOTE = 'Check 1041';
  let shared;

  const readServerText = async () =>
    JSON.stringify(await listServerRecords(shared.server, 'documents'));

  const readPayments = async phone =>
    (await phone.dispatch(readDocument(shared.id))).state.payments;

  beforeEach(async () => {
    shared = await createSharedDocument();
    const payment = createTestPayment(800, { id: 'payment', note: NOTE });
    await shared.phoneA.dispatch(recordPayment(shared.id, payment));
    await syncInOrder(shared.phoneA, shared.phoneB);
  });

  test('leaves the server with its document', async () => {
    const { phoneA, id } = shared;

    await phoneA.dispatch(deleteDocument(id));
    await syncInOrder(phoneA);

    expect(await readServerText()).not.toContain(NOTE);
  });

  test('does not reach the tombstone through a concurrent correction', async () => {
    const { phoneA, phoneB, id } = shared;
    await phoneA.dispatch(deleteDocument(id));
    await phoneB.dispatch(correctPayment(id, { id: 'payment', amount: 900 }));

    await syncInOrder(phoneA, phoneB);

    expect(await readServerText()).not.toContain(NOTE);
  });

  test('returns when its document is undeleted', async () => {
    const { phoneA, phoneB, id } = shared;
    await phoneA.dispatch(deleteDocument(id));
    await phoneB.dispatch(markSent(id, { channel: 'share' }));

    await syncInOrder(phoneA, phoneB, phoneA);

    expect(await readPayments(phoneA)).toMatchObject([
      { amount: 800, note: NOTE },
    ]);
  });

  test('returns from a third phone when the undeleting phone never had it', async () => {
    const { server, phoneA, phoneB, id } = shared;
    const phoneC = await createPhone(server);
    await phoneA.dispatch(correctPayment(id, { id: 'payment', note: 'Cash' }));
    await syncInOrder(phoneA, phoneC);
    await phoneA.dispatch(deleteDocument(id));
    await phoneB.dispatch(markSent(id, { channel: 'share' }));

    await syncInOrder(phoneA, phoneB, phoneC, phoneB);

    expect(await readPayments(phoneB)).toMatchObject([{ note: 'Cash' }]);
  });
});

test('a document stays deleted when its deleter saw every payment', async () => {
  const { phoneA, phoneB, id } = await createSharedDocument();
  await phoneB.dispatch(recordPayment(id, createTestPayment(800)));
  await syncInOrder(phoneB, phoneA);

  await phoneA.dispatch(deleteDocument(id));
  await syncInOrder(phoneA, phoneB);

  expect((await readRecord(phoneB, 'documents', id)).deleted).toBe(true);
});

describe.each([
  ['deletion', ({ phoneA, phoneB }) => [phoneA, phoneB, phoneA]],
  ['unseen payment', ({ phoneA, phoneB }) => [phoneB, phoneA, phoneB]],
])('when the %s syncs first', (_, listSyncOrder) => {
  let shared;

  beforeEach(async () => {
    shared = await createSharedDocument();
    await shared.phoneB.dispatch(
      recordPayment(shared.id, createTestPayment(800)),
    );
    await shared.phoneA.dispatch(
      recordPayment(shared.id, createTestPayment(1200)),
    );
    await shared.phoneA.dispatch(deleteDocument(shared.id));
    await syncInOrder(...listSyncOrder(shared));
  });

  test('the document is undeleted with the payments of both phones', async () => {
    const { state } = await shared.phoneA.dispatch(readDocument(shared.id));

    expect(state).toMatchObject({ total: 10000, paid: 2000 });
  });

  test('both phones get a notice', () => {
    const expected = [{ title: 'Invoice INV-0007 was put back' }];

    expect(listNotices(shared.phoneA)).toMatchObject(expected);
    expect(listNotices(shared.phoneB)).toMatchObject(expected);
  });
});

test('a document deleted while its email went out is undeleted by the sender', async () => {
  const { server, phoneA, phoneB, id } = await createSharedDocument();
  const entry = createSentEntry(await readRecord(phoneB, 'documents', id), {
    id: 'email',
    channel: 'email',
    now: Date.now(),
    deviceId: 'server',
  });
  await phoneA.dispatch(deleteDocument(id));
  await syncInOrder(phoneA);

  await appendActivity(server.services, server.uid, id, entry);
  await syncInOrder(phoneB, phoneA);

  expect((await phoneA.dispatch(readDocument(id))).state.status).toBe(
    'Outstanding',
  );
});

test('an edit that lost to a deletion can be restored', async () => {
  const { phoneA, phoneB, id } = await createSharedDocument();
  await phoneB.dispatch(updateDocument(id, { notes: 'Edited' }));
  await phoneA.dispatch(deleteDocument(id));
  await syncInOrder(phoneA, phoneB);
  const [notice] = listNotices(phoneB);

  await phoneB.dispatch(runNoticeAction(notice.id));
  await syncInOrder(phoneB, phoneA);

  expect(notice.title).toBe('Invoice INV-0007 was deleted on another phone');
  expect(await readRecord(phoneA, 'documents', id)).toMatchObject({
    notes: 'Edited',
    number: 'INV-0007',
  });
});
