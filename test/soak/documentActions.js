// Each action receives the world, a phone and the document as that phone shows it.
import { createId, createSentEntry } from '@chalkbill/core';

import { appendActivity, readRecord } from '../../functions/sync/index.js';
import * as documents from '../../src/services/documents/index.js';
import { syncDocument } from '../../src/services/sync/index.js';

const PAYMENT_DETAILS = {
  date: '2027-03-01',
  method: 'cash',
  note: 'Paid on site',
};

export const createUnitPrice = random => random.nextInteger(1, 4) * 10000;

const listEntries = (document, kinds) =>
  document.activity.filter(
    entry => kinds.includes(entry.kind) && !entry.withdrawn,
  );

/** Records the entry that an action appended, with the values that the user gave. */
const recordNewEntry = (history, before, after, fields) => {
  if (after.activity.length > before.activity.length) {
    history.entries.set(after.activity.at(-1).id, {
      documentId: before.id,
      ...fields,
    });
  }
};

const editDocument = async ({ history, random }, phone, document) => {
  const { id, notes, lines } = document;
  const token = history.createToken();
  await phone.dispatch(
    documents.saveDocument({
      ...document,
      notes: `${notes} ${token}`,
      lines: [{ ...lines[0], unitPrice: createUnitPrice(random) }],
    }),
  );
  history.saves.push({ collection: 'documents', id, token });
};

const deleteDocument = async ({ history }, phone, document) => {
  await phone.dispatch(documents.deleteDocument(document.id));
  history.recordDiscard('documents', document);
};

const shareDocument = async ({ history }, phone, document) => {
  const result = await phone.dispatch(
    documents.markSent(document.id, { channel: 'share' }),
  );
  recordNewEntry(history, document, result.document, {
    kind: 'sent',
    number: document.number,
  });
};

const writeSentEntry = async ({ history, server }, document, entry) => {
  const { services, uid } = server;
  const isDeleted = !(await readRecord(
    services,
    uid,
    'documents',
    document.id,
  ));
  await appendActivity(services, uid, document.id, entry);
  history.entries.set(entry.id, {
    documentId: document.id,
    kind: 'sent',
    number: document.number,
  });
  if (isDeleted) {
    // Deleted while the mail was going out: no copy may be left to undelete.
    history.recordDiscard('documents', { id: document.id, activity: [entry] });
  }
};

const emailDocument = async (world, phone, { id }) => {
  const sendEmail = async () => {
    const document = await phone.dispatch(syncDocument(id));
    const entry = createSentEntry(document, {
      id: createId(),
      channel: 'email',
      now: world.getTime(),
      deviceId: 'server',
    });
    await world.network.sendRequest(() =>
      writeSentEntry(world, document, entry),
    );
  };
  await phone.dispatch(documents.freezeSnapshots(id));
  world.runInBackground(sendEmail());
};

const markAccepted = (world, phone, { id }) =>
  phone.dispatch(documents.markAccepted(id));

const convertEstimate = async ({ history }, phone, { id }) => {
  await phone.dispatch(documents.convertEstimate(id));
  history.convertedEstimateIds.add(id);
};

const markReceived = async ({ history }, phone, document) => {
  const marked = await phone.dispatch(documents.markReceived(document.id));
  // One line with a quantity of 1 and no tax.
  const total = document.lines[0].unitPrice;
  recordNewEntry(history, document, marked, { kind: 'settled', total });
};

const undoReceived = async ({ history }, phone, document) => {
  await phone.dispatch(documents.undoReceived(document.id));
  for (const { id } of listEntries(document, ['settled'])) {
    history.entries.get(id).mayBeWithdrawn = true;
  }
};

const createMoneyAction =
  (kind, createThunk, maxAmount) =>
  async ({ history, random }, phone, document) => {
    const amount = random.nextInteger(1, maxAmount);
    const next = await phone.dispatch(
      createThunk(document.id, { ...PAYMENT_DETAILS, amount }),
    );
    recordNewEntry(history, document, next, { kind, amounts: [amount] });
  };

const correctPayment = async ({ history, random }, phone, document) => {
  const entry = random.pickItem(listEntries(document, ['payment']));
  const recorded = history.entries.get(entry.id);
  if (random.nextBoolean(0.3)) {
    await phone.dispatch(
      documents.withdrawPayment(document.id, { id: entry.id }),
    );
    recorded.mayBeWithdrawn = true;
    return;
  }
  const amount = Math.max(...recorded.amounts) + 1;
  await phone.dispatch(
    documents.correctPayment(document.id, { id: entry.id, amount }),
  );
  // Concurrent corrections may win instead, but the corrected amount may not return.
  recorded.amounts = [
    ...recorded.amounts.filter(other => other !== entry.amount),
    amount,
  ];
};

/** By the id that core's listDocumentActions gives each action. */
export const DOCUMENT_ACTIONS = {
  edit: editDocument,
  delete: deleteDocument,
  send: (world, phone, document) =>
    (world.random.nextBoolean(0.7) ? shareDocument : emailDocument)(
      world,
      phone,
      document,
    ),
  markSent: shareDocument,
  markAccepted,
  convert: convertEstimate,
  markReceived,
  undoReceived,
  recordPayment: createMoneyAction('payment', documents.recordPayment, 6000),
  recordRefund: createMoneyAction('refund', documents.recordRefund, 1000),
  correctPayment,
};

export const hasPayment = document =>
  listEntries(document, ['payment']).length > 0;
