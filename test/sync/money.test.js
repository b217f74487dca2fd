import {
  convertEstimate,
  deleteDocument,
  markAccepted,
  markReceived,
  markSent,
  readDocument,
  recordPayment,
  saveDocument,
  updateDocument,
} from '../../src/services/documents/index.js';
import { createTestLine, createTestPayment } from '../support/bookkeeping.js';
import { listServerRecords } from '../support/syncServer.js';
import { saveTestDocument } from '../support/testStore.js';
import {
  createPhone,
  createSharedDocument,
  installAdvancingClock,
  listNotices,
  readRecord,
  syncInOrder,
} from './phones.js';

beforeEach(installAdvancingClock);

const createSharedInvoice = total =>
  createSharedDocument({ lines: [createTestLine(1, total)] });

const createAcceptedEstimate = async () => {
  const shared = await createSharedDocument({ type: 'estimate' });
  await shared.phoneA.dispatch(markSent(shared.id, { channel: 'manual' }));
  await shared.phoneA.dispatch(markAccepted(shared.id));
  await syncInOrder(shared.phoneA, shared.phoneB);
  return shared;
};

const readState = async (phone, id) =>
  (await phone.dispatch(readDocument(id))).state;

test('220.00 marked received offline reaches the other phone after a restart', async () => {
  const { server, phoneA, phoneB, id } = await createSharedInvoice(22000);
  await phoneA.dispatch(markReceived(id));

  await syncInOrder(
    await createPhone(server, { storage: phoneA.storage }),
    phoneB,
  );

  expect(await readState(phoneB, id)).toMatchObject({
    status: 'Received',
    paid: 22000,
  });
});

test('a later edit of the notes leaves 300.00 received on both phones', async () => {
  const { phoneA, phoneB, id } = await createSharedInvoice(30000);
  await phoneA.dispatch(markReceived(id));
  await phoneB.dispatch(updateDocument(id, { notes: 'Side gate' }));

  await syncInOrder(phoneA, phoneB, phoneA);

  const expected = {
    document: { notes: 'Side gate' },
    state: { status: 'Received', paid: 30000 },
  };
  expect(await phoneA.dispatch(readDocument(id))).toMatchObject(expected);
  expect(await phoneB.dispatch(readDocument(id))).toMatchObject(expected);
});

test('"Mark received" on two phones counts once', async () => {
  const { phoneA, phoneB, id } = await createSharedInvoice(30000);
  await phoneA.dispatch(markReceived(id));
  await phoneB.dispatch(markReceived(id));

  await syncInOrder(phoneA, phoneB);

  expect(await readState(phoneB, id)).toMatchObject({
    paid: 30000,
    overpaid: 0,
  });
});

test('part payments on two phones both count', async () => {
  const { phoneA, phoneB, id } = await createSharedInvoice(400000);
  await phoneA.dispatch(recordPayment(id, createTestPayment(120000)));
  await phoneB.dispatch(recordPayment(id, createTestPayment(80000)));

  await syncInOrder(phoneA, phoneB);

  expect(await readState(phoneB, id)).toMatchObject({
    paid: 200000,
    balance: 200000,
  });
});

test('converting on two phones makes one invoice', async () => {
  const { server, phoneA, phoneB, id } = await createAcceptedEstimate();
  await phoneA.dispatch(convertEstimate(id));
  await phoneB.dispatch(convertEstimate(id));

  await syncInOrder(phoneA, phoneB);

  const documents = await listServerRecords(server, 'documents');
  expect(documents.map(document => document.number)).toEqual([
    'EST-0001',
    'INV-0007',
  ]);
});

test('a later conversion does not replace an edited invoice', async () => {
  const { phoneA, phoneB, id } = await createAcceptedEstimate();
  const invoice = await phoneA.dispatch(convertEstimate(id));
  await phoneA.dispatch(updateDocument(invoice.id, { notes: 'Edited' }));
  await phoneB.dispatch(convertEstimate(id));

  await syncInOrder(phoneA, phoneB);

  expect((await readRecord(phoneB, 'documents', invoice.id)).notes).toBe(
    'Edited',
  );
});

test('an edit overwritten from an editor opened on the untouched conversion is kept', async () => {
  const { phoneA, phoneB, id } = await createAcceptedEstimate();
  const editorCopy = await phoneA.dispatch(convertEstimate(id));
  await syncInOrder(phoneA, phoneB);
  await phoneB.dispatch(updateDocument(editorCopy.id, { notes: 'Meanwhile' }));
  await syncInOrder(phoneB, phoneA);

  await phoneA.dispatch(saveDocument({ ...editorCopy, notes: 'Stale' }));
  await syncInOrder(phoneA, phoneB);

  expect(listNotices(phoneB)).toMatchObject([{ kind: 'lostEdit' }]);
});

test('a later conversion does not undelete the invoice', async () => {
  const { phoneA, phoneB, id } = await createAcceptedEstimate();
  const invoice = await phoneA.dispatch(convertEstimate(id));
  await phoneA.dispatch(deleteDocument(invoice.id));
  await phoneB.dispatch(convertEstimate(id));

  await syncInOrder(phoneA, phoneB);

  expect((await readRecord(phoneB, 'documents', invoice.id)).deleted).toBe(
    true,
  );
});

test('two conversions agree on one number when the first was deleted under a taken number', async () => {
  const { phoneA, phoneB, id } = await createAcceptedEstimate();
  await saveTestDocument(phoneB);
  await syncInOrder(phoneB);
  const invoice = await phoneA.dispatch(convertEstimate(id));
  await phoneA.dispatch(deleteDocument(invoice.id));
  await phoneB.dispatch(convertEstimate(id));

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(await readRecord(phoneB, 'documents', invoice.id)).toEqual(
    await readRecord(phoneA, 'documents', invoice.id),
  );
});

test('a deposit carries over when the other phone deleted the estimate meanwhile', async () => {
  const { phoneA, phoneB, id } = await createAcceptedEstimate();
  await phoneA.dispatch(recordPayment(id, createTestPayment(3000)));
  await syncInOrder(phoneA, phoneB);
  const invoice = await phoneB.dispatch(convertEstimate(id));
  await phoneA.dispatch(deleteDocument(id));

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(await readState(phoneA, invoice.id)).toMatchObject({
    paid: 3000,
    balance: 7000,
  });
});
