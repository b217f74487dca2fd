import fc from 'fast-check';

import {
  createTestStore,
  saveTestDocument,
} from '../../test/support/testStore.js';
import {
  convertEstimate,
  deleteDocument,
  markAccepted,
  markReceived,
  markSent,
  recordPayment,
  undoReceived,
  updateDocument,
  voidInvoice,
} from '../services/documents/index.js';
import { loadSummaries } from '../services/records/index.js';
import { selectDashboardFigures } from '../store/index.js';

const ACTIONS = [
  convertEstimate,
  deleteDocument,
  markAccepted,
  markReceived,
  undoReceived,
  voidInvoice,
  id => markSent(id, { channel: 'manual' }),
  id =>
    recordPayment(id, {
      amount: 2500,
      date: '2027-01-05',
      method: 'cash',
      note: '',
    }),
  id => updateDocument(id, { currency: 'GBP' }),
  id => updateDocument(id, { issueDate: '2020-01-01', discount: 1000 }),
];

const stepsArbitrary = fc.array(
  fc.tuple(fc.nat(ACTIONS.length - 1), fc.nat(99)),
  { minLength: 15, maxLength: 25 },
);

const playHistory = async steps => {
  const { store, storage } = await createTestStore();
  await saveTestDocument(store);
  await saveTestDocument(store, { currency: 'EUR' });
  const estimate = await saveTestDocument(store, { type: 'estimate' });
  await store.dispatch(markSent(estimate.id, { channel: 'manual' }));
  await store.dispatch(markAccepted(estimate.id));

  for (const [actionIndex, documentIndex] of steps) {
    const summaries = await store.dispatch(loadSummaries('documents'));
    const { id } = summaries[documentIndex % summaries.length] ?? estimate;
    // A document refuses the actions that do not apply to it.
    await Promise.allSettled([store.dispatch(ACTIONS[actionIndex](id))]);
  }
  return storage;
};

const readBooks = async storage => {
  const { store } = await createTestStore({ storage });
  return {
    figures: selectDashboardFigures(store.getState()),
    summaries: await store.dispatch(loadSummaries('documents')),
  };
};

test('after any history, the stored totals and index equal those rebuilt from the records', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const storage = await playHistory(steps);
      const storedBooks = await readBooks(storage);
      storage.values.delete('account/owner/manifest');
      expect(storedBooks).toEqual(await readBooks(storage));
    }),
    { seed: 6, numRuns: 40 },
  ));
