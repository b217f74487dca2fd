import Papa from 'papaparse';
import { getDecimalSeparator } from '../money/format.js';
import { formatAmountInput, formatDecimal } from '../money/index.js';
import { escapeCell } from './spreadsheetText.js';

// Without it, Excel decodes the file with the system code page.
const BYTE_ORDER_MARK = '\ufeff';

const CELL_FORMATTERS = {
  text: escapeCell,
  date: date => date,
  decimal: formatDecimal,
  amount: formatAmountInput,
};

// Most cells repeat the one above them, such as the client on each line of a document.
const createCellFormatter = ([, type, getValue], locale) => {
  let previous = {};
  return row => {
    const { currency } = row;
    const value = getValue(row) ?? '';
    if (value === '') {
      return null;
    }
    if (value !== previous.value || currency !== previous.currency) {
      const cell = CELL_FORMATTERS[type](value, { currency, locale });
      previous = { value, currency, cell };
    }
    return previous.cell;
  };
};

/**
 * Writes `rows` under `columns` ([heading, type, getValue]); an amount is in its row's
 * `currency`. Decimal separator and delimiter are those that spreadsheets use in `locale`.
 */
export const writeCsv = async (rows, columns, { locale, mapBatches }) => {
  const cellFormatters = columns.map(column =>
    createCellFormatter(column, locale),
  );
  const formatRow = row => cellFormatters.map(formatCell => formatCell(row));
  const config = {
    delimiter: getDecimalSeparator(locale) === ',' ? ';' : ',',
    quotes: columns.map(([, type]) => type === 'text'),
  };
  const formatLines = table => `${Papa.unparse(table, config)}\r\n`;
  const header = formatLines([columns.map(([heading]) => heading)]);
  const chunks = await mapBatches(rows, batch => [
    formatLines(batch.map(formatRow)),
  ]);
  return `${BYTE_ORDER_MARK}${header}${chunks.join('')}`;
};
