import { CONJUNCTIONS } from '../words.js';
import { MIN_BARE_PRICE } from './roles.js';
import {
  hasPrice,
  isPrice,
  isQuantity,
  markPriceUncertain,
} from './tokenTypes.js';

/** Matches the "and 29" of "fault 28 and 29". */
const isLoneNumber = ({ tokens }) =>
  tokens.every(token =>
    isPrice(token) ? !token.isMoney : CONJUNCTIONS.has(token.word),
  );

/** Matches "80 taps", which is a price in "150 toilet, 80 taps". */
const startsWithLargeCount = ({ tokens: [first] }) =>
  isQuantity(first) && !first.unit && first.value >= MIN_BARE_PRICE;

const convertCountToPrice = ({ tokens: [first, ...rest], ...clause }) => ({
  ...clause,
  tokens: [{ ...first, type: 'price' }, ...rest],
});

/** Leaves the price empty where the other items of the note put a number's role in doubt. */
export const markStrayNumbers = clauses => {
  const hasLeadingPrice = clauses.some(({ tokens }) => isPrice(tokens[0]));
  return clauses.map(clause => {
    if (hasLeadingPrice && !hasPrice(clause) && startsWithLargeCount(clause)) {
      return markPriceUncertain(convertCountToPrice(clause));
    }
    return clauses.length > 1 && isLoneNumber(clause)
      ? markPriceUncertain(clause)
      : clause;
  });
};
