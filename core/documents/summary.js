import { findSecondTaxRow } from '../money/index.js';
import { deriveDocumentState } from './state.js';

/**
 * Reduces a document to what lists, search and reports need. The result does not
 * depend on the date, but an invoice's does depend on `sourceEstimate`: `paid` includes
 * the carried deposit, while `receipts` holds only money recorded on this document.
 */
export const summarizeDocument = (document, { sourceEstimate } = {}) => {
  const state = deriveDocumentState(document, { sourceEstimate });
  const secondTaxRow = findSecondTaxRow(document, state.totals.taxes);
  return {
    id: document.id,
    type: document.type,
    number: document.number,
    clientId: document.clientId,
    clientName: document.clientSnapshot.name,
    currency: document.currency,
    issueDate: document.issueDate,
    dueDate: document.dueDate,
    validUntil: document.validUntil,
    createdAt: document.createdAt,
    updatedAt: document.updatedAt,
    status: state.status,
    outcome: state.outcome,
    changedSinceSent: state.changedSinceSent,
    total: state.total,
    tax: state.totals.tax,
    ...(secondTaxRow && {
      secondTax: { name: secondTaxRow.name, amount: secondTaxRow.amount },
    }),
    paid: state.paid,
    balance: state.balance,
    sourceEstimateId: document.sourceEstimateId,
    logoId: document.businessSnapshot.logoId,
    receipts: state.payments
      .filter(payment => payment.documentId === document.id)
      .map(({ date, amount, currency }) => [date, amount, currency]),
  };
};
