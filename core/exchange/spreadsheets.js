import { formatAmountInput, formatDecimal } from '../money/index.js';
import { compareDates, resolveDocuments } from './resolveDocuments.js';
import {
  CLIENT_COLUMNS,
  DOCUMENT_COLUMNS,
  LINE_COLUMNS,
  PAYMENT_COLUMNS,
} from './spreadsheetColumns.js';
import { writeCsv } from './writeCsv.js';

const isInPeriod = (date, period) =>
  !period || (date >= period.from && date <= period.to);

const listIssuedDocuments = ({ documents, period }) =>
  documents.filter(({ document }) => isInPeriod(document.issueDate, period));

const formatTaxBreakdown = (taxes, options) =>
  taxes
    .map(({ name, ratePct, base, amount }) => {
      const rateText = formatDecimal(ratePct, options);
      const amountText = formatAmountInput(amount, options);
      const baseText = formatAmountInput(base, options);
      return `${name} ${rateText}%: ${amountText} on ${baseText}`;
    })
    .join(' | ');

const listDocumentRows = source =>
  listIssuedDocuments(source).map(({ document, state, sourceEstimate }) => {
    const { currency } = document;
    const taxBreakdown = formatTaxBreakdown(state.totals.taxes, {
      currency,
      locale: source.locale,
    });
    return { document, state, sourceEstimate, currency, taxBreakdown };
  });

const listLineRows = source =>
  listIssuedDocuments(source).flatMap(({ document, state }) =>
    document.lines.map((line, lineIndex) => ({
      document,
      state,
      line,
      lineIndex,
      currency: document.currency,
    })),
  );

// A deposit is listed once, on the estimate where it was recorded.
const listPaymentRows = ({ documents, period }) =>
  documents
    .flatMap(({ document, state }) =>
      state.payments
        .filter(
          ({ documentId, date }) =>
            documentId === document.id && isInPeriod(date, period),
        )
        .map(payment => ({ document, payment, currency: payment.currency })),
    )
    .sort((a, b) => compareDates(a.payment.date, b.payment.date));

const SPREADSHEETS = {
  documents: { columns: DOCUMENT_COLUMNS, listRows: listDocumentRows },
  lines: { columns: LINE_COLUMNS, listRows: listLineRows },
  payments: { columns: PAYMENT_COLUMNS, listRows: listPaymentRows },
  clients: { columns: CLIENT_COLUMNS, listRows: ({ clients }) => clients },
};

export const SPREADSHEET_NAMES = Object.keys(SPREADSHEETS);

/**
 * Returns {[name]: CSV text} for `records` ({profile, clients, documents}). `period`
 * ({from, to} or null) selects documents by issue date and payments by their own date.
 */
export const buildSpreadsheets = (
  records,
  { names = SPREADSHEET_NAMES, period = null, today, locale },
) => {
  const documents = resolveDocuments(records, { today });
  const source = { clients: records.clients, documents, period, locale };
  return Object.fromEntries(
    names.map(name => {
      const { columns, listRows } = SPREADSHEETS[name];
      return [name, writeCsv(listRows(source), columns, { locale })];
    }),
  );
};
