import { UserFacingError } from '../errors/index.js';
import { LIMITS } from '../schemas/limits.js';
import { formatLimit } from '../schemas/values.js';

const BYTES_PER_MEGABYTE = 1000000;
// Some iPhone exports end lines with CR CR LF.
const LINE_ENDING = /\r{0,2}\n|\r/;
const EMPTY_ROW_CHARACTERS = new Set(',;|\t \r\n');

export const createImportError = (message, options) =>
  new UserFacingError('invalid-import-file', message, options);

const createEncodingError = options =>
  createImportError(
    "This file isn't text that Chalkbill can read. In your spreadsheet, choose Save As, then “CSV UTF-8”. From a contacts app, export a vCard.",
    options,
  );

export const assertImportFileSize = byteCount => {
  if (byteCount > LIMITS.importFileBytes) {
    const megabytes = LIMITS.importFileBytes / BYTES_PER_MEGABYTE;
    throw createImportError(
      `This file is larger than ${megabytes} MB. Save it as several smaller “CSV UTF-8” files, or export fewer contacts at a time.`,
    );
  }
};

export const assertImportRowCount = rowCount => {
  if (rowCount > LIMITS.importRowCount) {
    const limit = formatLimit(LIMITS.importRowCount);
    throw createImportError(
      `This file has more than ${limit} entries. Save the ones you need as a smaller file.`,
    );
  }
};

const splitLines = text => {
  const lines = text.split(LINE_ENDING, LIMITS.importLineCount + 1);
  if (lines.length > LIMITS.importLineCount) {
    const limit = formatLimit(LIMITS.importLineCount);
    throw createImportError(
      `This file has more than ${limit} lines, counting empty ones. Save the entries you need as a smaller file.`,
    );
  }
  return lines;
};

// A spreadsheet with a formatted column exports all of its million empty rows.
const trimTrailingEmptyRows = text => {
  let contentLength = text.length;
  while (EMPTY_ROW_CHARACTERS.has(text[contentLength - 1])) {
    contentLength -= 1;
  }
  const lineEndOffset = text.slice(contentLength).search(/[\r\n]/);
  return lineEndOffset === -1
    ? text
    : text.slice(0, contentLength + lineEndOffset);
};

/** Validates `text`, and returns it with "\n" line endings and no byte-order marks. */
export const normalizeImportText = text => {
  assertImportFileSize(text.length);
  // NUL is valid UTF-8, but occurs only in binary and UTF-16 files.
  if (text.includes('\0')) {
    throw createEncodingError();
  }
  const content = trimTrailingEmptyRows(text).replace(/\ufeff/g, '');
  if (content.trim() === '') {
    throw createImportError('This file is empty. Choose another one.');
  }
  return splitLines(content).join('\n');
};

export const decodeImportFile = bytes => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw createEncodingError({ cause });
  }
};
