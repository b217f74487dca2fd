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

/**
 * Writes `rows` under `columns` ([heading, type, getValue]); an amount is in its row's
 * `currency`. Decimal separator and delimiter are those that spreadsheets use in `locale`.
 */
export const writeCsv = (rows, columns, { locale }) => {
  const formatRow = row =>
    columns.map(([, type, getValue]) => {
      const value = getValue(row) ?? '';
      return value === ''
        ? null
        : CELL_FORMATTERS[type](value, { currency: row.currency, locale });
    });
  const csv = Papa.unparse(
    [columns.map(([heading]) => heading), ...rows.map(formatRow)],
    {
      delimiter: getDecimalSeparator(locale) === ',' ? ';' : ',',
      quotes: columns.map(([, type]) => type === 'text'),
    },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
};
