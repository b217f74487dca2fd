import MiniSearch from 'minisearch';
import { normalizeForSearch } from '../text/index.js';
import { createDraftLine } from './draftLines.js';
import { quickAddsFor } from './tradePresets.js';

const MIN_FUZZY_TERM_LENGTH = 5;

const indexesByEntries = new WeakMap();

const buildIndex = entries => {
  const index = new MiniSearch({
    fields: ['description', 'aliases'],
    processTerm: normalizeForSearch,
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      fuzzy: term => (term.length >= MIN_FUZZY_TERM_LENGTH ? 1 : false),
    },
  });
  index.addAll(
    entries.map(({ description, aliases }, id) => ({
      id,
      description,
      aliases,
    })),
  );
  return index;
};

const searchEntries = (entries, query) => {
  if (!indexesByEntries.has(entries)) {
    indexesByEntries.set(entries, buildIndex(entries));
  }
  const boostDocument = id => 1 + Math.log1p(entries[id].useCount ?? 0);
  return indexesByEntries
    .get(entries)
    .search(query, { boostDocument })
    .map(({ id }) => entries[id]);
};

const sortByDescription = prices =>
  prices
    .map(price => ({ price, key: normalizeForSearch(price.description) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ price }) => price);

/** Matches word prefixes and small typos. An empty `query` lists every price. */
export const searchPrices = (prices, query) =>
  query.trim() === ''
    ? sortByDescription(prices)
    : searchEntries(prices, query);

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
    searchEntries(prices, typedText).filter(
      price => price.currency === currency,
    ),
    searchEntries(quickAddsFor(trade, currency), typedText),
    limit,
  );

export const listQuickAdds = (prices, { trade, currency, limit = 16 }) =>
  combineLines(
    prices
      .filter(price => price.currency === currency)
      .sort((a, b) => b.useCount - a.useCount || b.lastUsedAt - a.lastUsedAt),
    quickAddsFor(trade, currency),
    limit,
  );
