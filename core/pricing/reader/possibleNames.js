import { isPresetWord } from '../matching/presetMatcher.js';
import { isMaterialUnit } from '../units.js';
import { createWordSet } from '../words.js';
import { groupClauses } from './clauses.js';
import { BOUNDARY } from './rewrite.js';
import { MIN_BARE_PRICE } from './roles.js';
import { isPrice, isQuantity } from './tokenTypes.js';
import {
  BRANDS,
  CHARGE_NOUNS,
  EXPENSE_NOUNS,
  PARTICLES,
  SCHEDULE_WORDS,
  isCapitalized,
  isObjectWord,
  isSubjectWord,
  isWorkVerb,
} from './vocabulary.js';

// A number after one of these may be a code or a price: "error 24", "find fault 80".
const LEADING_LABELS = createWordSet(`
  error errors err fault faults codes showing shows throwing throws displaying
  blinking ep episode chapter series season shade ticket route form score age aged
  buzzer claim policy odometer code model serial`);
const TRAILING_LABELS = createWordSet('error errors code series');
const GRADE_WORDS = createWordSet('mix grade blend');
// Unlike "for" and "at", these never introduce a price.
const NON_PRICE_PREPOSITIONS = createWordSet('in on from by since until with');
const FEE_WORDS = createWordSet('call trip fee charge minimum diagnostic');
// Under 100, or with the ending of a quoted price: 120, 185, 289, 1275, 1499.
const USUAL_PRICE = /^(\d\d?|\d\d[59]|(?!19|20[1-4])\d+0|\d+([05]0|75|9[59]))$/;
const YEAR = /^(19|20)\d\d$/;
const NAME_CASE = /^\p{Lu}\p{Ll}|\p{Ll}\p{Lu}/u;
const MIN_WEAK_SIGNAL_COUNT = 2;

const isFeeWord = ({ word }) => CHARGE_NOUNS.has(word) || FEE_WORDS.has(word);

const isRoundPrice = ({ value }) => value >= MIN_BARE_PRICE && value % 5 === 0;

/** Matches "lumber 1386", but not "hosting 2027". */
const isExpenseAmount = ({ before, number }) =>
  EXPENSE_NOUNS.has(before.word) && !YEAR.test(number.text);

const isUnusualPrice = candidate =>
  !USUAL_PRICE.test(candidate.number.text) && !isExpenseAmount(candidate);

const hasFourDigits = number => number.text.length === 4;

/** Three prices with no punctuation between them are dictation. */
const isRunOn = ({ segmentPriceCount }) => segmentPriceCount > 2;

/** True for plain digits that no currency sign, "at", "each", "fee" or the like marks as money. */
const isUnmarkedInteger = ({ before, number, after }) =>
  !number.isMoney &&
  /^\d+$/.test(number.text) &&
  number.value === Number(number.text) &&
  !isFeeWord(before) &&
  !['at', 'times', 'equals', 'total'].includes(before.type) &&
  !['rate', 'times', 'total', 'tax'].includes(after.type);

const isKnownWork = token =>
  isWorkVerb(token) ||
  isFeeWord(token) ||
  EXPENSE_NOUNS.has(token.word) ||
  PARTICLES.has(token.word) ||
  SCHEDULE_WORDS.has(token.word) ||
  (!BRANDS.has(token.word) && isPresetWord(token.word));

/** Matches "error 24", "F 21", "fault EA 229" and "500 error". */
const hasCodeLabel = ({ preceding, before, after }) =>
  LEADING_LABELS.has(before.word) ||
  (/^[a-z]$/.test(before.word) && !before.isJoined) ||
  (before.text.length <= 2 && LEADING_LABELS.has(preceding.at(-2)?.word)) ||
  TRAILING_LABELS.has(after.word);

/** Matches "export in 1080", but not "rough-in 900" or "add on 20". */
const followsNonPricePreposition = ({ preceding, before }) =>
  NON_PRICE_PREPOSITIONS.has(before.word) &&
  !before.isHyphenated &&
  !/^(add|rough|move|check|fill|drop|sew)$/.test(preceding.at(-2)?.word);

/** Matches "on circuit 6" and "in bay 12". */
const isLocationNumber = ({ preceding, before, number }) =>
  number.value < MIN_BARE_PRICE &&
  isObjectWord(before) &&
  /^(on|in|at|over|under|behind)$/.test(preceding.at(-2)?.word);

/** Matches "502 gateway fix" and "a 502 gateway fix", unless other items also start with a price. */
const opensName = ({ tokens, before, after }, style) =>
  (before === BOUNDARY
    ? !style.listsPricesFirst
    : /^(an?|the)$/.test(before.word)) &&
  isObjectWord(after) &&
  !tokens.some(isFeeWord);

/** True where the words go on with no punctuation, as in "Peugeot 208 front pads" but not "tap 90 fitted". */
const isInsidePhrase = ({ before, after }) =>
  before !== BOUNDARY &&
  isSubjectWord(after) &&
  !/(ed|^extra|^cash)$/.test(after.word);

