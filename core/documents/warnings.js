// Text for the questions that the app asks before a change affects the books.
import { formatAmount } from '../money/index.js';
import { listDocumentActions } from './actions.js';
import { hasBalanceDue } from './labels.js';
import { sumPayments } from './ledger.js';
import { deriveDocumentState } from './state.js';

export const getEditWarning = document => {
  const { status, lastSent } = deriveDocumentState(document);
  if (status === 'Draft') {
    return null;
  }
  return lastSent
    ? `${document.number} has already been sent. Your client's copy won't change unless you send it again.`
    : `${document.number} already has a payment. Changing the total changes what is owed.`;
};

/** Returns a warning if a payment or edit makes `document` more overpaid than `previousDocument`. */
export const getOverpaymentWarning = (
  document,
  { previousDocument, sourceEstimate, locale },
) => {
  const { overpaid, paid, total } = deriveDocumentState(document, {
    sourceEstimate,
  });
  const previousOverpaid = previousDocument
    ? deriveDocumentState(previousDocument, { sourceEstimate }).overpaid
    : 0;
  if (overpaid <= previousOverpaid) {
    return null;
  }
  const formatMoney = amount =>
    formatAmount(amount, { currency: document.currency, locale });
  return `That makes ${formatMoney(paid)} paid on a total of ${formatMoney(
    total,
  )}. This ${document.type} will show as overpaid by ${formatMoney(overpaid)}.`;
};

/** Says what deleting `document` removes from the books, and whether Void is an alternative. */
export const describeDeletion = (document, { sourceEstimate, locale }) => {
  const state = deriveDocumentState(document, { sourceEstimate });
  const canVoid = listDocumentActions(document, { sourceEstimate }).includes(
    'void',
  );
  const formatMoney = (amount, currency = document.currency) =>
    formatAmount(amount, { currency, locale });
  const ownPayments = state.payments.filter(
    payment => payment.documentId === document.id,
  );

  const sentences = [];
  if (state.lastSent) {
    sentences.push(`This ${document.type} has been sent.`);
  }
  for (const currency of new Set(
    ownPayments.map(payment => payment.currency),
  )) {
    const received = sumPayments(ownPayments, currency);
    if (received > 0) {
      sentences.push(
        `${formatMoney(received, currency)} will be removed from Received.`,
      );
    } else if (received < 0) {
      sentences.push(
        `Its refund of ${formatMoney(
          -received,
          currency,
        )} will no longer count.`,
      );
    }
  }
  if (hasBalanceDue(state)) {
    sentences.push(
      `${formatMoney(state.balance)} will be removed from Outstanding.`,
    );
  }
  if (state.outcome === 'converted' && state.paid > 0) {
    sentences.push('The deposit will no longer count toward its invoice.');
  }
  if (state.carriedDeposit > 0) {
    sentences.push('The deposit stays on the estimate.');
  }
  sentences.push("This can't be undone.");
  if (canVoid) {
    sentences.push('To cancel it and keep the record, void it instead.');
  }
  return { message: sentences.join(' '), canVoid };
};
