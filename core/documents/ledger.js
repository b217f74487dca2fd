import { sumAmounts } from '../money/index.js';
import { listActiveEntries } from './activity.js';

const MONEY_KINDS = ['payment', 'refund', 'settled'];
const MARK_IDENTITY_FIELDS = ['kind', 'currency', 'total', 'seenRefundCount'];

export const listMoneyEntries = document =>
  listActiveEntries(document).filter(entry => MONEY_KINDS.includes(entry.kind));

// A mark made without knowledge of a refund must not count as paying that refund back.
const isDuplicateMark = (entry, earlierEntries) =>
  entry.kind === 'settled' &&
  earlierEntries.some(earlier =>
    MARK_IDENTITY_FIELDS.every(name => earlier[name] === entry[name]),
  );

const getSignedAmount = (entry, paidBefore) => {
  if (entry.kind === 'settled') {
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
    const entries = listMoneyEntries(source).filter(
      (entry, index, all) => !isDuplicateMark(entry, all.slice(0, index)),
    );
    for (const entry of entries) {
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
