import { isMeasuredUnit, normalizeUnit } from '../units.js';
import { createWordSet } from '../words.js';
import { isCurrencySymbol, isCurrencyWord } from './currencyMarks.js';
import { peekWhile } from './rewrite.js';
import {
  ATTRIBUTE_NOUNS,
  CHARGE_NOUNS,
  isPlural,
  isSizeWord,
} from './vocabulary.js';

const GROUP_SPACE = /^[ \u00a0\u2009\u202f]$/;
const RATE_WORDS = createWordSet('each ea apiece per / a an');
// The number after one of these is complete: "week 2 150", "June 12 150".
const NUMBER_LABELS = createWordSet(`
  x × qty # no day week phase stage option jan january feb february mar march
  apr april may jun june jul july aug august sep sept september oct october
  nov november dec december`);
// These may or may not take a number: "unit 4 250 $", "outdoor unit 4 250 $".
const NUMBERED_NOUNS = createWordSet(
  'unit apartment apt flat room bedroom suite lot level floor zone',
);
const UNGROUPED = Object.freeze({ groups: [], hasAmbiguousDigits: false });

const isCountedWord = token =>
  !isCurrencyWord(token.word) &&
  (isPlural(token) || isMeasuredUnit(normalizeUnit(token.word)));

/** True where the last digits start another phrase: "2 100 amp panels", "delivery 40 500 bricks". */
const startsNextPhrase = (leading, next) =>
  next.type === 'numeral' ||
  (next.type === 'word' && next.isJoined) ||
  isSizeWord(next.word) ||
  ATTRIBUTE_NOUNS.has(next.word) ||
  (isCountedWord(next) && leading.text.length > 1);

/**
 * Reads the "500" of "4 500" as `{groups, hasAmbiguousDigits}`. Digits are
 * ambiguous if they could also be a count and a price.
 */
export const readDigitGroups = (peek, groupsWithSpaces) => {
  const [previous, leading] = [peek(-1), peek(0)];
  const groups = peekWhile(
    peek,
    { offset: 1, maxCount: 2 },
    ({ text, gap }) => /^\d{3}([.,]\d\d)?$/.test(text) && GROUP_SPACE.test(gap),
  );
  if (groups.length === 0 || !/^[1-9]\d{0,2}$/.test(leading.text)) {
    return UNGROUPED;
  }
  const [next, afterNext] = [1, 2].map(offset => peek(groups.length + offset));
  const isShort = leading.text.length < 3;
  if (
    groups[0].text.startsWith('000') ||
    (groups[0].gap !== ' ' && next.type !== 'numeral') ||
    (groupsWithSpaces && isShort)
  ) {
    return { groups, hasAmbiguousDigits: false };
  }
  if (
    previous.type === 'number' ||
    NUMBER_LABELS.has(previous.word) ||
    startsNextPhrase(leading, next)
  ) {
    return UNGROUPED;
  }
  if (isCurrencySymbol(previous)) {
    // "call out $60 200 for the tap" may hold two prices.
    const hasAmbiguousDigits =
      isCountedWord(next) || (leading.text.length > 1 && next.type === 'word');
    return { groups, hasAmbiguousDigits };
  }
  const hasSuffix = isCurrencySymbol(next) || isCurrencyWord(next.word);
  const isRate = RATE_WORDS.has((hasSuffix ? afterNext : next).word);
  const isCountable =
    isPlural(previous) &&
    !CHARGE_NOUNS.has(previous.word) &&
    (isRate || leading.text !== '1');
  if (leading.isJoined || (isCountable && isRate) || !(isShort || hasSuffix)) {
    return UNGROUPED;
  }
  const hasAmbiguousDigits =
    !hasSuffix || !isShort || isCountable || NUMBERED_NOUNS.has(previous.word);
  return { groups, hasAmbiguousDigits };
};
