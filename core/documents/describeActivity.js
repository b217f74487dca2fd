import { getToday } from '../dates/index.js';
import { formatAmount } from '../money/index.js';
import { PAYMENT_METHOD_LABELS } from '../schemas/constants.js';
import { compareEntries, listActiveEntries } from './activity.js';
import { listPayments } from './ledger.js';

const EVENT_TITLES = {
  sent: { email: 'Sent by email', share: 'Shared', manual: 'Marked as sent' },
  reminded: {
    email: 'Reminder emailed',
    share: 'Reminder shared',
    manual: 'Reminder sent',
  },
  accepted: 'Accepted',
  declined: 'Declined',
  converted: 'Converted to invoice',
  voided: 'Voided',
};

const PAYMENT_TITLES = {
  payment: 'Payment received',
  refund: 'Refunded',
  settled: 'Marked received',
};

const describeEvent = (entry, document, locale) => {
  const { id, kind, createdAt, channel, total, currency } = entry;
  return {
    id,
    kind,
    createdAt,
    documentId: document.id,
    title: channel ? EVENT_TITLES[kind][channel] : EVENT_TITLES[kind],
    detail: kind === 'sent' ? formatAmount(total, { currency, locale }) : '',
    date: getToday(createdAt),
  };
};

const describePayment = (payment, document, locale) => {
  const {
    id,
    kind,
    createdAt,
    documentId,
    date,
    amount,
    currency,
    method,
    note,
  } = payment;
  const isOnEstimate =
    document.type === 'estimate' || documentId !== document.id;
  const details = [
    formatAmount(Math.abs(amount), { currency, locale }),
    PAYMENT_METHOD_LABELS[method],
    note,
  ];
  return {
    id,
    kind,
    createdAt,
    documentId,
    title:
      kind === 'payment' && isOnEstimate
        ? 'Deposit received'
        : PAYMENT_TITLES[kind],
    detail: details.filter(Boolean).join(' · '),
    date,
  };
};

/** Returns the rows of a document's timeline, most recently recorded first. */
export const describeActivity = (document, { sourceEstimate, locale }) => {
  const eventRows = listActiveEntries(document)
    .filter(entry => entry.kind in EVENT_TITLES)
    .map(entry => describeEvent(entry, document, locale));
  const paymentRows = listPayments(document, sourceEstimate).map(payment =>
    describePayment(payment, document, locale),
  );
  return [...eventRows, ...paymentRows].sort(compareEntries).reverse();
};
