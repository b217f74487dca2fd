import { stemmer } from 'stemmer';
import { lookUpPrice } from '../lookUpPrice.js';
import { scalePresetPrice } from '../priceLevels.js';
import { isMeasuredUnit } from '../units.js';
import { isTrailingCount, selectSoleQuantity } from './quantities.js';
import { joinWords } from './tokenTypes.js';

// An amount this many times the known price of one is not the price of one.
const MAX_UNIT_PRICE_RATIO = 2.5;
// Counted things are seldom billed at less than this each, in US dollars.
const MIN_UNIT_PRICE_USD = 2;

/** Looks in the price book, the owner's trade and then the trade whose presets span the most kinds of work. */
const findKnownPrice = (item, options) =>
  lookUpPrice(item, options) ??
  lookUpPrice(item, { ...options, trade: 'handyman', priceBook: [] });

/** True if `price` is for one of the things counted, unlike that of a website in "website 5 pages". */
const isPricePerCount = (price, tokens, quantity) => {
  const [{ nouns = [] }] = quantity.tokens;
  return (
    price.unit !== 'job' &&
    (!isTrailingCount(tokens, quantity) ||
      nouns.length === 0 ||
      nouns.includes(stemmer(price.unit)))
  );
};

/**
 * "3 taps 45" says neither "each" nor "total". True if the price book or the
 * presets contradict the reading in `item`, or if that reading is an odd total.
 */
export const isReadingDoubtful = (item, tokens, options) => {
  const quantity = selectSoleQuantity(tokens);
  const { value: count, unit } = quantity;
  if (!item.isBasisInferred || item.unitPrice === 0 || count <= 1) {
    return false;
  }
  const [amount] = item.amounts;
  const isReadAsRate = item.basis === 'rate';
  const description = joinWords(tokens.filter(({ type }) => type === 'word'));
  const known = findKnownPrice({ description, quantity: count, unit }, options);
  if (known?.unitPrice && isPricePerCount(known, tokens, quantity)) {
    // At the square root of the count, both readings are equally far from the known price.
    const maxRatio = Math.min(Math.sqrt(count), MAX_UNIT_PRICE_RATIO);
    const isLikelyRate = amount < known.unitPrice * maxRatio;
    return isLikelyRate !== isReadAsRate;
  }
  if (isReadAsRate || isMeasuredUnit(unit)) {
    // "3 hours 36" may be a low total; "200 sq ft 4.50" cannot be.
    return isReadAsRate && unit === 'hr';
  }
  const minUnitPrice = scalePresetPrice(MIN_UNIT_PRICE_USD, options.currency);
  return (
    amount / count < minUnitPrice ||
    (amount % count !== 0 && !isTrailingCount(tokens, quantity))
  );
};
