import { toMinorUnits } from '../money/index.js';

// Model-labelled: roughly what trade work worth one US dollar costs in each
// currency's home market. These are price levels, not exchange rates.
const PRICE_LEVELS = {
  AED: 2.2,
  AUD: 1.3,
  BRL: 1.8,
  CAD: 1.2,
  CHF: 1.2,
  DKK: 6.5,
  EUR: 0.8,
  GBP: 0.65,
  INR: 12,
  JPY: 90,
  MXN: 6,
  NOK: 10,
  NZD: 1.35,
  PHP: 15,
  PLN: 1.9,
  SEK: 8.5,
  SGD: 0.9,
  ZAR: 6.5,
};

const TIDY_SIGNIFICANT_DIGITS = 2;

/** Scales a preset's dollars to minor units of `currency`; null if its level is unknown. */
export const scalePresetPrice = (usdPrice, currency) => {
  if (currency === 'USD') {
    return toMinorUnits(usdPrice, currency);
  }
  if (!Object.hasOwn(PRICE_LEVELS, currency)) {
    return null;
  }
  const scaled = usdPrice * PRICE_LEVELS[currency];
  return toMinorUnits(scaled.toPrecision(TIDY_SIGNIFICANT_DIGITS), currency);
};
