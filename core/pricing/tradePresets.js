import { toMajorUnits } from '../money/index.js';
import { PRESETS } from './presets/index.js';
import { scalePresetPrice } from './priceLevels.js';

export const getPreset = trade => {
  if (!Object.hasOwn(PRESETS, trade)) {
    throw new RangeError(`trade must be one of TRADES, received ${trade}`);
  }
  return PRESETS[trade];
};

/** Scales each `{usdPrice}` of the trade's example to `currency`, where its price level is known. */
export const getExampleText = (trade, currency) =>
  getPreset(trade).exampleText.replace(/\{(\d+)\}/g, (_match, usdPrice) => {
    const amount = scalePresetPrice(Number(usdPrice), currency);
    return amount === null ? usdPrice : toMajorUnits(amount, currency);
  });

export const quickAddsFor = (trade, currency) =>
  getPreset(trade).items.map(({ description, unit, usdPrice }) => ({
    description,
    unit,
    typicalPrice: scalePresetPrice(usdPrice, currency),
  }));
