import { PRESETS } from './presets/index.js';
import { scalePresetPrice } from './priceLevels.js';

export const getPreset = trade => {
  if (!Object.hasOwn(PRESETS, trade)) {
    throw new RangeError(`trade must be one of TRADES, received ${trade}`);
  }
  return PRESETS[trade];
};

export const getExampleText = trade => getPreset(trade).exampleText;

export const quickAddsFor = (trade, currency) =>
  getPreset(trade).items.map(({ description, unit, usdPrice }) => ({
    description,
    unit,
    typicalPrice: scalePresetPrice(usdPrice, currency),
  }));
