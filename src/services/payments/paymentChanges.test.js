import { createId } from '@chalkbill/core';

import {
  createTestStore,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import {
  convertEstimate,
  markSent,
  readDocument,
  recordPayment,
  recordRefund,
} from '../documents/index.js';
import { applyPaymentChange, checkPaymentChange } from './index.js';

const DETAILS = { date: '2027-03-01', method: 'cash', note: '' };

/** An invoice of 100.00 whose estimate holds a deposit of 30.00. */
const createInvoiceWithDeposit = async () => {
  const { store } = await createTestStore();
  const { dispatch } = store;
  const estimate = await saveTestDocument(store, { type: 'estimate' });
  const depositId = createId();
  await dispatch(markSent(estimate.id, { channel: 'manual' }));
  await dispatch(
    recordPayment(estimate.id, { ...DETAILS, id: depositId, amount: 3000 }),
  );
  const { id: invoiceId } = await dispatch(convertEstimate(estimate.id));
  return {
    dispatch,
    invoiceId,
    createChange: (operation, fields) => ({
      operation,
      documentId: estimate.id,
      payment: { id: depositId, ...fields },
    }),
    checkChange: change =>
      dispatch(checkPaymentChange(invoiceId, change, { locale: 'en-US' })),
  };
};

test("correcting a carried deposit changes the invoice's balance", async () => {
  const { dispatch, invoiceId, createChange } =
    await createInvoiceWithDeposit();

  await dispatch(
    applyPaymentChange(createChange('correctPayment', { amount: 4500 })),
  );

  const { state } = await dispatch(readDocument(invoiceId));
  expect(state.balance).toBe(5500);
});

test('a deposit correction that overpays the invoice gives a warning', async () => {
  const { dispatch, invoiceId, createChange, checkChange } =
    await createInvoiceWithDeposit();
  await dispatch(recordPayment(invoiceId, { ...DETAILS, amount: 6000 }));

  const warning = await checkChange(
    createChange('correctPayment', { amount: 4500 }),
  );

  expect(warning).toContain('overpaid by $5.00');
});

test('a deposit that the invoice has refunded cannot be removed', async () => {
  const { dispatch, invoiceId, createChange, checkChange } =
    await createInvoiceWithDeposit();
  await dispatch(recordRefund(invoiceId, { ...DETAILS, amount: 3000 }));

  await expect(
    checkChange(createChange('withdrawPayment')),
  ).rejects.toMatchObject({
    code: 'refund-exceeds-paid',
  });
});
