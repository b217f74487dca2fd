import { createId } from '../ids/index.js';

export const PRICE_SOURCE_LABELS = Object.freeze({
  stated: 'You said',
  priceBook: 'Your price',
  suggested: 'Suggested',
});

/** A draft line has no id yet. Without a price it has no price source either. */
export const createDraftLine = ({
  description,
  quantity = 1,
  unit,
  unitPrice,
  priceSource,
}) => ({
  description,
  quantity,
  unit,
  unitPrice,
  priceSource: unitPrice === null ? null : priceSource,
});

export const toDocumentLine = draftLine => ({
  ...createDraftLine(draftLine),
  id: createId(),
  taxRatePct: null,
  basePrice: null,
});
