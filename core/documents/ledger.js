import { sumAmounts } from '../money/index.js';
import { listActiveEntries } from './activity.js';

const MONEY_KINDS = ['payment', 'refund', 'settled'];

export const listMoneyEntries = document =>
  listActiveEntries(document).filter(entry => MONEY_KINDS.includes(entry.kind));

const getSignedAmount = (entry, paidBefore) => {
  if (entry.kind === 'settled') {
    // Derived, so that a second mark for the same total adds nothing.
    return Math.max(entry.total - paidBefore, 0);
  }
  return entry.kind === 'refund' ? -entry.amount : entry.amount;
};

/**
 * Lists the money movements that count toward `document`, refunds negative.
 * The source estimate's come first regardless of timestamps: a deposit
 * precedes the invoice even when another phone syncs it later.
 */
export const listPayments = (document, sourceEstimate) => {
  const hasSourceEstimate = sourceEstimate && !sourceEstimate.deleted;
  const paidByCurrency = {};
  const payments = [];
  for (const source of hasSourceEstimate
    ? [sourceEstimate, document]
    : [document]) {
    for (const entry of listMoneyEntries(source)) {
      const {
        id,
        kind,
        currency,
        date,
        createdAt,
        method = null,
        note = '',
      } = entry;
      const paidBefore = paidByCurrency[currency] ?? 0;
      const amount = getSignedAmount(entry, paidBefore);
      paidByCurrency[currency] = paidBefore + amount;
      payments.push({
        id,
        documentId: source.id,
        kind,
        currency,
        amount,
        date,
        method,
        note,
        createdAt,
      });
    }
  }
  return payments.filter(payment => payment.amount !== 0);
};

export const sumPayments = (payments, currency) =>
  sumAmounts(
    payments
      .filter(payment => payment.currency === currency)
      .map(payment => payment.amount),
  );

/** Returns the active "Mark received" entries that settle at least `total`. */
export const listSettlingMarks = (document, { currency, total }) =>
  listMoneyEntries(document).filter(
    entry =>
      entry.kind === 'settled' &&
      entry.currency === currency &&
      entry.total >= total,
  );
