import { toDocumentLine } from '../pricing/draftLines.js';

/** Sets only the fields that the change altered, so an edit made meanwhile survives. */
const updateLine = (line, { before, after }) => {
  const alteredFields = Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== before[field]),
  );
  // A new price replaces the marked-up one.
  const priceFields =
    after.unitPrice === before.unitPrice
      ? {}
      : { priceSource: after.priceSource, basePrice: null };
  return { ...line, ...alteredFields, ...priceFields };
};

/** Returns `lines` with `changes` applied. Other lines keep their identity and order. */
export const applyChanges = (lines, changes) => {
  const changesByLineId = new Map(
    changes.map(change => [change.lineId, change]),
  );
  const keptLines = lines.flatMap(line => {
    const change = changesByLineId.get(line.id);
    if (!change) {
      return line;
    }
    return change.kind === 'remove' ? [] : updateLine(line, change);
  });
  const addedLines = changes
    .filter(change => change.kind === 'add')
    .map(change => toDocumentLine(change.after));
  return [...keptLines, ...addedLines];
};
