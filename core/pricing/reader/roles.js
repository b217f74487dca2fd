import { stemmer } from 'stemmer';
import { CONJUNCTIONS, createWordSet } from '../words.js';
import { peekWhile } from './rewrite.js';
import {
  CHARGE_NOUNS,
  CREW_NOUNS,
  PARTICLES,
  isCapitalized,
  isPlural,
  isSubjectWord,
  isWorkVerb,
} from './vocabulary.js';

// Every lookahead is bounded, which keeps the reader linear in the note's length.
const MAX_LOOKAHEAD = 12;
// Without other evidence, a smaller whole number is a count and a larger one a price.
export const MIN_BARE_PRICE = 15;

// A whole number below this is a price only with a currency sign or a rate.
export const MIN_PRICE = 5;
export const MIN_MODEL_NUMBER = 100;
const CAMEL_CASE = /\p{Ll}\p{Lu}/u;
const PRICE_CUES = createWordSet(
  'for is was were are be of about around cost costs',
);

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
      // A filler word everywhere but in "6 can lights".
      token.word === 'can' ||
      token.type === 'reference' ||
      /^["”]$/.test(token.word),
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
  const [before, after] = [peek(offset - 1), peek(offset + 1)];
  const isUnitPrice =
    after.type === 'rate' ||
    before.type === 'at' ||
    (before.type === 'times' && !['at', 'number'].includes(after.type));
  return {
    value: peek(offset).value,
    isMoney: peek(offset).isMoney,
    precedesSubject:
      isSubjectWord(peek(offset + 1)) || peek(offset + 1).word === 'for',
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
      factor.value < MIN_PRICE &&
      peek(3).type !== 'rate');
  if (!isFactorQuantity || isSmallCount(number)) {
    return 'quantity';
  }
  // In "Sage 229 x 2 tins at 62", the tins have a price of their own.
  const hasOwnPrice = peek(3).type === 'at' && peek(4).type === 'number';
  if (!hasOwnPrice) {
    return 'price';
  }
  return isCapitalized(peek(-1)) && number.value >= MIN_MODEL_NUMBER
    ? 'reference'
    : 'quantity';
};

/** True after "install" or "put up", but not after the noun in "toilet install". */
const followsVerb = peek =>
  PARTICLES.has(peek(-1).word)
    ? isWorkVerb(peek(-2))
    : isWorkVerb(peek(-1)) && !isSubjectWord(peek(-2));

/** True where the words before the number already name an item: "call-out fee 65", "the sink is 260". */
const followsItem = peek => {
  const previous = peek(-1);
  if (previous.type === 'link' || PRICE_CUES.has(previous.word)) {
    return hasRecentToken(peek, isSubjectWord) && !isPlural(peek(1));
  }
  if (['quantity', 'reference'].includes(previous.type)) {
    return !previous.isContact;
  }
  return isSubjectWord(previous) && !followsVerb(peek);
};

/** Decides between "3 taps", "tap 120 toilet 85" and "Aqua 200 pump $90". */
const getRoleBeforeNoun = peek => {
  const [previous, number, next] = [peek(-1), peek(0), peek(1)];
  const nextNumber = findNextNumber(peek);
  const nounPhrase = listNounPhrase(peek);
  // The plural of "stairs fee" is not what a number counts.
  const hasPlural =
    nounPhrase.some(isPlural) && nounPhrase.at(-1).word !== 'fee';
  const endsItem = followsItem(peek);
  const startsItem = isWorkVerb(next) || CHARGE_NOUNS.has(next.word);

  // Nobody counts 38.60 fittings.
  if (/\.\d0$/.test(number.text) && !nextNumber?.needsQuantity) {
    return 'price';
  }
  if (isSmallCount(number)) {
    const isPrice =
      endsItem &&
      number.value >= MIN_PRICE &&
      !nextNumber?.needsQuantity &&
      (CHARGE_NOUNS.has(next.word) ||
        (!hasPlural && !isCapitalized(next) && isSubjectWord(previous)));
    return isPrice ? 'price' : 'quantity';
  }
  if (
    nextNumber?.needsQuantity &&
    (hasPlural ? !(endsItem && startsItem) : !endsItem)
  ) {
    return 'quantity';
  }
  // "mow 40 hedges 60" lists two prices: 60 would not pay for 40 of anything.
  const pricesVerb =
    followsVerb(peek) &&
    (isWorkVerb(next) || nextNumber?.value < number.value * MIN_PRICE);
  if (pricesVerb || CHARGE_NOUNS.has(next.word) || previous.type === 'at') {
    return 'price';
  }
  if (hasPlural && !endsItem) {
    return 'quantity';
  }
  if (!nextNumber || nextNumber.followsConjunction) {
    return 'price';
  }
  const followsName =
    isCapitalized(previous) &&
    !isCapitalized(next) &&
    (!startsItem || CAMEL_CASE.test(previous.text)) &&
    number.value >= MIN_MODEL_NUMBER &&
    (nextNumber.isMoney || isSubjectWord(peek(-2)));
  // In "a 360 review for 600", the second number would have no item of its own.
  const describesNoun =
    !endsItem && !followsVerb(peek) && !nextNumber.precedesSubject;
  return followsName || describesNoun ? 'reference' : 'price';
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
  const isPartitive = next.word === 'of' && peek(2).word !== 'which';
  if (isPartitive || (next.type === 'at' && peek(2).type === 'number')) {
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
    isParenthesized || (number.value < MIN_PRICE && !/[.,]/.test(number.text));
  return isCount && isSmallCount(number) ? 'quantity' : 'price';
};

/** Rewrite rule: makes each remaining number a `price`, `quantity` or `reference`. */
export const assignRole = peek => {
  if (peek(0).type !== 'number') {
    return null;
  }
  const type = getRole(peek);
  if (type !== 'quantity') {
    return { type, length: 1, isAmbiguous: type === 'reference' };
  }
  const noun = peek(1).word === 'of' ? peek(2) : peek(1);
  return {
    type,
    length: 1,
    nouns: listNounPhrase(peek).map(token => stemmer(token.word)),
    isCrew: CREW_NOUNS.has(noun.word),
  };
};
