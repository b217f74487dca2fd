import { stemmer } from 'stemmer';
import { CONJUNCTIONS, createWordSet } from '../words.js';
import { peekWhile } from './rewrite.js';
import {
  CHARGE_NOUNS,
  CREW_NOUNS,
  isCapitalized,
  isPlural,
  isSubjectWord,
  isWorkVerb,
} from './vocabulary.js';

// Every lookahead is bounded, which keeps the reader linear in the note's length.
const MAX_LOOKAHEAD = 12;
// Without other evidence, a smaller whole number is a count and a larger one a price.
const MIN_BARE_PRICE = 15;
const PARTICLES = createWordSet('up out off down away extra additional new');

const isSmallCount = ({ value }) =>
  value < 1 || (Number.isInteger(value) && value < MIN_BARE_PRICE);

/** Lists the noun phrase after the current number, sizes included. */
const listNounPhrase = peek =>
  peekWhile(
    peek,
    { offset: 1, maxCount: 6 },
    token =>
      isSubjectWord(token) ||
      token.isSize ||
      token.isHyphenated ||
      token.type === 'reference' ||
      /^["”'’]$/.test(token.word),
  );

/** Describes the next number before a separator, or returns null. */
const findNextNumber = peek => {
  const between = peekWhile(
    peek,
    { offset: 1, maxCount: MAX_LOOKAHEAD },
    token => token.type !== 'number' && token.type !== 'separator',
  );
  const offset = between.length + 1;
  if (peek(offset).type !== 'number') {
    return null;
  }
  const hasOwnQuantity = between.some(
    token => token.type === 'quantity' && !token.isSize,
  );
  const isUnitPrice =
    peek(offset + 1).type === 'rate' ||
    ['at', 'times'].includes(peek(offset - 1).type);
  return {
    isMoney: peek(offset).isMoney,
    needsQuantity: isUnitPrice && !hasOwnQuantity,
    hasOwnSubject: between.some(isSubjectWord),
    followsConjunction: between.some(token => CONJUNCTIONS.has(token.word)),
  };
};

const hasRecentToken = (peek, predicate) => {
  for (let offset = -1; offset >= -MAX_LOOKAHEAD; offset -= 1) {
    if (predicate(peek(offset))) {
      return true;
    }
    if (['separator', 'price'].includes(peek(offset).type)) {
      break;
    }
  }
  return false;
};

/** "3 x 45" and "3 taps x 45" end in a price; "taps x3" and "45 x 3" in a quantity. */
const getRoleAfterTimes = peek =>
  hasRecentToken(peek, token => token.type === 'quantity' && !token.isSize) &&
  !['at', 'times'].includes(peek(1).type)
    ? 'price'
    : 'quantity';

const getRoleBeforeTimes = peek => {
  const [number, factor] = [peek(0), peek(2)];
  const isFactorQuantity =
    (factor.type === 'quantity' && !factor.isSize && !isSubjectWord(peek(3))) ||
    (factor.type === 'number' &&
      !factor.isMoney &&
      Number.isInteger(factor.value) &&
      factor.value < 5 &&
      peek(3).type !== 'rate');
  return isFactorQuantity && !isSmallCount(number) ? 'price' : 'quantity';
};

/** Decides between "3 taps", "tap 120 toilet 85" and "Aqua 200 pump $90". */
const getRoleBeforeNoun = peek => {
  const [previous, number] = [peek(-1), peek(0)];
  const nouns = listNounPhrase(peek);
  const nextNumber = findNextNumber(peek);
  const hasPlural = nouns.some(isPlural);
  const followsVerb = isWorkVerb(previous) && !isSubjectWord(peek(-2));
  const followsSubject = ['quantity', 'reference'].includes(previous.type)
    ? !previous.isContact
    : isSubjectWord(previous) &&
      !followsVerb &&
      !(PARTICLES.has(previous.word) && isWorkVerb(peek(-2)));

  if (isSmallCount(number)) {
    return 'quantity';
  }
  if (
    nextNumber?.needsQuantity &&
    !isWorkVerb(peek(1)) &&
    (hasPlural || !followsSubject)
  ) {
    return 'quantity';
  }
  if (
    CHARGE_NOUNS.has(peek(1).word) ||
    (previous.type === 'at' && !hasPlural)
  ) {
    return 'price';
  }
  if (
    hasPlural &&
    !followsSubject &&
    previous.type !== 'at' &&
    !(followsVerb && isWorkVerb(peek(1)))
  ) {
    return 'quantity';
  }
  const followsName =
    isCapitalized(previous) &&
    isSubjectWord(peek(-2)) &&
    !isCapitalized(peek(1));
  const isModelNumber =
    nextNumber &&
    !nextNumber.followsConjunction &&
    !isWorkVerb(peek(1)) &&
    (nextNumber.isMoney || followsName);
  if (isModelNumber) {
    return hasPlural ? 'quantity' : 'reference';
  }
  return 'price';
};

const getRole = peek => {
  const [previous, number, next] = [peek(-1), peek(0), peek(1)];
  if (number.isMoney) {
    return 'price';
  }
  if (
    (previous.type === 'times' && peek(-2).type !== 'separator') ||
    previous.word === 'qty'
  ) {
    return getRoleAfterTimes(peek);
  }
  if (next.type === 'times') {
    return getRoleBeforeTimes(peek);
  }
  const nextNumber = findNextNumber(peek);
  if (['rate', 'total', 'tax'].includes(next.type)) {
    // "3 ea @ 45" and "12 total at 8 each" are counts.
    return peek(2).type === 'at' && nextNumber ? 'quantity' : 'price';
  }
  if (next.word === 'of' || (next.type === 'at' && peek(2).type === 'number')) {
    return 'quantity';
  }
  if (
    previous.type === 'at' &&
    hasRecentToken(peek, token => token.type === 'quantity')
  ) {
    return 'price';
  }
  if (listNounPhrase(peek).length > 0) {
    return getRoleBeforeNoun(peek);
  }
  // "taps 3 $45", "taps (3) 45 each" and "3 for 100" give the count first.
  const precedesOwnPrice =
    nextNumber && !nextNumber.hasOwnSubject && !nextNumber.followsConjunction;
  if (precedesOwnPrice && (isSmallCount(number) || nextNumber.needsQuantity)) {
    return 'quantity';
  }
  const isParenthesized = previous.word === '(' && next.word === ')';
  const isCount =
    isParenthesized || (number.value < 5 && !/[.,]/.test(number.text));
  return isCount && isSmallCount(number) ? 'quantity' : 'price';
};

/** Rewrite rule: makes each remaining number a `price`, `quantity` or `reference`. */
export const assignRole = peek => {
  if (peek(0).type !== 'number') {
    return null;
  }
  const type = getRole(peek);
  if (type !== 'quantity') {
    return { type, length: 1 };
  }
  const noun = peek(1).word === 'of' ? peek(2) : peek(1);
  return {
    type,
    length: 1,
    nouns: listNounPhrase(peek).map(token => stemmer(token.word)),
    isCrew: CREW_NOUNS.has(noun.word),
  };
};

/** Rewrite rule: merges "200-300", "2 to 3 hours" and "200 or 250" into one uncertain token. */
export const readRange = peek => {
  const [low, link, high] = [peek(0), peek(1), peek(2)];
  const isRangeLink =
    ['to', 'or'].includes(link.word) ||
    (link.word === 'and' && peek(-1).word === 'between') ||
    (['-', '–'].includes(link.word) &&
      link.isJoined === high.isJoined &&
      (link.isJoined || !isSubjectWord(peek(3))));
  const isRange =
    low.type === 'number' &&
    ['number', 'quantity'].includes(high.type) &&
    isRangeLink &&
    low.value < high.value &&
    high.value <= low.value * 3;
  return isRange
    ? {
        type: high.type,
        unit: high.unit,
        isMoney: low.isMoney || high.isMoney,
        isUncertain: true,
        length: 3,
      }
    : null;
};
