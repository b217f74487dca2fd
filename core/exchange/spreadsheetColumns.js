// Each column is [heading, type, getValue]; see writeCsv.
import { hasBalanceDue } from '../documents/index.js';
import {
  findSecondTaxRow,
  formatAmountInput,
  formatDecimal,
} from '../money/index.js';
import { isInvoiced } from '../reports/periods.js';
import { PAYMENT_METHOD_LABELS } from '../schemas/constants.js';

const TYPE_LABELS = { estimate: 'Estimate', invoice: 'Invoice' };
const PAYMENT_KIND_LABELS = {
  payment: 'Payment',
  refund: 'Refund',
  settled: 'Marked received',
};

const countIfInvoiced = ({ document, state }, amount) =>
  isInvoiced({
    type: document.type,
    status: state.status,
    outcome: state.outcome,
  })
    ? amount
    : 0;

const getSecondTaxAmount = ({ document, state }) =>
  findSecondTaxRow(document, state.totals.taxes)?.amount ?? 0;

const formatTaxBreakdown = ({ state, currency, locale }) =>
  state.totals.taxes
    .map(({ name, ratePct, base, amount }) => {
      const rateText = formatDecimal(ratePct, { locale });
      const amountText = formatAmountInput(amount, { currency, locale });
      const baseText = formatAmountInput(base, { currency, locale });
      return `${name} ${rateText}%: ${amountText} on ${baseText}`;
    })
    .join(' | ');

const IDENTITY_COLUMNS = [
  ['Number', 'text', ({ document }) => document.number],
  ['Type', 'text', ({ document }) => TYPE_LABELS[document.type]],
  ['Client', 'text', ({ document }) => document.clientSnapshot.name],
];

const STATUS_COLUMNS = [
  [
    'Status',
    'text',
    ({ state }) => (state.outcome === 'void' ? 'Void' : state.status),
  ],
  ['Issue date', 'date', ({ document }) => document.issueDate],
];

const CURRENCY_COLUMN = ['Currency', 'text', ({ currency }) => currency];

export const DOCUMENT_COLUMNS = [
  ...IDENTITY_COLUMNS,
  ...STATUS_COLUMNS,
  ['Due date', 'date', ({ document }) => document.dueDate],
  ['Valid until', 'date', ({ document }) => document.validUntil],
  ['Supply date', 'date', ({ document }) => document.supplyDate],
  CURRENCY_COLUMN,
  ['Subtotal', 'amount', ({ state }) => state.totals.subtotal],
  ['Discount', 'amount', ({ state }) => state.totals.discount],
  ['Before tax', 'amount', ({ state }) => state.totals.taxable],
  ['Tax', 'amount', ({ state }) => state.totals.tax],
  ['Total', 'amount', ({ state }) => state.total],
  ['Invoiced', 'amount', row => countIfInvoiced(row, row.state.total)],
  ['Tax invoiced', 'amount', row => countIfInvoiced(row, row.state.totals.tax)],
  [
    'Of which second tax',
    'amount',
    row => countIfInvoiced(row, getSecondTaxAmount(row)),
  ],
  ['Deposit from estimate', 'amount', ({ state }) => state.carriedDeposit],
  ['Received', 'amount', ({ state }) => state.paid - state.carriedDeposit],
  [
    'Outstanding',
    'amount',
    ({ state }) => (hasBalanceDue(state) ? state.balance : 0),
  ],
  ['Tax by rate', 'text', formatTaxBreakdown],
  ['Labels', 'text', ({ state }) => state.labels.join(', ')],
  ['From estimate', 'text', ({ sourceEstimate }) => sourceEstimate?.number],
  ['Order number', 'text', ({ document }) => document.orderNumber],
  ['Client email', 'text', ({ document }) => document.clientSnapshot.email],
  ['Client address', 'text', ({ document }) => document.clientSnapshot.address],
  ['Client tax ID', 'text', ({ document }) => document.clientSnapshot.taxId],
  ['Job address', 'text', ({ document }) => document.jobAddress],
  ['Notes', 'text', ({ document }) => document.notes],
];

export const LINE_COLUMNS = [
  ...IDENTITY_COLUMNS,
  ...STATUS_COLUMNS,
  ['Line', 'decimal', ({ lineIndex }) => lineIndex + 1],
  ['Description', 'text', ({ line }) => line.description],
  ['Quantity', 'decimal', ({ line }) => line.quantity],
  ['Unit', 'text', ({ line }) => line.unit],
  CURRENCY_COLUMN,
  ['Unit price', 'amount', ({ line }) => line.unitPrice],
  [
    'Line total',
    'amount',
    ({ state, lineIndex }) => state.totals.lineTotals[lineIndex],
  ],
  [
    'Tax rate %',
    'decimal',
    ({ line, document }) => line.taxRatePct ?? document.taxRatePct,
  ],
  [
    'Price includes tax',
    'text',
    ({ document }) => (document.pricesIncludeTax ? 'Yes' : 'No'),
  ],
];

export const PAYMENT_COLUMNS = [
  ['Date', 'date', ({ payment }) => payment.date],
  ...IDENTITY_COLUMNS,
  ['Kind', 'text', ({ payment }) => PAYMENT_KIND_LABELS[payment.kind]],
  CURRENCY_COLUMN,
  ['Amount', 'amount', ({ payment }) => payment.amount],
  ['Method', 'text', ({ payment }) => PAYMENT_METHOD_LABELS[payment.method]],
  ['Note', 'text', ({ payment }) => payment.note],
];

export const CLIENT_COLUMNS = [
  ['Name', 'text', client => client.name],
  ['Email', 'text', client => client.email],
  ['Phone', 'text', client => client.phone],
  ['Address', 'text', client => client.address],
  ['Tax ID', 'text', client => client.taxId],
  ['Notes', 'text', client => client.notes],
];
