import { normalizeForSearch } from '../text/index.js';
import { createDraftLine } from './draftLines.js';
import { quickAddsFor } from './tradePresets.js';

const WORD_SEPARATORS = /[ ,;:()/-]+/g;

const searchTextsByEntry = new WeakMap();

/** Returns the entry's words with a space before each, so that a substring test finds word prefixes. */
const getSearchText = entry => {
  let text = searchTextsByEntry.get(entry);
  if (text === undefined) {
    const names = [entry.description, ...(entry.aliases ?? [])].join(' ');
    text = ` ${normalizeForSearch(names)}`.replace(WORD_SEPARATORS, ' ');
    searchTextsByEntry.set(entry, text);
  }
  return text;
};

const filterByWordPrefixes = (entries, typedText) => {
  const prefixes = normalizeForSearch(typedText)
    .split(WORD_SEPARATORS)
    .map(word => ` ${word}`);
  return entries.filter(entry => {
    const text = getSearchText(entry);
    return prefixes.every(prefix => text.includes(prefix));
  });
};

const listByUsage = (prices, currency) =>
  prices
    .filter(price => price.currency === currency)
    .sort((a, b) => b.useCount - a.useCount || b.lastUsedAt - a.lastUsedAt);

/** Lists the owner's prices, then the presets that they do not already cover. */
const combineLines = (prices, quickAdds, limit) => {
  const ownLines = prices
    .slice(0, limit)
    .map(price => createDraftLine({ ...price, priceSource: 'priceBook' }));
  const ownDescriptions = new Set(
    ownLines.map(line => normalizeForSearch(line.description)),
  );
  const presetLines = quickAdds
    .filter(item => !ownDescriptions.has(normalizeForSearch(item.description)))
    .map(({ description, unit, typicalPrice: unitPrice }) =>
      createDraftLine({
        description,
        unit,
        unitPrice,
        priceSource: 'suggested',
      }),
    );
  return [...ownLines, ...presetLines].slice(0, limit);
};

export const completeDescription = (
  prices,
  typedText,
  { trade, currency, limit = 5 },
) =>
  combineLines(
    listByUsage(filterByWordPrefixes(prices, typedText), currency),
    filterByWordPrefixes(quickAddsFor(trade, currency), typedText),
    limit,
  );

export const listQuickAdds = (prices, { trade, currency, limit = 16 }) =>
  combineLines(
    listByUsage(prices, currency),
    quickAddsFor(trade, currency),
    limit,
  );
