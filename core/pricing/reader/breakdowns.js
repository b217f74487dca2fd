import { DETERMINERS, createWordSet } from '../words.js';
import { peekWhile } from './rewrite.js';
import { isPrice } from './tokenTypes.js';

const MAX_BREAKDOWN_TOKENS = 30;
const INCLUSION_WORDS = createWordSet('including includes incl inc');
const ADDITION_WORDS = createWordSet('plus add extra additional optional');

const findPrecedingPrice = peek => {
  const { type, word } = peek(-1);
  const token =
    ['total', 'tax'].includes(type) || word === ',' ? peek(-2) : peek(-1);
  return isPrice(token) ? token : null;
};

const listParenthesizedTokens = peek => {
  const tokens = peekWhile(
    peek,
    { offset: 0, maxCount: MAX_BREAKDOWN_TOKENS },
    token => token.word !== ')' && !token.endsSentence,
  );
  const closing = peek(tokens.length);
  const addsCharge =
    peek(1).word === '+' ||
    tokens.some(token => ADDITION_WORDS.has(token.word));
  return closing.word === ')' && !addsCharge ? [...tokens, closing] : [];
};

/** Lists "including the £45" or "of which 900". */
const listInclusionTokens = peek => {
  const isOfWhich = peek(0).word === 'of' && peek(1).word === 'which';
  if (!isOfWhich && !INCLUSION_WORDS.has(peek(0).word)) {
    return [];
  }
  const offsets =
    isOfWhich || DETERMINERS.has(peek(1).word) ? [0, 1, 2] : [0, 1];
  return offsets.map(peek);
};

/**
 * Rewrite rule: turns amounts that only break down the price before them into a
 * `reference`: "labor 300 (4 hrs at 75)", "450 including 120 for parts".
 */
export const readBreakdown = peek => {
  const price = findPrecedingPrice(peek);
  if (!price) {
    return null;
  }
  const tokens =
    peek(0).word === '('
      ? listParenthesizedTokens(peek)
      : listInclusionTokens(peek);
  const parts = tokens.filter(isPrice);
  return parts.length > 0 && parts.every(part => part.value <= price.value)
    ? { type: 'reference', word: '', length: tokens.length }
    : null;
};
