import { stemmer } from 'stemmer';
import { isTimeUnit, normalizeUnit } from '../units.js';
import { createWordSet } from '../words.js';
import { isPrice, isQuantity, markPriceUncertain } from './tokenTypes.js';

const LATER_TIER_WORDS = createWordSet(
  'after thereafter additional subsequent',
);

const hasPrice = ({ tokens }) => tokens.some(isPrice);

const getUnit = token =>
  token.unit ?? token.nouns?.[0] ?? normalizeUnit(token.word);

const haveSameUnit = (first, second) =>
  stemmer(getUnit(first)) === stemmer(getUnit(second));

/** Finds what a first tier covers: the "hour" of "first hour 25", the "2 rooms" of "1st 2 rooms 90". */
const findAllowance = ({ tokens }) =>
  tokens.find(
    (token, index) =>
      (token.type === 'word' || isQuantity(token)) &&
      (tokens[index - 1]?.word === 'first' ||
        (tokens[index - 2]?.word === '1' && tokens[index - 1].word === 'st')),
  );

export const isFirstTier = clause =>
  hasPrice(clause) && findAllowance(clause) !== undefined;

/** Finds another quantity that measures the same thing as `allowance`. */
const findQuantity = ({ tokens }, allowance) =>
  tokens.find(
    token =>
      isQuantity(token) &&
      token !== allowance &&
      (haveSameUnit(token, allowance) ||
        [token, allowance].map(getUnit).every(isTimeUnit)),
  );

const hasRateFor = ({ tokens }, allowance) =>
  tokens.some(token => token.type === 'rate' && haveSameUnit(token, allowance));

const areTiers = (first, later) => {
  if (!isFirstTier(first) || !hasPrice(later)) {
    return false;
  }
  const { tokens } = later;
  const allowance = findAllowance(first);
  const hasCue =
    tokens[tokens.findIndex(isPrice) - 1]?.word === 'then' ||
    tokens.some(token => LATER_TIER_WORDS.has(token.word));
  const isRate =
    isTimeUnit(getUnit(allowance)) ||
    tokens.some(token => token.type === 'rate');
  return hasRateFor(later, allowance) || (hasCue && isRate);
};

/** Makes `later` bill `total`, the job's whole quantity, less `allowance`. */
const subtractAllowance = (later, total, allowance) => {
  const value = total.value - (allowance.value ?? 1);
  const isDefinite =
    hasRateFor(later, allowance) &&
    haveSameUnit(total, allowance) &&
    !total.isUncertain &&
    value > 0;
  const tokens = later.tokens.map(token =>
    token === total ? { ...total, value } : token,
  );
  return isDefinite ? { ...later, tokens } : markPriceUncertain(later);
};

/** Returns the clauses of the two tiers, with nothing billed in both. */
const resolveTiers = (first, later) => {
  const allowance = findAllowance(first);
  const total = findQuantity(first, allowance);
  const quantity = findQuantity(later, allowance);
  if (total && quantity) {
    return [first, later].map(markPriceUncertain);
  }
  if (total) {
    const tokens = first.tokens.filter(token => token !== total);
    const remainder = { ...later, tokens: [...later.tokens, total] };
    return [
      { ...first, tokens },
      subtractAllowance(remainder, total, allowance),
    ];
  }
  if (!quantity) {
    return [first, markPriceUncertain(later)];
  }
  // "then 2 hours at 50" and "2 more hours" already exclude the first tier.
  const excludesAllowance =
    quantity.isAdditional || quantity.start < later.tokens.find(isPrice).start;
  return [
    first,
    excludesAllowance ? later : subtractAllowance(later, quantity, allowance),
  ];
};

/** True for the "tutoring 3 hours" before "first hour 25". */
const introducesTiers = (previous, first, later) =>
  !hasPrice(previous) &&
  later !== undefined &&
  areTiers(first, later) &&
  findQuantity(previous, findAllowance(first)) !== undefined;

/** Bills "first hour 25, then 20 an hour, 3 hours" as 1 × 25 and 2 × 20. */
export const applyTiers = clauses => {
  const results = [];
  clauses.forEach((clause, index) => {
    const previous = results.at(-1);
    if (previous && introducesTiers(previous, clause, clauses[index + 1])) {
      const tokens = [...previous.tokens, ...clause.tokens];
      results.splice(-1, 1, { ...previous, tokens });
    } else if (previous && areTiers(previous, clause)) {
      results.splice(-1, 1, ...resolveTiers(previous, clause));
    } else {
      results.push(clause);
    }
  });
  return results;
};
