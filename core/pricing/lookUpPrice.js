import { findPresetItem } from './matching/presetMatcher.js';
import { findPrice } from './matching/priceMatcher.js';
import { extractTerms } from './matching/terms.js';
import { scalePresetPrice } from './priceLevels.js';
import { areUnitsCompatible } from './units.js';

/** Prices `item` from the price book, else the presets: `{unit, unitPrice, priceSource}` or null. */
export const lookUpPrice = (item, { currency, trade, priceBook }) => {
  const query = extractTerms(item.description);
  const acceptsUnit = unit =>
    item.unit === '' || areUnitsCompatible(item.unit, unit);

  const price = findPrice(priceBook, query, { trade, currency, acceptsUnit });
  if (price) {
    const { unit, unitPrice } = price;
    return { unit, unitPrice, priceSource: 'priceBook' };
  }
  const presetItem = findPresetItem(query, { trade, acceptsUnit });
  return (
    presetItem && {
      unit: presetItem.unit,
      unitPrice: scalePresetPrice(presetItem.usdPrice, currency),
      priceSource: 'suggested',
    }
  );
};