/** Matches "stone 57 10 tons at 40", where nothing else names what is measured. */
const precedesUnnamedMeasure = ({ after, nextTokens }) =>
  after === nextTokens[0] &&
  (isQuantity(after) || GRADE_WORDS.has(after.word)) &&
  nextTokens.some(token => isMaterialUnit(token.unit)) &&
  nextTokens.filter(isSubjectWord).every(({ word }) => GRADE_WORDS.has(word));

/** The capital that starts a segment is no evidence of a name. */
const isProperName = token =>
  NAME_CASE.test(token.startsSegment ? token.text.slice(1) : token.text) &&
  !SCHEDULE_WORDS.has(token.word);

/** Matches "service Peugeot 208" and "to 1420 Bayview". */
const adjoinsProperName = ({ preceding, before, after }) => {
  // A word after a bullet or colon is often capitalized.
  const startsPhrase = ['link', 'symbol', 'times'].includes(
    preceding.at(-2)?.type,
  );
  return (
    BRANDS.has(before.word) ||
    (!startsPhrase && isProperName(before.word === 'to' ? after : before))
  );
};

const isTitleCase = ({ tokens }) =>
  tokens.filter(token => token.type === 'word').every(isCapitalized);

/** Matches "lesson for Emma 40" and "move to Leeds 580". */
const followsRecipient = ({ preceding }) =>
  /^(for|to|in|at)$/.test(
    preceding.findLast(({ text }) => !NAME_CASE.test(text))?.word,
  ) && NAME_CASE.test(preceding.at(-1).text);

/** True if one signal is enough to doubt that the number is a price. */
const hasStrongSignal = (candidate, style) => {
  const { before, number, segmentPriceCount, endsSegment } = candidate;
  // The writer punctuates other items, so two prices in one segment are suspect.
  const isPunctuated =
    !isRunOn(candidate) && style.priceCount > segmentPriceCount;
  const hasProperName =
    style.isEnglish && adjoinsProperName(candidate) && !isTitleCase(candidate);
  return (
    hasCodeLabel(candidate) ||
    followsNonPricePreposition(candidate) ||
    isLocationNumber(candidate) ||
    opensName(candidate, style) ||
    precedesUnnamedMeasure(candidate) ||
    (isPunctuated && isInsidePhrase(candidate) && !endsSegment) ||
    (hasProperName && !isRoundPrice(number)) ||
    (isUnusualPrice(candidate) &&
      (before === BOUNDARY || (hasFourDigits(number) && isSubjectWord(before))))
  );
};

const countWeakSignals = (candidate, style) => {
  const { before, number, after } = candidate;
  return [
    isUnusualPrice(candidate),
    isInsidePhrase(candidate) &&
      (!isRunOn(candidate) ||
        hasFourDigits(number) ||
        number.value < MIN_BARE_PRICE),
    style.hasOneUnsignedPrice,
    style.listsPricesFirst && before !== BOUNDARY,
    style.isEnglish &&
      adjoinsProperName(candidate) &&
      !followsRecipient(candidate),
    style.isEnglish && !isKnownWork([before, after].find(isSubjectWord)),
  ].filter(Boolean).length;
};

const couldBeName = (candidate, style) =>
  hasStrongSignal(candidate, style) ||
  ([candidate.before, candidate.after].some(isSubjectWord) &&
    countWeakSignals(candidate, style) >= MIN_WEAK_SIGNAL_COUNT);

/** Describes how the note as a whole writes its prices. */
const describeStyle = (clauses, locale) => {
  const prices = clauses.flatMap(({ tokens }) => tokens.filter(isPrice));
  const leadingCount = clauses.filter(({ tokens }) =>
    isPrice(tokens[0]),
  ).length;
  return {
    isEnglish: locale.startsWith('en'),
    priceCount: prices.length,
    hasOneUnsignedPrice:
      prices.length > 2 && prices.filter(price => !price.isMoney).length === 1,
    listsPricesFirst: leadingCount > 1,
  };
};

/** Lists each price of `segment` with its neighbors. `endsSegment` means that no price follows it. */
const listCandidates = segment => {
  const prices = segment.flatMap(({ tokens }) => tokens.filter(isPrice));
  return segment.flatMap(({ tokens }, clauseIndex) => {
    const index = tokens.findIndex(isPrice);
    if (index === -1) {
      return [];
    }
    const nextTokens = segment[clauseIndex + 1]?.tokens ?? [];
    return {
      tokens,
      nextTokens,
      preceding: tokens.slice(0, index),
      before: tokens[index - 1] ?? BOUNDARY,
      number: tokens[index],
      after: tokens[index + 1] ?? nextTokens[0] ?? BOUNDARY,
      segmentPriceCount: prices.length,
      endsSegment: tokens[index] === prices.at(-1),
    };
  });
};

/** Sets `couldBeName` on each price that may instead be a model number, error code or other part of a name. */
export const markPossibleNames = (clauses, locale) => {
  const style = describeStyle(clauses, locale);
  const numbers = new Set(
    groupClauses(clauses, clause => clause.startsSegment)
      .flatMap(listCandidates)
      .filter(isUnmarkedInteger)
      .filter(candidate => couldBeName(candidate, style))
      .map(candidate => candidate.number),
  );
  return clauses.map(clause => ({
    ...clause,
    tokens: clause.tokens.map(token =>
      numbers.has(token) ? { ...token, couldBeName: true } : token,
    ),
  }));
};
