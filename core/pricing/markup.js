import { UserFacingError } from '../errors/index.js';
import { MAX_AMOUNT, computePercentage } from '../money/index.js';

const MAX_MARKUP_PCT = 1000;

const markUpLine = (line, markupPct) => {
  const basePrice = line.basePrice ?? line.unitPrice;
  const unitPrice = basePrice + computePercentage(basePrice, markupPct);
  if (unitPrice > MAX_AMOUNT) {
    throw new UserFacingError('amount-too-large', 'That amount is too large.');
  }
  return { ...line, unitPrice, basePrice: markupPct === 0 ? null : basePrice };
};

/** Sets the markup of the lines in `lineIds`. It replaces an earlier markup; 0 removes it. */
export const applyMarkup = (lines, { lineIds, markupPct }) => {
  if (!(markupPct >= 0 && markupPct <= MAX_MARKUP_PCT)) {
    throw new UserFacingError(
      'invalid-markup',
      `Enter a markup from 0 to ${MAX_MARKUP_PCT}%.`,
    );
  }
  const selectedIds = new Set(lineIds);
  return lines.map(line =>
    selectedIds.has(line.id) && line.unitPrice !== null
      ? markUpLine(line, markupPct)
      : line,
  );
};
