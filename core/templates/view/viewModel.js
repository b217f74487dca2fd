import { PAYMENT_METHOD_LABELS } from '../../schemas/index.js';
import { joinNonEmpty } from '../../text/index.js';
import { getPrintedTitle } from '../naming.js';
import { createFormatters, isLongText, trimText } from './formatters.js';
import { selectLogoUrl, selectPhotoUrls } from './imagesView.js';
import { buildLineTable } from './linesView.js';
import { buildBusiness, buildClient } from './partiesView.js';
import { buildPayment } from './paymentView.js';
import { derivePrintedState } from './printedState.js';
import { buildHeadline, buildTotalRows } from './totalsView.js';

// Up to this many line and total rows, a paper page has room for wider spacing.
const MAX_SHORT_ROW_COUNT = 9;

function getMark({ isVoid, isPaid }) {
  if (isVoid) {
    return 'Void';
  }
  return isPaid ? 'Paid' : null;
}

function buildFacts(document, { isInvoice, amountDue }, { formatDate }) {
  const dateFacts = [
    { label: 'Date', date: document.issueDate },
    { label: 'Supply date', date: document.supplyDate },
    { label: 'Due date', date: isInvoice && amountDue > 0 && document.dueDate },
    { label: 'Valid until', date: !isInvoice && document.validUntil },
  ].map(({ label, date }) => ({ label, value: date && formatDate(date) }));
  return [
    ...dateFacts,
    { label: 'Order number', value: trimText(document.orderNumber) },
  ].filter(fact => fact.value);
}

// A payment's note is the owner's own and is never printed.
function describePayment({ kind, date, method, amount }, formatters) {
  const methodLabel = method === 'other' ? '' : PAYMENT_METHOD_LABELS[method];
  return joinNonEmpty(
    [
      formatters.formatDate(date),
      kind === 'refund' ? 'Refund' : methodLabel,
      formatters.formatAmount(amount),
    ],
    ' · ',
  );
}

function buildRemarks(document, { payments }, formatters) {
  const paymentHistory = payments
    .filter(payment => payment.amount !== 0)
    .filter(payment => payment.currency === document.currency)
    .map(payment => describePayment(payment, formatters))
    .join('\n');
  return [
    { label: 'Payments received', text: paymentHistory },
    { label: 'Notes', text: trimText(document.notes) },
    { label: 'Terms', text: trimText(document.businessSnapshot.terms) },
  ].filter(remark => remark.text);
}

/** Builds everything that a template can print, already formatted. */
export function buildViewModel(document, options) {
  const { format, locale, sourceEstimate, purpose } = options;
  const formatters = createFormatters({ currency: document.currency, locale });
  const state = derivePrintedState(document, sourceEstimate);
  const payment = buildPayment(document, state);
  const totalRows = buildTotalRows(document, state, formatters);
  const rowCount = document.lines.length + totalRows.length;
  const remarks = buildRemarks(document, state, formatters);

  return {
    title: getPrintedTitle(document, purpose),
    number: document.number,
    mark: getMark(state),
    isVoid: state.isVoid,
    isShort: format !== 'mobile' && rowCount <= MAX_SHORT_ROW_COUNT,
    logoUrl: selectLogoUrl(document.businessSnapshot, format),
    business: buildBusiness(document),
    client: buildClient(document),
    jobAddress: trimText(document.jobAddress),
    facts: buildFacts(document, state, formatters),
    headline: buildHeadline(document, state, formatters),
    ...buildLineTable(document, state.totals, formatters),
    totalRows,
    currencyNote: `Amounts in ${document.currency}`,
    payment,
    hasLongPayment: isLongText(payment?.instructions ?? ''),
    briefRemarks: remarks.filter(remark => !isLongText(remark.text)),
    longRemarks: remarks.filter(remark => isLongText(remark.text)),
    legalNote: trimText(document.businessSnapshot.legalNote),
    photoUrls: selectPhotoUrls(document, format),
  };
}
