import {
  TEST_CONTEXT,
  createSentDocument,
  createTestDraft,
  createTestLine,
  createTestPayment,
} from '../../test/support/bookkeeping.js';
import { mergeRecords, stampRecord } from '../sync/index.js';
import {
  correctPayment,
  deriveDocumentState,
  describeActivity,
  describeDeletion,
  getOverpaymentWarning,
  listDocumentActions,
  markReceived,
  recordPayment,
  recordRefund,
  undoReceived,
  undoVoid,
  voidInvoice,
  withdrawPayment,
} from './index.js';

const OTHER_DEVICE_CONTEXT = {
  ...TEST_CONTEXT,
  deviceId: 'device-b',
  now: TEST_CONTEXT.now + 5000,
};
const locale = 'en-US';

const addPayment = (document, amount, fields) =>
  recordPayment(document, createTestPayment(amount, fields), TEST_CONTEXT);
const addRefund = (document, amount) =>
  recordRefund(document, createTestPayment(amount), TEST_CONTEXT);
const setTotal = (document, total) => ({
  ...document,
  lines: [createTestLine(1, total)],
});

const invoice = createSentDocument({ unitPrice: 50000 });
const partPaid = addPayment(invoice, 12000, { id: 'payment-1' });
const received = markReceived(invoice, TEST_CONTEXT);

describe('a payment', () => {
  test('reduces the balance', () => {
    expect(deriveDocumentState(partPaid)).toMatchObject({
      status: 'Outstanding',
      balance: 38000,
      paidAt: null,
      labels: ['Part paid'],
    });
  });

  test('above the balance shows as Overpaid', () => {
    expect(deriveDocumentState(addPayment(partPaid, 40000))).toMatchObject({
      status: 'Received',
      balance: 0,
      overpaid: 2000,
      labels: ['Overpaid'],
    });
  });

  test('with a repeated id is recorded once', () => {
    expect(addPayment(partPaid, 12000, { id: 'payment-1' })).toBe(partPaid);
  });

  test('must be positive', () => {
    expect(() => addPayment(invoice, 0)).toThrow('greater than 0');
  });

  test('keeps its correction when merged with the original', () => {
    const corrected = correctPayment(
      partPaid,
      { id: 'payment-1', amount: 1200 },
      TEST_CONTEXT,
    );
    expect(deriveDocumentState(mergeRecords(partPaid, corrected)).paid).toBe(
      1200,
    );
  });

  test('stays withdrawn when merged with the original', () => {
    const withdrawn = withdrawPayment(
      partPaid,
      { id: 'payment-1' },
      TEST_CONTEXT,
    );
    expect(deriveDocumentState(mergeRecords(partPaid, withdrawn)).paid).toBe(0);
  });

  test('does not count toward a total in another currency', () => {
    expect(deriveDocumentState({ ...partPaid, currency: 'JPY' }).balance).toBe(
      50000,
    );
  });
});

describe('a refund', () => {
  test('reopens a received invoice', () => {
    expect(deriveDocumentState(addRefund(received, 7000))).toMatchObject({
      status: 'Outstanding',
      paid: 43000,
      balance: 7000,
    });
  });

  test('cannot exceed what was paid', () => {
    expect(() => addRefund(partPaid, 12001)).toThrow(
      'more refunded than was paid',
    );
  });

  test('blocks withdrawing the payment that it returns', () => {
    expect(() =>
      withdrawPayment(
        addRefund(partPaid, 100),
        { id: 'payment-1' },
        TEST_CONTEXT,
      ),
    ).toThrow('more refunded than was paid');
  });
});

