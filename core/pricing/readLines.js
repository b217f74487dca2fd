import { UserFacingError } from '../errors/index.js';
import { LIMITS } from '../schemas/limits.js';
import { createDraftLine } from './draftLines.js';
import { lookUpPrice } from './lookUpPrice.js';
import { parseNote } from './reader/parseNote.js';

/**
 * Turns a typed or dictated note into draft lines. Unpriced work is looked up
 * in `priceBook`, then in the presets. An unclear amount leaves the price null.
 */
export const readLines = (
  text,
  { currency, locale, trade = 'other', priceBook = [] },
) => {
  if (text.length > LIMITS.notesLength) {
    throw new UserFacingError(
      'note-too-long',
      `That note is too long. Add up to ${LIMITS.notesLength} characters at a time.`,
    );
  }
  return parseNote(text, { currency, locale, trade, priceBook }).map(item =>
    createDraftLine(
      item.amounts.length > 0
        ? { ...item, priceSource: 'stated' }
        : { ...item, ...lookUpPrice(item, { currency, trade, priceBook }) },
    ),
  );
};
