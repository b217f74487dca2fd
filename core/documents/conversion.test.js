import {
  TEST_CONTEXT,
  acceptAndConvertEstimate,
  createSentDocument,
  createTestLine,
  createTestPayment,
} from '../../test/support/bookkeeping.js';
import { createTombstone, mergeRecords, stampRecord } from '../sync/index.js';
import {
  convertEstimate,
  deriveDocumentState,
  isUntouchedConversion,
  listDocumentActions,
  markReceived,
  markSent,
  recordPayment,
  recordRefund,
} from './index.js';

const OTHER_DEVICE_CONTEXT = {
  ...TEST_CONTEXT,
  deviceId: 'device-b',
  now: TEST_CONTEXT.now + 5000,
};

const CONTENT = {
  currency: 'GBP',
  lines: [createTestLine(6, 9500)],
  discount: 7000,
  taxRatePct: 20,
  taxName: 'VAT',
  notes: 'Scaffold by others',
  templateId: 'other-template',
  jobAddress: 'Unit 3',
  orderNumber: 'PO-7',
  printedPhotoIds: ['photo-1'],
};

const pendingEstimate = createSentDocument({
  type: 'estimate',
  deposit: { pct: 25 },
  ...CONTENT,
});

describe('convertEstimate', () => {
  const { estimate, invoice } = acceptAndConvertEstimate(pendingEstimate);
  const laterConversion = acceptAndConvertEstimate(
    pendingEstimate,
    OTHER_DEVICE_CONTEXT,
  );

  test("copies the estimate's content, not the profile's defaults", () => {
    expect(invoice).toMatchObject({
      ...CONTENT,
      clientSnapshot: estimate.clientSnapshot,
    });
  });

  test('creates a Draft with the same total', () => {
    expect(deriveDocumentState(invoice)).toMatchObject({
      status: 'Draft',
      total: 60000,
    });
  });

  test('links the documents both ways', () => {
    expect(invoice.sourceEstimateId).toBe(estimate.id);
    expect(deriveDocumentState(estimate).convertedInvoiceId).toBe(invoice.id);
  });

  test('requires acceptance', () => {
    expect(() => convertEstimate(pendingEstimate, TEST_CONTEXT)).toThrow(
      "can't be done",
    );
  });

  test('is allowed once', () => {
    expect(() => convertEstimate(estimate, TEST_CONTEXT)).toThrow(
      'already been converted',
    );
  });

  test('makes the estimate read-only', () => {
    expect(listDocumentActions(estimate)).toEqual([
      'openInvoice',
      'send',
      'duplicate',
      'delete',
    ]);
  });

  test('offers Duplicate once the invoice is deleted', () => {
    expect(listDocumentActions(estimate, { hasInvoice: false })).toEqual([
      'duplicate',
      'send',
      'delete',
    ]);
  });

  test('derives the same invoice id on two devices', () => {
    expect(laterConversion.invoice.id).toBe(invoice.id);
  });

  test('loses to an earlier edit', () => {
    const edited = stampRecord(
      { ...invoice, notes: 'Edited' },
      invoice,
      TEST_CONTEXT,
    );
    expect(mergeRecords(laterConversion.invoice, edited).notes).toBe('Edited');
  });

  test('loses to an earlier delete', () => {
    const tombstone = stampRecord(
      createTombstone(invoice),
      invoice,
      TEST_CONTEXT,
    );
    expect(mergeRecords(laterConversion.invoice, tombstone).deleted).toBe(true);
  });

  test('is no longer untouched once sent', () => {
    expect(
      isUntouchedConversion(
        markSent(invoice, { channel: 'share' }, TEST_CONTEXT),
      ),
    ).toBe(false);
  });
});

describe('a deposit', () => {
  const estimateWithDeposit = recordPayment(
    pendingEstimate,
    createTestPayment(10000),
    OTHER_DEVICE_CONTEXT,
  );
  const { estimate: sourceEstimate, invoice } = convertEstimate(
    estimateWithDeposit,
    TEST_CONTEXT,
  );

  test('reduces the deposit due', () => {
    expect(deriveDocumentState(estimateWithDeposit)).toMatchObject({
      depositRequested: 15000,
      depositDue: 5000,
    });
  });

  test('accepts the estimate', () => {
    expect(deriveDocumentState(estimateWithDeposit).labels).toEqual([
      'Accepted',
      'Deposit paid',
    ]);
  });

  test('carries to the Draft invoice', () => {
    expect(deriveDocumentState(invoice, { sourceEstimate })).toMatchObject({
      status: 'Draft',
      carriedDeposit: 10000,
      balance: 50000,
      isCurrencyLocked: true,
    });
  });

  test('counts once when it syncs after the invoice was marked received', () => {
    const received = markReceived(invoice, TEST_CONTEXT);
    expect(deriveDocumentState(received, { sourceEstimate })).toMatchObject({
      paid: 60000,
      overpaid: 0,
    });
  });

  test('can be refunded without issuing the Draft invoice', () => {
    const context = { ...TEST_CONTEXT, sourceEstimate };
    const refunded = recordRefund(invoice, createTestPayment(10000), context);
    expect(deriveDocumentState(refunded, context)).toMatchObject({
      status: 'Draft',
      paid: 0,
    });
  });

  test('stops counting when its estimate is deleted', () => {
    expect(
      deriveDocumentState(invoice, {
        sourceEstimate: createTombstone(sourceEstimate),
      }).balance,
    ).toBe(60000);
  });
});
