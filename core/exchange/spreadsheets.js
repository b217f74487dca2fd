import { compareStrings } from '../text/index.js';
import { mapSingleBatch } from './mapBatches.js';
import { resolveDocuments } from './resolveDocuments.js';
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

const listDocumentRows = source =>
  listIssuedDocuments(source).map(resolved => ({
    ...resolved,
    currency: resolved.document.currency,
    locale: source.locale,
  }));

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
    .sort((a, b) => compareStrings(a.payment.date, b.payment.date));

const SPREADSHEETS = {
  documents: { columns: DOCUMENT_COLUMNS, listRows: listDocumentRows },
  lines: { columns: LINE_COLUMNS, listRows: listLineRows },
  payments: { columns: PAYMENT_COLUMNS, listRows: listPaymentRows },
  clients: { columns: CLIENT_COLUMNS, listRows: ({ clients }) => clients },
};

export const SPREADSHEET_NAMES = Object.keys(SPREADSHEETS);

/**
 * Resolves to {[name]: CSV text} for `records` (see resolveDocuments). `period`
 * ({from, to} or null) selects documents by issue date and payments by their own date.
 * Calls `mapBatches` once for the documents, then once for each of `names`.
 */
export const buildSpreadsheets = async (
  records,
  {
    names = SPREADSHEET_NAMES,
    period = null,
    today,
    locale,
    mapBatches = mapSingleBatch,
  },
) => {
  const documents = await resolveDocuments(records, { today, mapBatches });
  const source = { clients: records.clients, documents, period, locale };
  const textsByName = {};
  for (const name of names) {
    const { columns, listRows } = SPREADSHEETS[name];
    textsByName[name] = await writeCsv(listRows(source), columns, {
      locale,
      mapBatches,
    });
  }
  return textsByName;
};
