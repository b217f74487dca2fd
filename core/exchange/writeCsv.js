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
export const writeCsv = async (rows, columns, { locale, mapItems }) => {
  const formatRow = row =>
    columns.map(([, type, getValue]) => {
      const value = getValue(row) ?? '';
      return value === ''
        ? null
        : CELL_FORMATTERS[type](value, { currency: row.currency, locale });
    });
  const config = {
    delimiter: getDecimalSeparator(locale) === ',' ? ';' : ',',
    quotes: columns.map(([, type]) => type === 'text'),
  };
  const formatLine = cells => `${Papa.unparse([cells], config)}\r\n`;
  const header = formatLine(columns.map(([heading]) => heading));
  const lines = await mapItems(rows, row => formatLine(formatRow(row)));
  return `${BYTE_ORDER_MARK}${header}${lines.join('')}`;
};
