import { UserFacingError } from '../errors/index.js';
import { getDecimalSeparator } from '../money/format.js';
import { parseAmount } from '../money/index.js';
import { createExcerpt, createRowError } from './rows.js';

const LOCALE_BY_DECIMAL_SEPARATOR = { '.': 'en-US', ',': 'de-DE' };
// The last separator of a number is decimal unless exactly three digits follow it.
const UNAMBIGUOUS_DECIMAL = /\d([.,])(?:\d{1,2}|\d{4,})\D*$/;
const LONG_FRACTION = /^\d{1,9}[.,]\d{6,}$/;
const FLOAT_PRECISION_DIGITS = 4;

/** Returns the locale that settles "1,250": that of the file's other prices, else `locale`. */
export const inferPriceLocale = (priceTexts, locale) => {
  const separators = new Set(
    priceTexts.map(text => UNAMBIGUOUS_DECIMAL.exec(text)?.[1]).filter(Boolean),
  );
  const [separator] = separators;
  return separators.size === 1 && separator !== getDecimalSeparator(locale)
    ? LOCALE_BY_DECIMAL_SEPARATOR[separator]
    : locale;
};

/** Turns "19.989999999999998" into "19.9900". Real surplus decimals remain, and are refused. */
const removeFloatNoise = text =>
  LONG_FRACTION.test(text)
    ? Number(text.replace(',', '.')).toFixed(FLOAT_PRECISION_DIGITS)
    : text;

export const parsePriceText = (text, { currency, locale }) => {
  try {
    return parseAmount(removeFloatNoise(text), { currency, locale });
  } catch (error) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    throw createRowError(
      `Couldn't read the price “${createExcerpt(text)}”. ${error.message}`,
    );
  }
};
