import { createWordSet } from '../words.js';
import { BOUNDARY } from './rewrite.js';
import { joinWords } from './tokenTypes.js';
import { isSubjectWord } from './vocabulary.js';

// An amount in a clause with one of these words is not a charge for work.
const NON_CHARGE_WORDS = createWordSet(`
  deposit discount paid prepaid budget refund credit minus deduct owes upfront
  competitor waive waived waiving tbc tbd ?`);
// The app computes these, so a clause that names nothing else would bill them twice.
const ACCOUNTING_WORDS = createWordSet(`
  tax sales vat gst hst pst balance due owing outstanding remaining received`);
// The client has yet to accept a price offered in these words.
const OFFER_CUE = /\b(optional(ly)?|if \w+ (wants?|prefers?|likes?|go|goes))\b/;
const MAX_CUE_WORDS = 3;
const NON_CHARGE_CUES = [
  /\b(less|knock off)$/,
  /\b(not|instead of|rather than)$/,
  /\b(gave (me|us)|saved( \w+)?)$/,
  /\b(other|another|previous|someone) \w+ (quoted|wanted|charged)$/,
];

/** Before a noun, such a word only describes the work: "paid ads", "budget review". */
const isNonChargeWord = (token, next = BOUNDARY) =>
  NON_CHARGE_WORDS.has(token.word) &&
  (!isSubjectWord(next) || /(ed|^due|^already|^taken)$/.test(next.word));

const isAccountingLine = tokens => {
  const subjects = tokens.filter(isSubjectWord);
  return (
    subjects.length > 0 &&
    subjects.every(token => ACCOUNTING_WORDS.has(token.word))
  );
};

const followsNonChargeCue = (tokens, priceIndex) => {
  const phrase = joinWords(
    tokens.slice(Math.max(0, priceIndex - MAX_CUE_WORDS), priceIndex),
  );
  return NON_CHARGE_CUES.some(cue => cue.test(phrase));
};

/** True if the amount at `priceIndex` is a definite charge for work. */
export const isCharge = (tokens, priceIndex) => {
  const [before, price, after] = [-1, 0, 1].map(
    offset => tokens[priceIndex + offset] ?? BOUNDARY,
  );
  // "paid 240 for lumber" is a cost to pass on.
  const isExpense = before.word === 'paid' && after.word === 'for';
  const hasMinusSign =
    priceIndex > 1 && before.word === '-' && price.isJoined && !before.isJoined;
  return (
    !hasMinusSign &&
    after.word !== 'off' &&
    !price.isUncertain &&
    !price.couldBeName &&
    !OFFER_CUE.test(joinWords(tokens)) &&
    !tokens.some(token => token.hasAmbiguousDigits) &&
    !isAccountingLine(tokens) &&
    !followsNonChargeCue(tokens, priceIndex) &&
    (isExpense ||
      !tokens.some((token, index) => isNonChargeWord(token, tokens[index + 1])))
  );
};
