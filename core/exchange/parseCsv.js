import Papa from 'papaparse';

// Each unclosed quote costs a scan to the end of the text, so their number is bounded.
const MAX_QUOTE_ERRORS = 20;
// After a quoted row Papa Parse scans for the next delimiter, which a one-column file lacks.
const CHUNK_LENGTH = 100000;

// Papa Parse keeps the quotes of a cell that has a space before its opening quote.
const trimCell = cell => cell.replace(/^ +"([^"]*)" *$/, '$1').trim();

/**
 * Returns up to `maxRowCount` non-empty rows as {number, cells, hasQuoteError}, numbered
 * as in a spreadsheet. `text` has "\n" line endings. After a quote error, parsing resumes
 * on the next line; `isAbandoned` is true if MAX_QUOTE_ERRORS ended it.
 */
export const parseCsv = (text, { delimiter, maxRowCount }) => {
  const rows = [];
  let rowNumber = 0;
  let quoteErrorCount = 0;

  const addRow = (rawCells, hasQuoteError) => {
    rowNumber += 1;
    const cells = rawCells.map(trimCell);
    if (cells.some(Boolean)) {
      rows.push({ number: rowNumber, cells, hasQuoteError });
    }
  };

  /** Returns the text after the line with the first quote error, or '' if there is none. */
  const parseUntilQuoteError = input => {
    let rowOffset = 0;
    let remainingText = '';
    Papa.parse(input, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      step: ({ data, errors, meta }, parser) => {
        if (errors.length > 0) {
          const [line] = input.slice(rowOffset).split('\n', 1);
          addRow([line], true);
          quoteErrorCount += 1;
          remainingText = input.slice(rowOffset + line.length + 1);
        } else {
          addRow(data, false);
          rowOffset = meta.cursor;
        }
        if (errors.length > 0 || rows.length >= maxRowCount) {
          parser.abort();
        }
      },
    });
    return remainingText;
  };

  let input = text;
  while (input !== '' && rows.length < maxRowCount) {
    if (quoteErrorCount >= MAX_QUOTE_ERRORS) {
      return { rows, isAbandoned: true };
    }
    input = parseUntilQuoteError(input);
  }
  return { rows, isAbandoned: false };
};
