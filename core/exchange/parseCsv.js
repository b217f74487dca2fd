import Papa from 'papaparse';
import { LENGTH_ERROR, MAX_ROW_LENGTH } from './rows.js';

// Each unreadable row costs a scan of up to two chunks, so their number is bounded.
const MAX_ROW_ERRORS = 20;
// After a quoted row Papa Parse scans for the next delimiter, which a one-column file lacks.
const CHUNK_LENGTH = 100000;

const QUOTE_ERROR = 'A quotation mark is unclosed or out of place.';

// Papa Parse keeps the quotes of a cell that has a space before its opening quote.
const trimCell = cell => cell.replace(/^ +"([^"]*)" *$/, '$1').trim();

/**
 * Returns up to `maxRowCount` non-empty rows as {number, cells, error}, numbered as in a
 * spreadsheet. `text` has "\n" line endings. After an unreadable row, parsing resumes on
 * the next line; `isAbandoned` is true if MAX_ROW_ERRORS ended it.
 */
export const parseCsv = (text, { delimiter, maxRowCount }) => {
  const rows = [];
  let rowNumber = 0;
  let errorCount = 0;

  const addRow = (rawCells, error) => {
    rowNumber += 1;
    const cells = rawCells.map(trimCell);
    if (cells.some(Boolean)) {
      rows.push({ number: rowNumber, cells, error });
    }
  };

  // Only an excerpt is shown, and a regex can overflow its stack on megabytes of text.
  const addUnreadableRow = (rowText, error) =>
    addRow([rowText.trim().slice(0, MAX_ROW_LENGTH)], error);

  /** Returns the text after the first line of the first unreadable row, or '' if there is none. */
  const parseUntilError = input => {
    let rowOffset = 0;
    let parsedLength = 0;
    let remainingText = '';

    const skipLine = parser => {
      const [line] = input.slice(rowOffset).split('\n', 1);
      addUnreadableRow(
        line,
        line.length >= MAX_ROW_LENGTH ? LENGTH_ERROR : QUOTE_ERROR,
      );
      errorCount += 1;
      remainingText = input.slice(rowOffset + line.length + 1);
      parser.abort();
    };

    Papa.parse(input, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      step: ({ data, errors, meta }, parser) => {
        if (errors.length > 0) {
          skipLine(parser);
          return;
        }
        if (meta.cursor - rowOffset > MAX_ROW_LENGTH) {
          addUnreadableRow(input.slice(rowOffset, meta.cursor), LENGTH_ERROR);
        } else {
          addRow(data, null);
        }
        rowOffset = meta.cursor;
        if (rows.length >= maxRowCount) {
          parser.abort();
        }
      },
      // Papa Parse parses an unfinished row again with every chunk, which takes quadratic time.
      chunk: (_, parser) => {
        parsedLength = Math.min(parsedLength + CHUNK_LENGTH, input.length);
        if (parsedLength - rowOffset > CHUNK_LENGTH) {
          skipLine(parser);
        }
      },
    });
    return remainingText;
  };

  let input = text;
  while (input !== '' && rows.length < maxRowCount) {
    if (errorCount >= MAX_ROW_ERRORS) {
      return { rows, isAbandoned: true };
    }
    input = parseUntilError(input);
  }
  return { rows, isAbandoned: false };
};