describe('Mark received', () => {
  const markedTwice = mergeRecords(
    received,
    markReceived(invoice, OTHER_DEVICE_CONTEXT),
  );

  test('settles the remaining balance', () => {
    const { payments } = deriveDocumentState(
      markReceived(partPaid, TEST_CONTEXT),
    );
    expect(payments.map(payment => payment.amount)).toEqual([12000, 38000]);
  });

  test('takes a Draft directly to Received', () => {
    expect(
      deriveDocumentState(markReceived(createTestDraft(), TEST_CONTEXT)),
    ).toMatchObject({
      status: 'Received',
      sentAt: null,
      paidAt: TEST_CONTEXT.now,
    });
  });

  test('settles a zero total', () => {
    expect(
      deriveDocumentState(
        markReceived(createSentDocument({ unitPrice: 0 }), TEST_CONTEXT),
      ).status,
    ).toBe('Received');
  });

  test('on two devices counts once', () => {
    expect(deriveDocumentState(markedTwice).paid).toBe(50000);
  });

  test('on a second device does not cancel a refund that it had not seen', () => {
    const merged = mergeRecords(
      addRefund(received, 7000),
      markReceived(invoice, OTHER_DEVICE_CONTEXT),
    );
    expect(deriveDocumentState(merged).paid).toBe(43000);
  });

  test('settles again after a refund', () => {
    expect(
      deriveDocumentState(
        markReceived(addRefund(received, 7000), TEST_CONTEXT),
      ),
    ).toMatchObject({ status: 'Received', paid: 50000 });
  });

  test('survives a later edit on another device', () => {
    const edited = stampRecord(
      { ...invoice, notes: 'Side gate' },
      invoice,
      OTHER_DEVICE_CONTEXT,
    );
    expect(deriveDocumentState(mergeRecords(received, edited)).status).toBe(
      'Received',
    );
  });

  test('does not cover a later increase of the total', () => {
    expect(deriveDocumentState(setTotal(received, 65000))).toMatchObject({
      status: 'Outstanding',
      balance: 15000,
    });
  });

  test('is undone for both devices', () => {
    expect(
      deriveDocumentState(undoReceived(markedTwice, TEST_CONTEXT)),
    ).toMatchObject({ status: 'Outstanding', paid: 0, paidAt: null });
  });

  test('is undone only for the current total', () => {
    const receivedAgain = markReceived(setTotal(received, 65000), TEST_CONTEXT);
    expect(
      deriveDocumentState(undoReceived(receivedAgain, TEST_CONTEXT)).paid,
    ).toBe(50000);
  });

  test('has no Undo when payments settled the invoice', () => {
    expect(listDocumentActions(addPayment(invoice, 50000))).not.toContain(
      'undoReceived',
    );
  });
});

describe('a void invoice', () => {
  const voided = voidInvoice(partPaid, TEST_CONTEXT);

  test('owes nothing and keeps its payments', () => {
    expect(deriveDocumentState(voided, { today: '2030-01-01' })).toMatchObject({
      balance: 0,
      paid: 12000,
      labels: ['Void'],
    });
  });

  test('takes no further payment', () => {
    expect(() => addPayment(voided, 100)).toThrow("can't be done");
  });

  test('can be restored', () => {
    expect(deriveDocumentState(undoVoid(voided, TEST_CONTEXT)).balance).toBe(
      38000,
    );
  });
});

describe('getOverpaymentWarning', () => {
  const overpaid = setTotal(partPaid, 10000);

  test('warns when an edit takes the total below what was paid', () => {
    expect(
      getOverpaymentWarning(overpaid, { previousDocument: partPaid, locale }),
    ).toContain('overpaid by $20.00');
  });

  test('does not warn again for an existing overpayment', () => {
    expect(
      getOverpaymentWarning(overpaid, { previousDocument: overpaid, locale }),
    ).toBeNull();
  });
});

test('describeDeletion names the amounts that leave the books', () => {
  expect(describeDeletion(partPaid, { locale })).toEqual({
    message: expect.stringContaining(
      '$120.00 will be removed from Received. $380.00 will be removed from Outstanding.',
    ),
    canVoid: true,
  });
});

test('describeActivity lists the newest entry first', () => {
  expect(
    describeActivity(markReceived(partPaid, TEST_CONTEXT), { locale }),
  ).toMatchObject([
    { title: 'Marked received', detail: '$380.00' },
    { title: 'Payment received', detail: '$120.00 · Cash' },
    { title: 'Shared', detail: '$500.00' },
  ]);
});
