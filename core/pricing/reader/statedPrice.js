import {
  MAX_DECIMAL_DIGITS,
  currencyDigits,
  fitsDecimalDigits,
  toMinorUnits,
} from '../../money/index.js';
import { isPhysicalUnit, isTimeUnit } from '../units.js';
import { scalePresetPrice } from '../priceLevels.js';
import { createWordSet } from '../words.js';
import { isPrice, isQuantity } from './clauses.js';
import { parseOrNull } from './parseOrNull.js';
import {
  WHOLE_JOB,
  selectRateQuantity,
  selectSoleQuantity,
} from './quantities.js';

// An amount in a clause with one of these words is not a charge for work.
const NON_CHARGE_WORDS = createWordSet(`
  deposit discount paid prepaid budget refund credit minus deduct knock owes
  upfront worth competitor tbc tbd ?`);
const SMALL_RATE_UNITS = ['sq ft', 'ft', 'mile', 'km', 'bag', 'box', 'word'];
// No trade bills less than this for an hour, in US dollars.
const MIN_HOURLY_USD = 20;

/** Converts to minor units; null if the currency cannot hold `value` exactly. */
export const toExactAmount = (value, currency) =>
  fitsDecimalDigits(value, currencyDigits(currency))
    ? parseOrNull(() => toMinorUnits(value, currency))
    : null;

const isCharge = (tokens, priceIndex) => {
  const [price, before] = [tokens[priceIndex], tokens[priceIndex - 1]];
  const isNegative =
    before?.word === 'less' ||
    tokens[priceIndex + 1]?.word === 'off' ||
    (priceIndex > 1 &&
      before.word === '-' &&
      price.isJoined &&
      !before.isJoined);
  return (
    !isNegative &&
    !price.isUncertain &&
    !tokens.some(token => NON_CHARGE_WORDS.has(token.word))
  );
};

/** Lists the rates that apply to the price, not those of "8 hours a day". */
const listPriceRates = (tokens, priceIndex) => {
  const isRate = token => token.type === 'rate';
  const following = tokens.slice(priceIndex + 1).filter(isRate);
  return following.length > 0
    ? following
    : tokens.filter(
        (token, index) =>
          isRate(token) &&
          !(index > 0 && isQuantity(tokens[index - 1])) &&
          (token.unit !== 'each' || priceIndex - index <= 2),
      );
};

/** Chooses between 250 and 2.50 for a unit price spoken as "two fifty". */
const resolveSpokenRate = ({ value, centsValue }, quantity) => {
  const meansCents =
    centsValue !== undefined &&
    (SMALL_RATE_UNITS.includes(quantity.unit) ||
      (quantity.value >= 20 &&
        !isTimeUnit(quantity.unit) &&
        quantity.unit !== 'square') ||
      (centsValue >= 10 &&
        quantity.unit !== '' &&
        !['day', 'week', 'month'].includes(quantity.unit)));
  return meansCents ? centsValue : value;
};

/** True where an unmarked amount is too small to be the total: "200 sq ft tile 4.50". */
const isImplicitRate = (price, quantity, currency) => {
  if (quantity.unit === 'hr') {
    const minRate = scalePresetPrice(MIN_HOURLY_USD, currency);
    return toExactAmount(price.value, currency) / quantity.value < minRate;
  }
  return isPhysicalUnit(quantity.unit)
    ? price.value < quantity.value && price.value < 15
    : price.value < quantity.value && !Number.isInteger(price.value);
};

/** Spreads a total over its quantity only where that is exact; otherwise the line is 1 × the total. */
const divideTotal = (total, quantity) => {
  const unitPrice = total / quantity.value;
  const isExact =
    Number.isInteger(unitPrice) &&
    quantity.value >= 1 &&
    fitsDecimalDigits(quantity.value, MAX_DECIMAL_DIGITS);
  return total !== null && isExact && !isPhysicalUnit(quantity.unit)
    ? { quantity, unitPrice }
    : { quantity: WHOLE_JOB, unitPrice: total };
};

/**
 * Reads a priced clause as `{quantity, unitPrice, basis, priceTokens}`.
 * `unitPrice` is null where the amount is not a definite charge.
 */
export const readStatedPrice = (tokens, currency) => {
  const priceIndex = tokens.findIndex(isPrice);
  if (!isCharge(tokens, priceIndex)) {
    return { quantity: WHOLE_JOB, unitPrice: null, priceTokens: [] };
  }
  const [before, price, after] = [-1, 0, 1].map(
    offset => tokens[priceIndex + offset],
  );
  const rates = listPriceRates(tokens, priceIndex);
  const totalMarks = tokens.filter(token => token.type === 'total');
  const taxMarks = tokens.filter(token => token.type === 'tax');
  const priceTokens = [price, ...rates, ...totalMarks, ...taxMarks];

  const soleQuantity = selectSoleQuantity(tokens);
  const hasOperator =
    ['at', 'times'].includes(before?.type) || after?.type === 'times';
  const isMarkedTotal =
    totalMarks.some(token => token.start > price.start || !hasOperator) ||
    (!hasOperator && [before?.word, after?.word].includes('for'));
  const isRate =
    rates.length > 0 ||
    (!isMarkedTotal &&
      (hasOperator || isImplicitRate(price, soleQuantity, currency)));

  if (!isRate) {
    const total = toExactAmount(price.value, currency);
    const basis = isMarkedTotal ? 'total' : 'unmarked';
    return { ...divideTotal(total, soleQuantity), basis, priceTokens };
  }
  const quantity = selectRateQuantity(tokens, rates);
  const unitPrice = toExactAmount(resolveSpokenRate(price, quantity), currency);
  return { quantity, unitPrice, basis: 'rate', priceTokens };
};
