import { computeDeposit, computeTotals } from '../money/index.js';
import { isDraft, listActiveEntries } from './activity.js';
import { listLabels } from './labels.js';
import { listPayments, listSettlingMarks, sumPayments } from './ledger.js';
import { getContentHash } from './printedVersion.js';

// Paying a deposit accepts the estimate.
const OUTCOME_BY_KIND = {
  accepted: 'accepted',
  payment: 'accepted',
  declined: 'declined',
};

const findLastEntry = (entries, kind) =>
  entries.findLast(entry => entry.kind === kind) ?? null;

const deriveOutcome = (type, entries) => {
  if (type === 'invoice') {
    return findLastEntry(entries, 'voided') ? 'void' : null;
  }
  if (findLastEntry(entries, 'converted')) {
    return 'converted';
  }
  return (
    entries.map(entry => OUTCOME_BY_KIND[entry.kind]).findLast(Boolean) ?? null
  );
};

/** Returns the payment or mark since which the invoice has been paid in full, or null. */
const findSettlement = (document, { payments, total }) => {
  const { currency } = document;
  let paid = 0;
  // A mark on a zero total moves no money, so it is not among the payments.
  let settlement =
    total === 0
      ? listSettlingMarks(document, { currency, total })[0] ?? null
      : null;
  for (const payment of payments.filter(item => item.currency === currency)) {
    paid += payment.amount;
    settlement = paid >= total ? settlement ?? payment : null;
  }
  return settlement;
};

const deriveStatus = (document, settlement) => {
  if (isDraft(document)) {
    return 'Draft';
  }
  if (document.type === 'estimate') {
    return 'Pending';
  }
  return settlement ? 'Received' : 'Outstanding';
};

const differsFromSent = (sent, document, total) =>
  sent !== null &&
  (sent.number !== document.number ||
    sent.currency !== document.currency ||
    sent.total !== total ||
    ('contentHash' in sent && sent.contentHash !== getContentHash(document)));

/**
 * Derives status, balance and labels from a document's content and activity.
 * Without `today`, the labels omit Overdue and Expired. A caller that already knows
 * `changedSinceSent` passes it, which saves hashing the content.
 */
export const deriveDocumentState = (
  document,
  { today, sourceEstimate, changedSinceSent } = {},
) => {
  const { id, type, currency, dueDate, validUntil } = document;
  const entries = listActiveEntries(document);
  const totals = computeTotals(document);
  const { total } = totals;
  const payments = listPayments(document, sourceEstimate);
  const paid = sumPayments(payments, currency);
  const settlement = findSettlement(document, { payments, total });
  const status = deriveStatus(document, settlement);
  const outcome = deriveOutcome(type, entries);
  const lastSent = findLastEntry(entries, 'sent');
  const depositRequested = computeDeposit(document.deposit, total);

  const state = {
    status,
    outcome,
    accepted: outcome === 'accepted' || outcome === 'converted',
    sentAt: entries.find(entry => entry.kind === 'sent')?.createdAt ?? null,
    paidAt: status === 'Received' ? settlement.createdAt : null,
    convertedInvoiceId: findLastEntry(entries, 'converted')?.invoiceId ?? null,
    totals,
    total,
    payments,
    paid,
    carriedDeposit: sumPayments(
      payments.filter(payment => payment.documentId !== id),
      currency,
    ),
    balance: outcome === 'void' ? 0 : Math.max(total - paid, 0),
    overpaid: Math.max(paid - total, 0),
    depositRequested,
    depositDue: Math.max(depositRequested - paid, 0),
    lastSent,
    changedSinceSent:
      changedSinceSent ?? differsFromSent(lastSent, document, total),
    isReadOnly: outcome === 'converted' || outcome === 'void',
    // A concurrent currency change can leave a payment in another currency; the owner may then change it back.
    isCurrencyLocked: payments.some(payment => payment.currency === currency),
  };
  return {
    ...state,
    labels: listLabels({ ...state, type, dueDate, validUntil }, today),
  };
};
