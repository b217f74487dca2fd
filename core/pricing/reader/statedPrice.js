import {
  MAX_DECIMAL_DIGITS,
  currencyDigits,
  fitsDecimalDigits,
  toMinorUnits,
} from '../../money/index.js';
import { isPhysicalUnit } from '../units.js';
import { scalePresetPrice } from '../priceLevels.js';
import { isCharge } from './charges.js';
import { isPrice, isQuantity } from './tokenTypes.js';
import { parseOrNull } from './parseOrNull.js';
import {
  WHOLE_JOB,
  isTrailingCount,
  selectRateQuantity,
  selectSoleQuantity,
} from './quantities.js';
import { MIN_PRICE } from './roles.js';
import { isObjectWord } from './vocabulary.js';

const SMALL_RATE_UNITS = ['sq ft', 'ft', 'mile', 'km', 'bag', 'box', 'word'];
const LARGE_RATE_UNITS = ['', 'day', 'week', 'month', 'square'];
const MIN_BULK_COUNT = 20;
// Enough significant digits for any price, and too few to keep a rounding error.
const QUOTIENT_DIGITS = 14;
const MAX_IMPLICIT_RATE = 15;
// No trade bills less than this for an hour, in US dollars.
const MIN_HOURLY_USD = 20;

// The description keeps every word, for the owner to complete the line.
export const UNREAD = { quantity: WHOLE_JOB, unitPrice: null, priceTokens: [] };

/** Converts to minor units; null if the currency cannot hold `value` exactly. */
export const toExactAmount = (value, currency) =>
  fitsDecimalDigits(value, currencyDigits(currency))
    ? parseOrNull(() => toMinorUnits(value, currency))
    : null;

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
          (token.unit !== 'each' || priceIndex - index <= 3),
      );
};

/** Chooses between 250 and 2.50 for a unit price spoken as "two fifty". */
const resolveSpokenRate = ({ value, centsValue }, { unit, value: count }) => {
  if (centsValue === undefined || LARGE_RATE_UNITS.includes(unit)) {
    return value;
  }
  const isBulk = count >= MIN_BULK_COUNT && unit !== 'hr';
  // "twelve fifty each" is more often 12.50 than 1,250.
  const meansCents =
    SMALL_RATE_UNITS.includes(unit) || isBulk || centsValue >= 10;
  return meansCents ? centsValue : value;
};

/** True where an unmarked amount is too small to be the total: "200 sq ft tile 4.50". */
const isImplicitRate = (price, quantity, currency) => {
  if (quantity.unit === 'hr') {
    const minRate = scalePresetPrice(MIN_HOURLY_USD, currency);
    return toExactAmount(price.value, currency) / quantity.value < minRate;
  }
  return isPhysicalUnit(quantity.unit)
    ? price.value < quantity.value && price.value < MAX_IMPLICIT_RATE
    : price.value < quantity.value && !Number.isInteger(price.value);
};

/** True for "wax ring 9 bolts 6", which is more likely two prices than 9 bolts for 6. */
const couldCountBePrice = (tokens, price, { tokens: [count] }) =>
  !price.isMoney &&
  !count.startsSegment &&
  isObjectWord(tokens[tokens.indexOf(count) - 1]) &&
  count.value >= MIN_PRICE &&
  price.value < count.value * MIN_PRICE;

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

/** Converts "12 per 100" to a price for one. With no quantity stated, the line is one batch. */
const divideBatchRate = ({ value }, batchSize, quantity, currency) => ({
  quantity:
    quantity.value === 1 && quantity.tokens.length === 0
      ? { ...quantity, value: batchSize }
      : quantity,
  unitPrice: toExactAmount(
    Number((value / batchSize).toPrecision(QUOTIENT_DIGITS)),
    currency,
  ),
});

/**
 * Reads a priced clause as `{quantity, unitPrice, basis, isBasisInferred, priceTokens}`.
 * `unitPrice` is null where the amount is not a definite charge.
 */
export const readStatedPrice = (tokens, currency) => {
  const priceIndex = tokens.findIndex(isPrice);
  if (!isCharge(tokens, priceIndex)) {
    return UNREAD;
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
    before?.type === 'equals' ||
    totalMarks.some(token => token.start > price.start || !hasOperator) ||
    (!hasOperator && [before?.word, after?.word].includes('for'));
  const isMarkedRate =
    price.isUnitPrice || rates.length > 0 || (hasOperator && !isMarkedTotal);
  const isBasisInferred = !isMarkedRate && !isMarkedTotal;
  const isRate =
    isMarkedRate ||
    (isBasisInferred && isImplicitRate(price, soleQuantity, currency));

  if (!isRate) {
    const total = toExactAmount(price.value, currency);
    const basis = isMarkedTotal ? 'total' : 'unmarked';
    const hasTrailingCount = isTrailingCount(tokens, soleQuantity);
    if (
      hasTrailingCount &&
      !isMarkedTotal &&
      couldCountBePrice(tokens, price, soleQuantity)
    ) {
      return UNREAD;
    }
    const divisor = hasTrailingCount ? WHOLE_JOB : soleQuantity;
    return {
      ...divideTotal(total, divisor),
      basis,
      isBasisInferred,
      priceTokens,
    };
  }
  const quantity = selectRateQuantity(tokens, rates);
  if (quantity.isAmbiguous) {
    return UNREAD;
  }
  const batchSize = rates[0]?.batchSize;
  if (batchSize) {
    const figures = divideBatchRate(price, batchSize, quantity, currency);
    return { ...figures, basis: 'rate', priceTokens };
  }
  const unitPrice = toExactAmount(resolveSpokenRate(price, quantity), currency);
  return { quantity, unitPrice, basis: 'rate', isBasisInferred, priceTokens };
};
