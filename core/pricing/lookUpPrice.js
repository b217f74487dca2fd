import { findPresetItem } from './matching/presetMatcher.js';
import { findPrice } from './matching/priceMatcher.js';
import { extractTerms } from './matching/terms.js';
import { scalePresetPrice } from './priceLevels.js';
import { tokenize } from './reader/tokenize.js';
import { isPlural } from './reader/vocabulary.js';
import { areUnitsCompatible, isPackageUnit, normalizeUnit } from './units.js';

const LUMP_SUM_UNITS = ['', 'job'];

/** True where `price` already covers several things: "Clean windows" for a job, against 10 windows. */
const isLumpSumForCount = (price, { quantity, unit }) =>
  LUMP_SUM_UNITS.includes(price.unit) &&
  quantity !== 1 &&
  unit !== 'job' &&
  (isPackageUnit(normalizeUnit(unit)) ||
    tokenize(price.description).some(isPlural));

/** True if the quantity of `item` can multiply `price`. */
export const canApplyPrice = (item, price) =>
  (item.unit === '' || areUnitsCompatible(item.unit, price.unit)) &&
  !isLumpSumForCount(price, item);

/** Prices `item` from the price book, else the presets: `{unit, unitPrice, priceSource}` or null. */
export const lookUpPrice = (item, { currency, trade, priceBook }) => {
  const query = extractTerms(item.description);
  const acceptsPrice = price => canApplyPrice(item, price);

  const price = findPrice(priceBook, query, { trade, currency, acceptsPrice });
  if (price) {
    const { unit, unitPrice } = price;
    return { unit, unitPrice, priceSource: 'priceBook' };
  }
  const presetItem = findPresetItem(query, { trade, acceptsPrice });
  return (
    presetItem && {
      unit: presetItem.unit,
      unitPrice: scalePresetPrice(presetItem.usdPrice, currency),
      priceSource: 'suggested',
    }
  );
};
