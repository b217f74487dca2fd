import { createLine } from '@chalkbill/core';

import { putRecords } from '../../../test/support/sampleInvoices.js';
import {
  createTestStore,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import { selectDashboardFigures, selectProfile } from '../../store/index.js';
import { deleteClient, saveClient } from '../clients/index.js';
import { listPrices } from '../prices/index.js';
import { updateProfile } from '../profile/index.js';
import {
  buildDraft,
  convertEstimate,
  deleteDocument,
  duplicateDocument,
  markAccepted,
  markReceived,
  markSent,
  readDocument,
  recordPayment,
  saveDocument,
  undoReceived,
  updateDocument,
  updateSnapshots,
  voidInvoice,
} from './index.js';

const PAYMENT = { amount: 3000, date: '2027-01-05', method: 'cash', note: '' };

let store;

beforeEach(async () => {
  ({ store } = await createTestStore());
});

const sendDocument = async fields => {
  const { id } = await saveTestDocument(store, fields);
  return (await store.dispatch(markSent(id, { channel: 'share' }))).document;
};

const acceptEstimate = async fields => {
  const { id } = await sendDocument({ type: 'estimate', ...fields });
  return store.dispatch(markAccepted(id));
};

const getDocument = async id =>
  (await store.dispatch(readDocument(id))).document;

const getTotals = () => selectDashboardFigures(store.getState()).currencies[0];

describe('numbering', () => {
  test('a double tap on Save takes one number', async () => {
    await store.dispatch(updateProfile({ nextInvoiceNo: 7 }));
    const draft = store.dispatch(buildDraft({ type: 'invoice' }));
    const results = await Promise.all([
      store.dispatch(saveDocument(draft)),
      store.dispatch(saveDocument(draft)),
    ]);
    expect(results.map(({ number }) => number)).toEqual([
      'INV-0007',
      'INV-0007',
    ]);
    expect(selectProfile(store.getState()).nextInvoiceNo).toBe(8);
  });

  test("a deleted document's number is not reused", async () => {
    await store.dispatch(deleteDocument((await saveTestDocument(store)).id));
    expect((await saveTestDocument(store)).number).toBe('INV-0002');
  });

  test('taking a number does not restamp the profile', async () => {
    const { updatedAt } = selectProfile(store.getState());
    await saveTestDocument(store);
    expect(selectProfile(store.getState()).updatedAt).toBe(updatedAt);
  });

  test('a duplicate is a Draft with the next number', async () => {
    const { id } = await sendDocument();
    expect(await store.dispatch(duplicateDocument(id))).toMatchObject({
      number: 'INV-0002',
      activity: [],
    });
  });
});

describe('a save from a stale editor', () => {
  test('keeps activity that was added meanwhile', async () => {
    const stale = await saveTestDocument(store);
    await store.dispatch(markReceived(stale.id));
    await store.dispatch(saveDocument({ ...stale, notes: 'Side gate' }));
    expect(await store.dispatch(readDocument(stale.id))).toMatchObject({
      document: { notes: 'Side gate' },
      state: { status: 'Received' },
    });
  });

  test("keeps the server's renumbering", async () => {
    const stale = await saveTestDocument(store);
    const numbering = { number: 'INV-0009', numberRevision: 1 };
    await putRecords(store, 'documents', [{ ...stale, ...numbering }]);
    expect(
      await store.dispatch(saveDocument({ ...stale, notes: 'Side gate' })),
    ).toMatchObject(numbering);
  });

  test('cannot change the currency after a payment', async () => {
    const stale = await sendDocument();
    await store.dispatch(recordPayment(stale.id, PAYMENT));
    await expect(
      store.dispatch(saveDocument({ ...stale, currency: 'EUR' })),
    ).rejects.toMatchObject({ code: 'currency-locked' });
  });

  test('cannot change a converted estimate', async () => {
    const stale = await acceptEstimate();
    await store.dispatch(convertEstimate(stale.id));
    await expect(
      store.dispatch(saveDocument({ ...stale, notes: 'Late' })),
    ).rejects.toMatchObject({ code: 'read-only' });
  });

  test('restores a document that was deleted meanwhile, under its number', async () => {
    const stale = await saveTestDocument(store);
    await store.dispatch(deleteDocument(stale.id));
    await store.dispatch(saveDocument(stale));
    expect((await getDocument(stale.id)).number).toBe('INV-0001');
  });
});

describe('conversion', () => {
  test('a double tap makes one invoice', async () => {
    const { id } = await acceptEstimate();
    const [first, second] = await Promise.all([
      store.dispatch(convertEstimate(id)),
      store.dispatch(convertEstimate(id)),
    ]);
    expect(second).toEqual(first);
    expect(selectProfile(store.getState()).nextInvoiceNo).toBe(2);
  });

  test('is refused after the invoice was deleted', async () => {
    const { id } = await acceptEstimate();
    await store.dispatch(
      deleteDocument((await store.dispatch(convertEstimate(id))).id),
    );
    await expect(store.dispatch(convertEstimate(id))).rejects.toMatchObject({
      code: 'already-converted',
    });
  });

  test("the invoice's balance follows its estimate's deposit", async () => {
    const estimate = await acceptEstimate();
    await store.dispatch(recordPayment(estimate.id, PAYMENT));
    const invoice = await store.dispatch(convertEstimate(estimate.id));
    await store.dispatch(markSent(invoice.id, { channel: 'manual' }));
    expect(getTotals()).toMatchObject({ received: 3000, outstanding: 7000 });
    await store.dispatch(deleteDocument(estimate.id));
    expect(getTotals()).toMatchObject({ received: 0, outstanding: 10000 });
  });
});

test('Mark received and Undo move the Dashboard totals', async () => {
  const { id } = await sendDocument();
  await store.dispatch(markReceived(id));
  expect(getTotals()).toMatchObject({ received: 10000, outstanding: 0 });
  await store.dispatch(undoReceived(id));
  expect(getTotals()).toMatchObject({ received: 0, outstanding: 10000 });
});

describe('snapshots', () => {
  let client;

  beforeEach(async () => {
    client = await store.dispatch(
      saveClient({ name: 'Ann Lee', address: '4 Mill Lane' }),
    );
  });

  const moveAndDeleteClient = async () => {
    await store.dispatch(
      saveClient({ id: client.id, address: '9 High Street' }),
    );
    await store.dispatch(deleteClient(client.id));
  };

  test('a sent invoice keeps the address that it went out with', async () => {
    const { id } = await sendDocument({ clientId: client.id });
    await moveAndDeleteClient();
    expect((await getDocument(id)).clientSnapshot.address).toBe('4 Mill Lane');
  });

  test("a Draft keeps a deleted client's latest address", async () => {
    const { id } = await saveTestDocument(store, { clientId: client.id });
    await moveAndDeleteClient();
    expect((await getDocument(id)).clientSnapshot.address).toBe(
      '9 High Street',
    );
  });

  test('editing a sent invoice keeps the old business name', async () => {
    const { id } = await sendDocument();
    await store.dispatch(updateProfile({ name: 'Roller Ltd' }));
    await store.dispatch(updateDocument(id, { notes: 'Thanks' }));
    expect((await getDocument(id)).businessSnapshot.name).toBe('Brush & Co');
  });

  test("choosing another client for a sent invoice takes that client's details", async () => {
    const { id } = await sendDocument();
    await store.dispatch(updateDocument(id, { clientId: client.id }));
    expect((await getDocument(id)).clientSnapshot.address).toBe('4 Mill Lane');
  });
});

describe('sending', () => {
  test('teaches the price book on the first send only', async () => {
    const { id } = await sendDocument();
    await store.dispatch(markSent(id, { channel: 'share' }));
    expect(await store.dispatch(listPrices())).toMatchObject([
      { description: 'Paint hallway', unitPrice: 10000, useCount: 1 },
    ]);
  });

  test('asks before replacing a known price', async () => {
    await sendDocument();
    const { id } = await saveTestDocument(store, {
      lines: [createLine({ description: 'Paint hallway', unitPrice: 12000 })],
    });
    const { priceQuestions } = await store.dispatch(
      markSent(id, { channel: 'manual' }),
    );
    expect(priceQuestions).toMatchObject([
      { price: { unitPrice: 10000 }, proposedUnitPrice: 12000 },
    ]);
  });

  test("by email stores the server's entry once", async () => {
    const entry = { ...(await sendDocument()).activity[0], channel: 'email' };
    const { id } = await saveTestDocument(store);
    await store.dispatch(markSent(id, { channel: 'email', entry }));
    await store.dispatch(markSent(id, { channel: 'email', entry }));
    expect((await getDocument(id)).activity).toEqual([entry]);
  });
});

describe('updateSnapshots', () => {
  const businessIds = [{ label: 'VAT no.', value: 'GB123456789' }];

  test('gives a sent invoice the current business details', async () => {
    const { id } = await sendDocument();
    await store.dispatch(updateProfile({ businessIds }));

    await store.dispatch(updateSnapshots(id));

    expect((await getDocument(id)).businessSnapshot.businessIds).toEqual(
      businessIds,
    );
  });

  test("gives a sent invoice the client's current address", async () => {
    const client = await store.dispatch(saveClient({ name: 'Ann Lee' }));
    const { id } = await sendDocument({ clientId: client.id });
    await store.dispatch(saveClient({ ...client, address: '9 Dock Street' }));

    await store.dispatch(updateSnapshots(id));

    expect((await getDocument(id)).clientSnapshot.address).toBe(
      '9 Dock Street',
    );
  });

  test('labels the invoice as changed, with the same total', async () => {
    const { id } = await sendDocument();
    await store.dispatch(updateProfile({ businessIds, taxRatePct: 20 }));

    await store.dispatch(updateSnapshots(id));

    const { state } = await store.dispatch(readDocument(id));
    expect(state).toMatchObject({ changedSinceSent: true, total: 10000 });
  });

  test('rejects a void invoice', async () => {
    const { id } = await sendDocument();
    await store.dispatch(voidInvoice(id));
    await store.dispatch(updateProfile({ businessIds }));

    await expect(store.dispatch(updateSnapshots(id))).rejects.toMatchObject({
      code: 'action-unavailable',
    });
  });
});
