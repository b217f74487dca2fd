import { CURRENCIES } from '../../money/index.js';
import { createWordSet } from '../words.js';

const CURRENCY_WORDS = createWordSet(`
  dollar dollars euro euros quid yen rupee rupees rand peso pesos franc francs
  usd cad aud nzd gbp eur jpy inr zar chf`);
// Slang for whatever the local currency is.
const GENERIC_CURRENCY_WORDS = createWordSet('buck bucks');
const LOCAL_NAMES = {
  DKK: ['kroner'],
  GBP: ['quid'],
  INR: ['rs'],
  JPY: ['円'],
  NOK: ['kroner'],
  SEK: ['kronor'],
};
const MINOR_UNIT_WORDS = createWordSet('cent cents pence p c ¢');
const BANKNOTES = new Map([
  ['fiver', 5],
  ['tenner', 10],
]);

export const isCurrencyWord = word =>
  CURRENCY_WORDS.has(word) ||
  GENERIC_CURRENCY_WORDS.has(word) ||
  word === 'pounds';

export const isCurrencySymbol = token => /^\p{Sc}$/u.test(token.word);

// "pounds" is absent from CURRENCY_WORDS: elsewhere it is a weight.
const listLocalMarks = currency => {
  const { name, signs } = CURRENCIES.find(({ code }) => code === currency);
  const unitNames = name.replace(' Sterling', '').split(' ').slice(-1);
  return new Set(
    [
      currency,
      ...signs,
      ...unitNames.flatMap(unitName => [unitName, `${unitName}s`]),
      ...(LOCAL_NAMES[currency] ?? []),
      ...GENERIC_CURRENCY_WORDS,
    ].map(mark => mark.toLowerCase()),
  );
};

/** Counts the tokens of "$", "USD", "AU$" or "USD $" before a number. */
const countPrefixTokens = (peek, { isMark, currency }) => {
  const isCodePrefix =
    peek(0).type === 'word' &&
    currency.startsWith(peek(0).text) &&
    (peek(1).isJoined || peek(0).text === currency);
  if (isCodePrefix && isCurrencySymbol(peek(1))) {
    return 2;
  }
  // "R410A" is a refrigerant, also where R is the currency sign.
  const isModelNumber =
    peek(0).type === 'word' && peek(2).word === 'a' && peek(2).isJoined;
  return isMark(peek(0)) && !isModelNumber ? 1 : 0;
};

/** Counts the tokens of "€", "dollars", "/-" or ",-" at `offset`, after a number. */
const countSuffixTokens = (peek, offset, isMark) => {
  const [token, next] = [peek(offset), peek(offset + 1)];
  if (/^[/,.:]-$/.test(token.word + next.word) && next.isJoined) {
    return 2;
  }
  // In "3 $45" and "3 Rs 45", the sign belongs to the second number.
  const isPrefixOfNext =
    next.type === 'number' &&
    !token.isJoined &&
    (next.isJoined || token.word === 'rs');
  return isMark(token) && !isPrefixOfNext ? 1 : 0;
};

/** Reads the cents of "3 dollars and 50 cents" or "three pounds fifty". */
const readCents = (peek, offset) => {
  const hasAnd = peek(offset).word === 'and';
  const centsOffset = offset + (hasAnd ? 1 : 0);
  const { type, value } = peek(centsOffset);
  const next = peek(centsOffset + 1);
  if (type !== 'number' || !Number.isInteger(value) || value >= 100) {
    return null;
  }
  if (MINOR_UNIT_WORDS.has(next.word)) {
    return { value, length: centsOffset - offset + 2 };
  }
  const endsPrice = /^(|[\n,.;/]|a|an|per|each|for|and|plus)$/.test(next.word);
  return !hasAnd && value >= 10 && endsPrice ? { value, length: 1 } : null;
};

const readAmount = (peek, { isMark, isForeignMark, currency }) => {
  const prefixLength = countPrefixTokens(peek, { isMark, currency });
  const number = peek(prefixLength);
  const isOne =
    number.word === 'a' && /^(dollar|buck|quid)$/.test(peek(1).word);
  if (number.type !== 'number' && !isOne) {
    return null;
  }
  const suffixLength = countSuffixTokens(peek, prefixLength + 1, isMark);
  if (prefixLength + suffixLength === 0) {
    return null;
  }
  const length = prefixLength + 1 + suffixLength;
  const mark = peek(prefixLength > 0 ? prefixLength - 1 : 1);
  const cents =
    isCurrencyWord(peek(length - 1).word) && readCents(peek, length);
  const majorUnits = number.value ?? 1;
  return {
    value: cents ? (majorUnits * 100 + cents.value) / 100 : majorUnits,
    centsValue: number.centsValue,
    length: length + (cents ? cents.length : 0),
    hasAmbiguousDigits: number.hasAmbiguousDigits,
    isUncertain: isForeignMark(mark),
  };
};

const readSmallChange = peek => {
  const { type, value, word } = peek(0);
  if (BANKNOTES.has(word)) {
    return { value: BANKNOTES.get(word), length: 1 };
  }
  // The upper bound excludes "1080p", and the slash excludes "45 p/h".
  const isMinorUnits =
    type === 'number' &&
    value < 100 &&
    MINOR_UNIT_WORDS.has(peek(1).word) &&
    !(peek(2).word === '/' && /^(h|hr|m2?)$/.test(peek(3).word));
  return isMinorUnits ? { value: value / 100, length: 2 } : null;
};

/**
 * Rewrite rule: merges a number with its currency sign and sets `isMoney`.
 * An amount in a currency other than `currency` is marked `isUncertain`.
 */
export const createCurrencyRule = currency => {
  const localMarks = listLocalMarks(currency);
  const isForeignMark = token =>
    !localMarks.has(token.word) &&
    (isCurrencySymbol(token) || CURRENCY_WORDS.has(token.word));
  const isMark = token => localMarks.has(token.word) || isForeignMark(token);

  return peek => {
    const amount =
      readSmallChange(peek) ??
      readAmount(peek, { isMark, isForeignMark, currency });
    return amount && { ...amount, type: 'number', word: '', isMoney: true };
  };
};
