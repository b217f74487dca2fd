import { areUnitsCompatible } from '../units.js';
import {
  findPresetItem,
  listItemTerms,
  listMentionedItems,
} from './presetMatcher.js';
import {
  areActionsCompatible,
  countShared,
  extractTerms,
  scoreOverlap,
} from './terms.js';
import { isDifferentVariant } from './variants.js';

export const MAX_RELEVANT_PRICES = 40;
export const MAX_PROMPT_DESCRIPTION_LENGTH = 200;

const indexesByPrices = new WeakMap();

const listIndexKeys = ({ subjects, actions }) => [
  ...(subjects.size > 0 ? subjects : actions),
];

const buildIndex = prices => {
  const namesByTerm = new Map();
  for (const price of prices) {
    for (const text of [price.description, ...(price.aliases ?? [])]) {
      const name = { price, terms: extractTerms(text) };
      for (const term of listIndexKeys(name.terms)) {
        if (!namesByTerm.has(term)) {
          namesByTerm.set(term, []);
        }
        namesByTerm.get(term).push(name);
      }
    }
  }
  return namesByTerm;
};

/** Lists the names of prices in `currency` that share a term with any of `queries`. */
const listCandidates = (prices, queries, currency) => {
  if (!indexesByPrices.has(prices)) {
    indexesByPrices.set(prices, buildIndex(prices));
  }
  const index = indexesByPrices.get(prices);
  const terms = [...new Set(queries.flatMap(listIndexKeys))];
  // A request's entries carry no currency: they are in the request's own.
  return [...new Set(terms.flatMap(term => index.get(term) ?? []))].filter(
    ({ price }) => (price.currency ?? currency) === currency,
  );
};

/** "40 gal" and "50 gal" are different products. */
const haveDifferentSizes = (first, second) =>
  first.numerals.size > 0 &&
  second.numerals.size > 0 &&
  countShared(first.numerals, second.numerals) <
    Math.min(first.numerals.size, second.numerals.size);

const haveSameHead = (first, second) =>
  first.head === second.head ||
  (first.subjects.has(second.head) && second.subjects.has(first.head));

const isSameWork = (query, terms, { trade, queryItem }) => {
  const sharedCount = countShared(query.subjects, terms.subjects);
  const sizes = [query.subjects.size, terms.subjects.size];
  const isCompatible = areActionsCompatible(query.actions, terms.actions);
  if (isCompatible && sharedCount > 0 && sharedCount === Math.max(...sizes)) {
    return true;
  }
  // Presets know the other words for a job, and which similar jobs differ.
  const item = findPresetItem(terms, { trade });
  if (queryItem && item) {
    return item === queryItem;
  }
  return (
    isCompatible &&
    sharedCount === Math.min(...sizes) &&
    haveSameHead(query, terms)
  );
};

/** A tie-breaker in [0, 1) that favors the more used price. */
const scoreUsage = ({ useCount = 0 }) => useCount / (useCount + 1);

const computeCoverage = (query, terms) =>
  scoreOverlap(query, terms) / scoreOverlap(terms, terms);

/** Lists the names in `prices` that describe the work of `query`, best first. */
const listSimilarNames = (prices, query, { trade, currency }) => {
  const queryItem = findPresetItem(query, { trade });
  const queries = [query, ...(queryItem ? listItemTerms(queryItem) : [])];
  const getScore = ({ terms }) =>
    scoreOverlap(query, terms) + computeCoverage(query, terms);

  return listCandidates(prices, queries, currency)
    .filter(
      ({ terms }) =>
        !haveDifferentSizes(query, terms) &&
        isSameWork(query, terms, { trade, queryItem }),
    )
    .map(name => ({ ...name, score: getScore(name) }))
    .sort(
      (a, b) => b.score - a.score || scoreUsage(b.price) - scoreUsage(a.price),
    );
};

/** Finds the price whose wording is closest to `query` (extracted terms), or null. */
export const findSimilarPrice = (prices, query, options) =>
  listSimilarNames(prices, query, options)[0]?.price ?? null;

/** Finds the owner's price for exactly the work of `query` (extracted terms), or null. */
export const findPrice = (prices, query, { acceptsPrice, ...options }) =>
  listSimilarNames(prices, query, options).find(
    ({ price, terms }) =>
      acceptsPrice(price) && !isDifferentVariant(query, terms, options.trade),
  )?.price ?? null;

const areSetsEqual = (first, second) =>
  first.size === second.size && countShared(first, second) === first.size;

/** Finds the entry that differs from `price` only in word forms, order or synonyms. */
export const findRewordedPrice = (prices, { description, unit, currency }) => {
  const query = extractTerms(description);
  return listCandidates(prices, [query], currency).find(
    ({ price, terms }) =>
      areSetsEqual(query.subjects, terms.subjects) &&
      areSetsEqual(query.actions, terms.actions) &&
      areSetsEqual(query.numerals, terms.numerals) &&
      areUnitsCompatible(unit, price.unit),
  )?.price;
};

/** Selects the bounded part of the price book that goes to the model with `jobText`. */
export const selectRelevantPrices = (prices, jobText, { trade, currency }) => {
  const queries = [
    extractTerms(jobText),
    ...listMentionedItems(jobText, trade).flatMap(listItemTerms),
    // Any job may need the owner's hourly rate and call-out fee.
    extractTerms('labor'),
    extractTerms('call-out'),
  ];
  const scoreRelevance = ({ price, terms }) =>
    Math.max(...queries.map(query => computeCoverage(query, terms))) +
    scoreUsage(price) / 10;

  const ranked = listCandidates(prices, queries, currency)
    .map(name => ({ price: name.price, score: scoreRelevance(name) }))
    .sort((first, second) => second.score - first.score)
    .map(({ price }) => price);

  return [...new Set(ranked)]
    .slice(0, MAX_RELEVANT_PRICES)
    .map(({ id, description, unit, unitPrice }) => ({
      id,
      description: description.slice(0, MAX_PROMPT_DESCRIPTION_LENGTH),
      unit,
      unitPrice,
    }));
};
