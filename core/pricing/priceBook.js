import { deriveId } from '../ids/index.js';
import { normalizeForSearch } from '../text/index.js';
import { findRewordedPrice } from './matching/priceMatcher.js';
import { normalizeUnit } from './units.js';

/** Identifies a priced thing regardless of case, accents, spacing and unit spelling. */
const getPriceKey = ({ description, unit }) =>
  `${normalizeUnit(unit)}|${normalizeForSearch(description)}`;

export const getPriceIdentity = price =>
  `${price.currency}|${getPriceKey(price)}`;

/** Derived from the content, so two phones that learn one price write one record. */
export const derivePriceId = price =>
  deriveId('price', getPriceIdentity(price));

/** Returns a price record's content; the store adds the envelope. */
export const createPrice = (
  { description, unit, unitPrice, currency, aliases = [] },
  now,
) => ({
  id: derivePriceId({ description, unit, currency }),
  description: description.trim(),
  unit: unit.trim(),
  unitPrice,
  currency,
  aliases,
  useCount: 0,
  lastUsedAt: now,
});

/** Maps each price id to its first line, at the price before markup. */
const collectOwnerPrices = ({ lines, currency }, now) => {
  const usesById = new Map();
  for (const { description, unit, priceSource, ...line } of lines) {
    const unitPrice = line.basePrice ?? line.unitPrice;
    // Work given away once says nothing about its price.
    if (priceSource === 'suggested' || !unitPrice || !description.trim()) {
      continue;
    }
    const price = createPrice({ description, unit, unitPrice, currency }, now);
    if (!usesById.has(price.id)) {
      usesById.set(price.id, { price, isStated: priceSource === 'stated' });
    }
  }
  return usesById;
};

/**
 * Works out what sending `document` teaches the price book. `learned` holds the
 * records to save. A stated price that differs from a known one changes
 * nothing; it comes back in `questions` for the owner to decide.
 */
export const learnPrices = (prices, document, now) => {
  const pricesById = new Map(prices.map(price => [price.id, price]));
  const learnedById = new Map();
  const questions = [];

  for (const use of collectOwnerPrices(document, now).values()) {
    const { price, isStated } = use;
    const known = pricesById.get(price.id) ?? findRewordedPrice(prices, price);
    if (known && !learnedById.has(known.id)) {
      const used = { ...known, useCount: known.useCount + 1, lastUsedAt: now };
      learnedById.set(known.id, used);
      if (isStated && price.unitPrice !== known.unitPrice) {
        questions.push({ price: used, proposedUnitPrice: price.unitPrice });
      }
    } else if (!known && isStated) {
      learnedById.set(price.id, { ...price, useCount: 1 });
    }
  }
  return { learned: [...learnedById.values()], questions };
};
