// Pure operations on the list of form lines.
import { indexById } from '@chalkbill/core';
import isEqual from 'fast-deep-equal';

export const isSuggestedLine = line => line.priceSource === 'suggested';

/** A markup stays, so the price book still learns the price before markup. */
export const confirmLinePrice = line =>
  isSuggestedLine(line) ? { ...line, priceSource: 'stated' } : line;

export const moveLine = (lines, fromIndex, toIndex) => {
  const movedLines = [...lines];
  movedLines.splice(toIndex, 0, ...movedLines.splice(fromIndex, 1));
  return movedLines;
};

/** Undoes the edit from `before` to `after`, and keeps later edits to other lines. */
export const revertLines = (currentLines, { before, after }) => {
  const beforeById = indexById(before);
  const afterById = indexById(after);
  const revertedLines = currentLines.flatMap(line => {
    const original = beforeById.get(line.id);
    return isEqual(original, afterById.get(line.id)) ? line : original ?? [];
  });
  const currentById = indexById(currentLines);
  before.forEach((line, index) => {
    if (!afterById.has(line.id) && !currentById.has(line.id)) {
      revertedLines.splice(index, 0, line);
    }
  });
  return revertedLines;
};
