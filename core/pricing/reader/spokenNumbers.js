import { isCurrencyWord } from './currencyMarks.js';
import { createPhraseMatcher, peekWhile, shiftPeek } from './rewrite.js';
import { isSizeWord } from './vocabulary.js';

const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`;
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const NUMBER_WORDS = new Map([
  ...SMALL_NUMBERS.split(/\s+/).map((word, index) => [word, index]),
  ...TENS.split(' ').map((word, index) => [word, 20 + 10 * index]),
  ['fourty', 40],
]);

const SCALE_WORDS = new Map([
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1000],
  ['grand', 1000],
  ['k', 1000],
  ['lakh', 100000],
  ['lakhs', 100000],
  ['million', 1000000],
]);

const matchIdiom = createPhraseMatcher({
  0.25: 'a quarter of an, quarter of an, a quarter of a, quarter of a',
  0.5: 'half a, half an, a half, half',
  0.75: 'three quarters of an, three quarters of a',
  2: 'a couple of, a couple, couple of, couple',
});

export const matchAddedFraction = createPhraseMatcher({
  0.25: 'and a quarter',
  0.5: 'and a half, & a half, and half, and one half',
  0.75: 'and three quarters',
});

const getWordValue = token => NUMBER_WORDS.get(token.word);

/** Returns the multiplier of a scale word, except in "K2", "Grand Ave" or "grand piano". */
const getScale = (token, next) => {
  const startsCode = next.type === 'numeral' && next.isJoined;
  const isAdjective =
    token.text === 'Grand' ||
    (token.word === 'grand' && /^pianos?$/.test(next.word));
  return startsCode || isAdjective ? undefined : SCALE_WORDS.get(token.word);
};

/** Reads "seven", "forty" or "forty five". */
const readBelowHundred = peek => {
  const value = getWordValue(peek(0));
  if (value === undefined) {
    return null;
  }
  const ones = getWordValue(peek(1));
  return value >= 20 && ones > 0 && ones < 10
    ? { value: value + ones, length: 2 }
    : { value, length: 1 };
};

/** Reads the digits of "point two five". */
const appendDecimals = (peek, number) => {
  const digits = peekWhile(
    peek,
    { offset: number.length + 1, maxCount: 4 },
    token => getWordValue(token) < 10,
  ).map(getWordValue);
  return peek(number.length).word === 'point' && digits.length > 0
    ? {
        value: Number(`${number.value}.${digits.join('')}`),
        length: number.length + 1 + digits.length,
      }
    : number;
};

/** Extends `number` with "and a half", then with scales such as "thousand two hundred and ten". */
export const appendScales = (peek, number, maxScale = Infinity) => {
  // In "180 and half an hour at 80", the half starts the next item.
  const startsMeasure =
    peek(number.length + 1).word === 'half' &&
    /^an?$/.test(peek(number.length + 2).word);
  const fraction = startsMeasure
    ? undefined
    : matchAddedFraction(peek, number.length);
  const value = number.value + Number(fraction?.value ?? 0);
  const length = number.length + (fraction?.length ?? 0);
  const scale = getScale(peek(length), peek(length + 1));
  // "3 grand total" is 3,000, but "450 grand total" is 450.
  const isGrandTotal = value >= 100 && peek(length).word === 'grand';
  if (!(scale < maxScale) || isGrandTotal) {
    return { value, length };
  }

  // toFixed removes the binary error of products such as 1.1 * 1000.
  const scaled = Number((value * scale).toFixed(4));
  const restOffset = length + (peek(length + 1).word === 'and' ? 2 : 1);
  const peekRest = shiftPeek(peek, restOffset);
  const restStart = readBelowHundred(peekRest);
  // In "two hundred and three doors", the small number starts the next item.
  const startsNextItem = restStart?.value < 10 && /s$/.test(peekRest(1).word);
  if (!restStart || (startsNextItem && !isCurrencyWord(peekRest(1).word))) {
    return { value: scaled, length: length + 1 };
  }
  const rest = appendScales(peekRest, restStart, scale);
  return { value: scaled + rest.value, length: restOffset + rest.length };
};

/** Reads "two fifty", which is 250, or 2.50 (`centsValue`) as a small rate. */
const readPricePair = (peek, first) => {
  const hasZero = peek(first.length).word === 'oh';
  const offset = first.length + (hasZero ? 1 : 0);
  const second = readBelowHundred(shiftPeek(peek, offset));
  if (!second || (second.value < 10 && !hasZero)) {
    return null;
  }
  const length = offset + second.length;
  // "two twenty amp breakers" is a count and a size.
  if (isSizeWord(peek(length).word) || peek(-1).word === 'by') {
    return null;
  }
  const value = first.value * 100 + second.value;
  return { value, centsValue: value / 100, length };
};

/** Reads a number in words as `{value, length}`, or null. */
export const readSpokenNumber = peek => {
  const idiom = matchIdiom(peek);
  if (idiom) {
    const { value, length } = idiom;
    return appendScales(peek, { value: Number(value), length });
  }
  if (peek(0).word === 'a' && getScale(peek(1), peek(2))) {
    return appendScales(peek, { value: 1, length: 1 });
  }
  if (peek(0).word === 'quarter' && /^(hr|hour|day)$/.test(peek(1).word)) {
    return { value: 0.25, length: 1 };
  }
  if (
    ['hundred', 'thousand', 'dozen'].includes(peek(0).word) &&
    getScale(peek(0), peek(1))
  ) {
    return appendScales(peek, { value: 1, length: 0 });
  }
  const first = readBelowHundred(peek);
  return (
    first &&
    (readPricePair(peek, first) ??
      appendScales(peek, appendDecimals(peek, first)))
  );
};
