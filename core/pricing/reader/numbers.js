import { parseDecimal } from '../../money/index.js';
import { createWordSet } from '../words.js';
import { readDigitGroups } from './digitGroups.js';
import { parseOrNull } from './parseOrNull.js';
import { shiftPeek } from './rewrite.js';
import { appendScales, readSpokenNumber } from './spokenNumbers.js';

const FRACTION_SYMBOLS = new Map([
  ['¼', 0.25],
  ['½', 0.5],
  ['¾', 0.75],
]);
const DENOMINATORS = createWordSet('2 4 8 16');
const WORDS_BEFORE_PRONOUN_ONE = createWordSet(`
  new old the that this each per other another big small large broken existing`);
const VIDEO_RESOLUTIONS = createWordSet('4k 6k 8k');

/** Reads "½" or "3/4". */
const readFraction = peek => {
  if (FRACTION_SYMBOLS.has(peek(0).word)) {
    return { value: FRACTION_SYMBOLS.get(peek(0).word), length: 1 };
  }
  const value = Number(peek(0).text) / Number(peek(2).text);
  const isFraction =
    peek(1).word === '/' &&
    DENOMINATORS.has(peek(2).word) &&
    peek(3).word !== '/' &&
    value < 1;
  return isFraction ? { value, length: 3 } : null;
};

const readNumeral = (peek, { locale, groupsWithSpaces }) => {
  const { groups, hasAmbiguousDigits } = readDigitGroups(
    peek,
    groupsWithSpaces,
  );
  const parts = [peek(0), ...groups];
  const numeral = parts.map(part => part.text).join('');
  const value = parseOrNull(() => parseDecimal(numeral, { locale }));
  if (value === null) {
    return null;
  }
  if (hasAmbiguousDigits) {
    return { value, length: parts.length, hasAmbiguousDigits };
  }
  // Mixed numbers: "2 1/2", "2-1/2" and "2½".
  const offset = peek(1).word === '-' && peek(1).isJoined ? 2 : 1;
  const fraction = readFraction(shiftPeek(peek, offset));
  return fraction
    ? { value: value + fraction.value, length: offset + fraction.length }
    : appendScales(peek, { value, length: parts.length });
};

const isVideoResolution = peek =>
  VIDEO_RESOLUTIONS.has(peek(0).word + peek(1).word) &&
  !/\p{Sc}/u.test(peek(-1).word) &&
  (peek(1).text === 'K' ||
    peek(-1).word === 'in' ||
    /^(video|footage|drone|edit|export|tv)/.test(peek(2).word));

/** Rewrite rule: merges digits, fractions and number words into `number` tokens. */
export const createNumberRule = locale => {
  const groupsWithSpaces = /\s/.test((1000000).toLocaleString(locale));

  return peek => {
    const { type, word } = peek(0);
    const isPronoun =
      word === 'one' && WORDS_BEFORE_PRONOUN_ONE.has(peek(-1).word);
    const isCountedHalf = word === 'half' && peek(1).word === 'days';
    if (isPronoun || isCountedHalf) {
      return null;
    }
    if (isVideoResolution(peek)) {
      return { type: 'reference', length: 2 };
    }
    if (
      word === peek(2).word &&
      /^(1|one) (on|to)$/.test(`${word} ${peek(1).word}`)
    ) {
      return { type: 'reference', length: 3 };
    }
    const number =
      readFraction(peek) ??
      (type === 'numeral'
        ? readNumeral(peek, { locale, groupsWithSpaces })
        : readSpokenNumber(peek));
    if (number) {
      return { ...number, type: 'number' };
    }
    return type === 'numeral' ? { type: 'reference', length: 1 } : null;
  };
};
