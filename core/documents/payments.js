import { UserFacingError } from '../errors/index.js';
import { activityEntrySchema } from '../schemas/activity.js';
import { parseWithSchema } from '../schemas/parseRecord.js';
import { assertActionAvailable, assertComplete } from './actions.js';
import { createEntry, updateEntries, withdrawEntries } from './activity.js';
import {
  listMoneyEntries,
  listPayments,
  listSettlingMarks,
  sumPayments,
} from './ledger.js';
import { appendEntry } from './snapshots.js';
import { deriveDocumentState } from './state.js';

/** Returns `next`, unless it takes refunds further above payments than `previous` had them. */
const checkRefundsCovered = (previous, next, { sourceEstimate }) => {
  const getPaid = document =>
    sumPayments(listPayments(document, sourceEstimate), document.currency);
  if (getPaid(next) < Math.min(getPaid(previous), 0)) {
    throw new UserFacingError(
      'refund-exceeds-paid',
      'That would leave more refunded than was paid. Change or remove the refund.',
    );
  }
  return next;
};

export const markReceived = (document, context) => {
  const { status, total } = deriveDocumentState(document, context);
  if (status === 'Received') {
    return document;
  }
  assertActionAvailable(document, 'markReceived', context);
  assertComplete(document);
  const fields = {
    kind: 'settled',
    currency: document.currency,
    total,
    date: context.today,
    seenRefundCount: document.activity.filter(entry => entry.kind === 'refund')
      .length,
  };
  return appendEntry(document, createEntry(document, fields, context), context);
};

/** Withdraws every mark that settles the current total, including another phone's. */
export const undoReceived = (document, context) => {
  const { total } = deriveDocumentState(document, context);
  const marks = listSettlingMarks(document, {
    currency: document.currency,
    total,
  });
  return checkRefundsCovered(
    document,
    withdrawEntries(document, marks, context),
    context,
  );
};

const appendMoneyEntry = (
  document,
  { id, kind, amount, date, method, note = '' },
  context,
) => {
  const entry = createEntry(
    document,
    { id, kind, currency: document.currency, amount, date, method, note },
    context,
  );
  return appendEntry(
    document,
    parseWithSchema(activityEntrySchema, entry),
    context,
  );
};

const hasEntry = (document, id) =>
  document.activity.some(entry => entry.id === id);

/** Repeating a call with the same optional `payment.id` records nothing more. */
export const recordPayment = (document, payment, context) => {
  if (hasEntry(document, payment.id)) {
    return document;
  }
  assertActionAvailable(document, 'recordPayment', context);
  assertComplete(document);
  return appendMoneyEntry(document, { ...payment, kind: 'payment' }, context);
};

/** Any document can refund up to what it has been paid, a void one included. */
export const recordRefund = (document, refund, context) =>
  hasEntry(document, refund.id)
    ? document
    : checkRefundsCovered(
        document,
        appendMoneyEntry(document, { ...refund, kind: 'refund' }, context),
        context,
      );

const getMoneyEntry = (document, id) => {
  const entry = listMoneyEntries(document).find(item => item.id === id);
  if (!entry) {
    throw new UserFacingError('not-found', 'That payment has been removed.');
  }
  return entry;
};

/** Changes the amount, date, method or note of a payment or refund, or the date of a mark. */
export const correctPayment = (document, { id, ...changes }, context) => {
  const entry = getMoneyEntry(document, id);
  parseWithSchema(activityEntrySchema, { ...entry, ...changes });
  return checkRefundsCovered(
    document,
    updateEntries(document, { entries: [entry], changes }, context),
    context,
  );
};

/** Withdraws a payment, refund or mark. A mark takes its duplicates along, or one would replace it. */
export const withdrawPayment = (document, { id }, context) => {
  const entry = getMoneyEntry(document, id);
  const entries =
    entry.kind === 'settled'
      ? listSettlingMarks(document, entry).filter(
          mark => mark.total === entry.total,
        )
      : [entry];
  return checkRefundsCovered(
    document,
    withdrawEntries(document, entries, context),
    context,
  );
};
