import { computeLineTotal, readLines, toMinorUnits } from '@chalkbill/core';

/** A total for several items may be read as quantity × unit price or as 1 × the total. */
export const areFiguresEquivalent = (actual, expected) =>
  computeLineTotal(actual) === computeLineTotal(expected) &&
  (actual.quantity === expected.quantity ||
    actual.quantity === 1 ||
    expected.quantity === 1);

export const listExpectedLines = ({ expectedLines, currency }) =>
  expectedLines.map(({ quantity, unitPrice }) => ({
    quantity,
    unitPrice: toMinorUnits(unitPrice, currency),
  }));

export const listStatedLines = lines =>
  lines.filter(line => line.priceSource === 'stated');

/** True if readLines gives every stated amount of `note`, in order, and no other. */
export const isNoteReadCorrectly = note => {
  const actual = listStatedLines(readLines(note.text, note));
  const expected = listExpectedLines(note);
  return (
    actual.length === expected.length &&
    actual.every((line, index) => areFiguresEquivalent(line, expected[index]))
  );
};
