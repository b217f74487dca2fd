import { stemmer } from 'stemmer';
import { isPackageUnit, isPhysicalUnit, isTimeUnit } from '../units.js';
import { createWordSet } from '../words.js';
import { isPrice, isQuantity, markPriceUncertain } from './tokenTypes.js';
import { isPlural } from './vocabulary.js';

// Bounds the search for a count, which keeps the reader linear in the note's length.
const MAX_LOOKBEHIND_CLAUSES = 4;
// With one of these, the rate is not for the things already counted.
const EXCLUSION_WORDS = createWordSet(
  'extra additional more further other any if optional',
);

const listCounts = ({ tokens }) =>
  tokens.filter(token => isQuantity(token) && !token.isSize);

const carryCount = (clause, earlierClauses) => {
  const { tokens } = clause;
  const rate = tokens.find(token => token.type === 'rate');
  const hasOwnQuantity = tokens.some(
    token => isQuantity(token) || token.area || token.isAttribute,
  );
  if (
    !rate ||
    isTimeUnit(rate.unit) ||
    !tokens.some(isPrice) ||
    hasOwnQuantity
  ) {
    return clause;
  }
  const counts = earlierClauses.flatMap(listCounts);
  if (rate.unit === 'each') {
    // "3 rooms 375 each, ceilings 100 each" does not say how many ceilings.
    return counts.length > 0 && tokens.some(isPlural)
      ? markPriceUncertain(clause)
      : clause;
  }
  const count = counts.findLast(
    token => token.unit === rate.unit || token.nouns?.includes(rate.noun),
  );
  if (!count) {
    return clause;
  }
  const isUncertain =
    // Two materials sold by the foot or bag need not come in equal amounts.
    isPhysicalUnit(rate.unit) ||
    isPackageUnit(rate.unit) ||
    count.isUncertain ||
    !earlierClauses.at(-1).tokens.includes(count) ||
    tokens.some(
      ({ word }) => EXCLUSION_WORDS.has(word) || stemmer(word) === rate.noun,
    );
  return isUncertain
    ? markPriceUncertain(clause)
    : { ...clause, tokens: [...tokens, count] };
};

/** Extends a count to later rates in its unit: "3 rooms 375/room, ceilings 100/room". */
export const applySharedCounts = clauses => {
  const results = [];
  for (const clause of clauses) {
    results.push(carryCount(clause, results.slice(-MAX_LOOKBEHIND_CLAUSES)));
  }
  return results;
};
