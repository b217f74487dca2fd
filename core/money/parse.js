import { UserFacingError } from '../errors/index.js';
import {
  MAX_DECIMAL_DIGITS,
  fitsDecimalDigits,
  toMinorUnits,
} from './arithmetic.js';
import { getCurrency } from './currencies.js';
import { normalizeDigits } from './digits.js';
import {
  getCurrencySymbol,
  getDecimalSeparator,
  isGroupingSeparator,
} from './format.js';

const MAX_INPUT_LENGTH = 64;
// Leaves room for MAX_DECIMAL_DIGITS within a double's 15 exact digits.
const DECIMAL_UPPER_BOUND = 1e11;

// A leading separator belongs to the numeral (".5") unless it ends an abbreviation ("Rs.5").
const INPUT_PATTERN =
  /^(\D*?(?:[\p{L}\p{M}]\.)?)([.,]?\d(?:[\d.,' ]*\d)?)(\D*)$/u;
const AMBIGUOUS_NUMERAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Groups of three, or the Indian pattern 12,34,567, with one kind of separator.
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
// "50." and "50,-" both mean a whole number.
const EMPTY_FRACTION = /^[.,]-{0,2}/;

const createNumberError = message =>
  new UserFacingError('invalid-number', message);

const normalizeInput = text =>
  normalizeDigits(text.normalize('NFKC'))
    .replace(/[٫。]/g, '.')
    .replace(/،/g, ',')
    .replace(/[٬‘’ʼ]/g, "'")
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

/** Splits `text` into its numeral and the non-empty text on either side. */
const splitInput = text => {
  if (text.length > MAX_INPUT_LENGTH) {
    throw createNumberError('That number is too long.');
  }
  const input = normalizeInput(text);
  const match = INPUT_PATTERN.exec(input);
  if (!match) {
    throw createNumberError(
      /\d/.test(input)
        ? 'Enter just one number, in digits.'
        : 'Enter a number.',
    );
  }
  const [, prefix, numeral, suffix] = match;
  const affixes = [prefix, suffix.replace(EMPTY_FRACTION, '')]
    .map(affix => affix.trim())
    .filter(Boolean);
  if (affixes.some(affix => affix.includes('-'))) {
    throw createNumberError("This can't be negative.");
  }
  return { numeral, affixes };
};

/** Returns the index of the decimal separator, or the length of an integer `numeral`. */
const findDecimalIndex = (numeral, isAmbiguousDecimal) => {
  const index = Math.max(numeral.lastIndexOf('.'), numeral.lastIndexOf(','));
  if (index === -1) {
    return numeral.length;
  }
  const separator = numeral[index];
  const isDecimalSeparator = AMBIGUOUS_NUMERAL.test(numeral)
    ? isAmbiguousDecimal(separator)
    : numeral.indexOf(separator) === index;
  return isDecimalSeparator ? index : numeral.length;
};

/** `isAmbiguousDecimal(separator)` decides whether a numeral such as "1,250" has decimals. */
const toDecimalString = (numeral, isAmbiguousDecimal) => {
  const decimalIndex = findDecimalIndex(numeral, isAmbiguousDecimal);
  const integer = numeral.slice(0, decimalIndex) || '0';
  const fraction = numeral.slice(decimalIndex + 1) || '0';
  const isIntegerValid = /^\d+$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isIntegerValid || /\D/.test(fraction)) {
    throw createNumberError(
      'Check the commas, points and spaces in this number.',
    );
  }
  return `${integer.replace(/\D/g, '')}.${fraction}`;
};

const readLocalNumeral = (numeral, { locale, maxDigits }) =>
  toDecimalString(numeral, separator => {
    const decimalSeparator = getDecimalSeparator(locale);
    const isDecimal = separator === decimalSeparator;
    // Both readings are possible, and the locale does not use this separator at all.
    if (
      maxDigits >= 3 &&
      !isDecimal &&
      !isGroupingSeparator(separator, locale)
    ) {
      const asInteger = numeral.replace(separator, '');
      const asDecimal = numeral.replace(separator, decimalSeparator);
      throw createNumberError(
        `This can be read two ways. Enter ${asInteger} or ${asDecimal}.`,
      );
    }
    return isDecimal;
  });

const normalizeSign = sign => sign.toLowerCase().replace(/[.\s]/g, '');

/** For USD, accepts "$", "US$", "USD", "USD $", "dollar" and "dollars". */
const isCurrencySign = (affix, { currency, locale }) => {
  const { name, signs } = getCurrency(currency);
  const unitName = name.split(' ').at(-1);
  const codePrefixes = [0, 1, 2, 3].map(length => currency.slice(0, length));
  return [
    currency,
    unitName,
    `${unitName}s`,
    getCurrencySymbol(currency, { locale }).normalize('NFKC'),
    ...signs.flatMap(sign =>
      codePrefixes.flatMap(prefix => [prefix + sign, sign + prefix]),
    ),
  ].some(sign => normalizeSign(sign) === normalizeSign(affix));
};

/** Parses typed text to minor units. Never rounds; throws a UserFacingError naming the cause. */
export const parseAmount = (text, { currency, locale }) => {
  const { digits } = getCurrency(currency);
  const { numeral, affixes } = splitInput(text);
  const unknownAffix = affixes.find(
    affix => !isCurrencySign(affix, { currency, locale }),
  );
  if (unknownAffix) {
    throw createNumberError(
      `Enter the amount in ${currency} as a number, without “${unknownAffix}”.`,
    );
  }
  const value = readLocalNumeral(numeral, { locale, maxDigits: digits });
  // Surplus zeros are harmless, except in "1.250", which may have meant 1250.
  const hasAmbiguousFraction =
    digits < 3 &&
    AMBIGUOUS_NUMERAL.test(numeral) &&
    numeral.includes(getDecimalSeparator(locale));
  if (hasAmbiguousFraction || !fitsDecimalDigits(value, digits)) {
    throw createNumberError(
      digits === 0
        ? `${currency} amounts have no decimals.`
        : `${currency} amounts have at most ${digits} decimals.`,
    );
  }
  return toMinorUnits(value, currency);
};

const parsePlainNumber = (text, readNumeral) => {
  const { numeral, affixes } = splitInput(text);
  if (affixes.length > 0) {
    throw createNumberError(`Enter just the number, without “${affixes[0]}”.`);
  }
  const value = readNumeral(numeral);
  if (!fitsDecimalDigits(value, MAX_DECIMAL_DIGITS)) {
    throw createNumberError(`Use at most ${MAX_DECIMAL_DIGITS} decimals.`);
  }
  if (Number(value) >= DECIMAL_UPPER_BOUND) {
    throw createNumberError('That number is too large.');
  }
  return Number(value);
};

/** Parses a typed quantity under the same rules as parseAmount. */
export const parseDecimal = (text, { locale }) =>
  parsePlainNumber(text, numeral =>
    readLocalNumeral(numeral, { locale, maxDigits: MAX_DECIMAL_DIGITS }),
  );

/** A percentage has no thousands, so "9.975" and "9,975" are the same in every locale. */
export const parsePercentage = text =>
  parsePlainNumber(text.trim().replace(/^[%٪％]|[%٪％]$/, ''), numeral =>
    toDecimalString(numeral, () => true),
  );
