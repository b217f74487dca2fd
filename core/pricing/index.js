export { PRICE_SOURCE_LABELS, toDocumentLine } from './draftLines.js';
export { applyMarkup } from './markup.js';
export { listMentionedItems } from './matching/presetMatcher.js';
export { selectRelevantPrices } from './matching/priceMatcher.js';
export { createPrice, derivePriceId, learnPrices } from './priceBook.js';
export { completeDescription, listQuickAdds } from './priceSearch.js';
export { readLines } from './readLines.js';
export { getExampleText, getPreset, quickAddsFor } from './tradePresets.js';
export { areUnitsCompatible } from './units.js';
