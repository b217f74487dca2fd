import { isTimeUnit } from '../units.js';
import { isQuantity, markPriceUncertain } from './tokenTypes.js';
import { isPlural } from './vocabulary.js';

/** Lists the units or noun stems by which a rate can refer to `count`. */
const listCountedTerms = count =>
  count.isCrew ? ['person', ...count.nouns] : count.nouns ?? [count.unit];

const lacksCount = ({ tokens }, countedTerms) => {
  const rate = tokens.find(token => token.type === 'rate');
  const hasOwnQuantity = tokens.some(
    token => isQuantity(token) || token.area || token.isAttribute,
  );
  if (!rate || isTimeUnit(rate.unit) || hasOwnQuantity) {
    return false;
  }
  return rate.unit === 'each'
    ? countedTerms.size > 0 && tokens.some(isPlural)
    : countedTerms.has(rate.unit) || countedTerms.has(rate.noun);
};

/**
 * Leaves the second price of "6 rooms 300/room, bathrooms 200/room" empty: the
 * rate may apply to all of the things counted earlier, to some, or to others.
 */
export const markUncountedRates = clauses => {
  const countedTerms = new Set();
  const results = [];
  for (const clause of clauses) {
    results.push(
      lacksCount(clause, countedTerms) ? markPriceUncertain(clause) : clause,
    );
    clause.tokens
      .filter(token => isQuantity(token) && !token.isSize)
      .flatMap(listCountedTerms)
      .filter(Boolean)
      .forEach(term => countedTerms.add(term));
  }
  return results;
};
