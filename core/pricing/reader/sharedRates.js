import { findPresetItem } from '../matching/presetMatcher.js';
import { extractTerms } from '../matching/terms.js';
import { scalePresetPrice } from '../priceLevels.js';
import { isTimeUnit } from '../units.js';
import { peekWhile } from './rewrite.js';
import { isPrice, isQuantity } from './tokenTypes.js';
import { isSubjectWord } from './vocabulary.js';

// Items whose typical prices differ by a larger factor do not share a rate.
const MAX_PRICE_RATIO = 2.5;
const MAX_LIST_TOKENS = 12;

const isAnd = token => ['and', '&'].includes(token.word);

const listTokensUntilPrice = peek =>
  peekWhile(
    peek,
    { offset: 1, maxCount: MAX_LIST_TOKENS },
    token => !isPrice(token) && !token.endsSentence,
  );

/** Rewrite rule: makes the article in "two videos and a reel, 300 each" a count of 1. */
export const readListedArticle = peek => {
  if (
    peek(0).type !== 'word' ||
    !/^an?$/.test(peek(0).word) ||
    !isSubjectWord(peek(1))
  ) {
    return null;
  }
  const preceding = listTokensUntilPrice(offset => peek(-offset));
  const following = listTokensUntilPrice(peek);
  const [price, rate] = [1, 2].map(offset => peek(following.length + offset));
  const isListed = isAnd(peek(-1))
    ? preceding.some(isQuantity)
    : peek(-1).type === 'separator' && following.some(isAnd);
  return isListed &&
    isPrice(price) &&
    rate.type === 'rate' &&
    rate.unit === 'each'
    ? { type: 'quantity', value: 1, length: 1 }
    : null;
};

const areSimilarPrices = (first, second) =>
  Math.max(first, second) <= Math.min(first, second) * MAX_PRICE_RATIO;

/** False for the bedrooms of "paint 2 bedrooms and 3 doors at 85 each". */
const isPlausibleRate = (item, pricedItem, { trade, currency }) => {
  const [preset, pricedPreset] = [item, pricedItem].map(({ description }) =>
    findPresetItem(extractTerms(description), { trade }),
  );
  if (!preset) {
    return true;
  }
  if (pricedPreset) {
    return areSimilarPrices(preset.usdPrice, pricedPreset.usdPrice);
  }
  const typicalPrice = scalePresetPrice(preset.usdPrice, currency);
  return (
    typicalPrice !== null &&
    areSimilarPrices(typicalPrice, pricedItem.unitPrice)
  );
};

const sharesRate = ({ item, nextItem, pricedItem }, options) => {
  if (item.amounts.length > 0 || item.unit !== pricedItem.unit) {
    return false;
  }
  return (
    isTimeUnit(item.unit) ||
    (pricedItem.listSeparator === 'and' &&
      nextItem.listSeparator !== null &&
      isPlausibleRate(item, pricedItem, options))
  );
};

/**
 * Extends a rate over the unpriced items listed before it: "12 outlets and 6
 * switches at 22 each", "prep 2 hrs, painting 6 hrs at 50".
 */
export const applySharedRates = (items, options) => {
  const results = [...items];
  let pricedItem = null;
  for (let index = items.length - 1; index >= 0; index -= 1) {
    const [item, nextItem] = [items[index], items[index + 1]];
    if (pricedItem && sharesRate({ item, nextItem, pricedItem }, options)) {
      const { unitPrice, basis, amounts } = pricedItem;
      results[index] = { ...item, unitPrice, basis, amounts };
    } else {
      pricedItem = item.basis === 'rate' ? item : null;
    }
  }
  return results;
};
