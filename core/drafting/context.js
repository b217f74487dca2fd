import { parseNote } from '../pricing/reader/parseNote.js';

export const MAX_DRAFT_LINES = 100;
export const MAX_ASSUMPTIONS = 5;
export const MAX_EXTRAS = 3;

/** Gives each entry the short name by which the model cites it. */
const addRefs = (prefix, entries) =>
  entries.map((entry, index) => ({ ...entry, ref: `${prefix}${index + 1}` }));

/** Derives what the prompt and the grounding share from a parsed generate or revise request. */
export const createDraftingContext = request => {
  const jobText = [request.text, request.transcript, request.instruction]
    .filter(Boolean)
    .join('\n');
  const items = parseNote(jobText, request);
  const mentions = addRefs(
    'S',
    items.filter(item => item.amounts.length > 0),
  );
  return {
    ...request,
    jobText,
    mentions,
    unpricedCounts: items
      .filter(item => item.amounts.length === 0)
      .flatMap(item => item.counts),
    statedPrices: mentions
      .filter(item => item.unitPrice !== null)
      .slice(0, MAX_DRAFT_LINES),
    priceBook: addRefs('P', request.priceBook),
    lines: addRefs('L', request.lines ?? []),
    photos: request.photos ?? [],
  };
};
