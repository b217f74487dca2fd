import { UserFacingError } from '../errors/index.js';

export const MAX_ROW_LENGTH = 20000;
export const LENGTH_ERROR = 'It is too long.';

const MAX_EXCERPT_LENGTH = 60;

export const createExcerpt = text => {
  const excerpt = text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
};

export const createRowError = reason =>
  new UserFacingError('invalid-import-row', reason);

export const assertMaxLength = (text, maxLength, fieldLabel) => {
  if (text.length > maxLength) {
    throw createRowError(
      `The ${fieldLabel} is longer than ${maxLength} characters.`,
    );
  }
};

/**
 * Maps `rows` ({number, label, error?}) with `readRow`. A row that has an `error`,
 * or for which `readRow` throws a UserFacingError, is listed in `skipped`.
 */
export const mapRows = (rows, readRow) => {
  const results = [];
  const skipped = [];
  for (const row of rows) {
    try {
      if (row.error) {
        throw createRowError(row.error);
      }
      results.push(readRow(row));
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
      const label = createExcerpt(row.label);
      skipped.push({ row: row.number, label, reason: error.message });
    }
  }
  return { results, skipped };
};
