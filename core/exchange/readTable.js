import isEqual from 'fast-deep-equal';
import { LIMITS } from '../schemas/limits.js';
import { normalizeForSearch } from '../text/index.js';
import { assertImportRowCount, createImportError } from './importFile.js';
import { parseCsv } from './parseCsv.js';
import { unescapeCell } from './spreadsheetText.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;
const HEADER_SEARCH_LENGTH = 50000;
const MAX_HEADING_LENGTH = 100;
const TOTAL_LABEL = /^(?:grand |sub-?)?totals?:?$/i;

const WIDTH_ERROR =
  'It has more columns than the headings. Put quotation marks around any value that contains the separator.';
const TOTAL_ERROR = 'It is a row of totals.';

/** Reduces "E-mail Address (work)" to "emailaddress". */
const normalizeHeading = heading =>
  normalizeForSearch(heading.slice(0, MAX_HEADING_LENGTH))
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/[^\p{L}\d]/gu, '');

/** Returns a function that maps header cells to {[field]: column indexes}, in the order of the field's headings. */
const createColumnMapper = headingsByField => {
  const fields = Object.entries(headingsByField).map(([field, headings]) => [
    field,
    headings.map(normalizeHeading),
  ]);
  return cells => {
    const normalizedCells = cells.map(normalizeHeading);
    const findIndexes = headings => {
      const ranks = normalizedCells.map(cell => headings.indexOf(cell));
      return [...ranks.keys()]
        .filter(index => ranks[index] >= 0)
        .sort((a, b) => ranks[a] - ranks[b] || a - b);
    };
    return Object.fromEntries(
      fields.map(([field, headings]) => [field, findIndexes(headings)]),
    );
  };
};

/** Returns the delimiter and row that match the most headings; the earlier row wins a tie. */
const findHeader = (text, { headingsByField, hasRequiredColumns }) => {
  const mapColumns = createColumnMapper(headingsByField);
  const countMatches = ({ columns }) => Object.values(columns).flat().length;
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseCsv(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      maxRowCount: HEADER_SEARCH_ROW_COUNT,
    }).rows.map(row => ({
      ...row,
      delimiter,
      columns: mapColumns(row.cells),
    })),
  );
  return candidates
    .filter(({ columns }) => hasRequiredColumns(columns))
    .sort((a, b) => countMatches(b) - countMatches(a) || a.number - b.number)
    .at(0);
};

const findRowError = ({ cells, error }, { headerWidth, maxWidth }) => {
  if (error) {
    return error;
  }
  if (cells.length > maxWidth || cells.slice(headerWidth).some(Boolean)) {
    return WIDTH_ERROR;
  }
  return TOTAL_LABEL.test(cells.find(Boolean)) ? TOTAL_ERROR : null;
};

const parseDataRows = (text, header) => {
  const { rows, isAbandoned } = parseCsv(text, {
    delimiter: header.delimiter,
    maxRowCount: HEADER_SEARCH_ROW_COUNT + LIMITS.importRowCount + 1,
  });
  if (isAbandoned) {
    const { number, error } = rows.find(row => row.error);
    throw createImportError(
      `Many rows can't be read, starting with row ${number}. ${error} Open the file in a spreadsheet and save it as “CSV UTF-8”.`,
    );
  }
  const dataRows = rows.filter(row => row.number > header.number);
  assertImportRowCount(dataRows.length);
  return dataRows.filter(row => !isEqual(row.cells, header.cells));
};

/**
 * Reads CSV `text` whose header matches `layout`. Returns the header's `headings`,
 * `columns` ({[field]: column indexes}) and `rows` in the shape that mapRows takes.
 */
export const readTable = (text, layout) => {
  const header = findHeader(text, layout);
  if (!header) {
    throw createImportError(layout.missingHeaderMessage);
  }
  const rows = parseDataRows(text, header);
  const headerWidth = header.cells.length;
  // A surplus cell means a split value, unless every row ends with a delimiter.
  const maxWidth = rows.every(
    row => row.error || row.cells.length > headerWidth,
  )
    ? headerWidth + 1
    : headerWidth;
  return {
    headings: header.cells,
    columns: header.columns,
    rows: rows.map(row => ({
      number: row.number,
      label: row.cells.filter(Boolean).slice(0, 3).join(', '),
      cells: row.cells.map(unescapeCell),
      error: findRowError(row, { headerWidth, maxWidth }),
    })),
  };
};

/** Returns the non-empty cells of `row` at `columnIndexes`. */
export const listCells = (row, columnIndexes) =>
  columnIndexes.map(index => row.cells[index]).filter(Boolean);

export const getFirstCell = (row, columnIndexes) =>
  listCells(row, columnIndexes)[0] ?? '';
