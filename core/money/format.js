import Big from 'big.js';
import { memoizeFactory } from '../text/memoizeFactory.js';
import { toMajorUnits } from './arithmetic.js';
import { currencyDigits } from './currencies.js';
import { normalizeDigits } from './digits.js';

const getCurrencyFormatter = memoizeFactory(
  (locale, currency) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: currencyDigits(currency),
      maximumFractionDigits: currencyDigits(currency),
    }),
);

// Hermes on iOS has no formatToParts, so separators and symbols are read from a sample.
export const getDecimalSeparator = memoizeFactory(locale =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
);

export const isGroupingSeparator = memoizeFactory((separator, locale) =>
  new Intl.NumberFormat(locale).format(1000000).includes(separator),
);

export const formatAmount = (amount, { currency, locale }) =>
  // Adding 0 turns negative zero, which Intl prints with a sign, into zero.
  getCurrencyFormatter(locale, currency).format(
    toMajorUnits(amount, currency) + 0,
  );

export const getCurrencySymbol = (currency, { locale }) =>
  normalizeDigits(formatAmount(0, { currency, locale }))
    .replace(/0(\D0+)?/, '')
    .trim() || currency;

const localizeSeparator = (text, locale) =>
  text.replace('.', getDecimalSeparator(locale));

/** Formats `amount` for a text field: no symbol, no grouping. Inverse of parseAmount. */
export const formatAmountInput = (amount, { currency, locale }) =>
  localizeSeparator(
    toMajorUnits(amount, currency).toFixed(currencyDigits(currency)),
    locale,
  );

/** Formats a quantity or percentage without grouping. Inverse of parseDecimal. */
export const formatDecimal = (value, { locale }) =>
  localizeSeparator(new Big(value).toFixed(), locale);
