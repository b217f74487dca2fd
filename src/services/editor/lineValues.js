// A "form line" holds its numbers as typed text; core's rules take parsed lines.
import {
  LIMITS,
  UserFacingError,
  computeLineTotal,
  createLine,
  createLineFormSchema,
  memoizeFactory,
  toLineFormValues,
} from '@chalkbill/core';

const getLineSchema = memoizeFactory((currency, locale) =>
  createLineFormSchema({ currency, locale }),
);

export const createBlankLine = format =>
  toLineFormValues(createLine({ unitPrice: null }), format);

export const isBlankLine = ({ description, quantity, unit, unitPrice }) =>
  quantity === '1' &&
  [description, unit, unitPrice].every(text => text.trim() === '');

export const assertLineCount = lineCount => {
  if (lineCount > LIMITS.lineCount) {
    throw new UserFacingError(
      'too-many-lines',
      `A document can have up to ${LIMITS.lineCount} items.`,
    );
  }
};

/** Parses a form line. A blank or invalid number becomes null. */
export const parseFormLine = (formLine, { currency, locale }) => {
  const { shape } = getLineSchema(currency, locale);
  const parseField = name => shape[name].safeParse(formLine[name]).data ?? null;
  return {
    ...formLine,
    quantity: parseField('quantity'),
    unitPrice: parseField('unitPrice'),
    taxRatePct: parseField('taxRatePct'),
  };
};

/** Returns the message of the first invalid field of `formLine`, or null. */
export const getLineError = (formLine, { currency, locale }) =>
  getLineSchema(currency, locale).safeParse(formLine).error?.issues[0]
    .message ?? null;

/** Returns null while a figure of `line` is missing or its total is too large. */
export const getLineTotal = line => {
  if (line.quantity === null || line.unitPrice === null) {
    return null;
  }
  try {
    return computeLineTotal(line);
  } catch (error) {
    if (error instanceof UserFacingError) {
      return null;
    }
    throw error;
  }
};

/**
 * Runs `transform`, a function of parsed lines, on `formLines`. A field that it
 * leaves unchanged keeps its typed text, even if that text is invalid.
 */
export const transformFormLines = (formLines, transform, format) => {
  const lines = formLines.map(formLine => parseFormLine(formLine, format));
  const indexesById = new Map(lines.map(({ id }, index) => [id, index]));
  return transform(lines).map(nextLine => {
    const nextFormLine = toLineFormValues(nextLine, format);
    const index = indexesById.get(nextLine.id);
    if (index === undefined) {
      return nextFormLine;
    }
    const changedEntries = Object.entries(nextFormLine).filter(
      ([name]) => nextLine[name] !== lines[index][name],
    );
    return { ...formLines[index], ...Object.fromEntries(changedEntries) };
  });
};
