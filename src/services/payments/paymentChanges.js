// A change is {operation, documentId, payment}. `documentId` is the document that
// holds the entry: for a carried deposit, the invoice's estimate.
import {
  UserFacingError,
  correctPayment,
  deriveDocumentState,
  getOverpaymentWarning,
  recordPayment,
  recordRefund,
  withdrawPayment,
} from '@chalkbill/core';

import { runDocumentTransaction } from '../documents/documentContext.js';
import { applyTransition } from '../documents/index.js';

const TRANSITIONS = {
  correctPayment,
  recordPayment,
  recordRefund,
  withdrawPayment,
};

const simulateChange = (
  document,
  { operation, documentId, payment },
  context,
) => {
  const transition = TRANSITIONS[operation];
  const { sourceEstimate } = context;
  if (documentId === document.id) {
    return { document: transition(document, payment, context), sourceEstimate };
  }
  const estimateContext = { ...context, sourceEstimate: null };
  return {
    document,
    sourceEstimate: transition(sourceEstimate, payment, estimateContext),
  };
};

/**
 * Checks a change against the balance of the viewed document, and writes nothing.
 * Resolves to an overpayment warning or null; rejects if the change is not allowed.
 */
export const checkPaymentChange = (viewedDocumentId, change, { locale }) =>
  runDocumentTransaction(viewedDocumentId, (stored, context) => {
    const { document, sourceEstimate } = simulateChange(
      stored,
      change,
      context,
    );
    const previous = deriveDocumentState(stored, context);
    const next = deriveDocumentState(document, { sourceEstimate });
    // Core checks one document at a time, and an estimate cannot see its invoice's refunds.
    if (next.paid < Math.min(previous.paid, 0)) {
      throw new UserFacingError(
        'refund-exceeds-paid',
        'This deposit has been refunded. Change or remove the refund first.',
      );
    }
    return next.overpaid > previous.overpaid
      ? getOverpaymentWarning(document, { sourceEstimate, locale })
      : null;
  });

export const applyPaymentChange = ({ operation, documentId, payment }) =>
  applyTransition(documentId, (document, context) =>
    TRANSITIONS[operation](document, payment, context),
  );
