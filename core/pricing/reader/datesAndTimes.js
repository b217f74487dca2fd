import { createWordSet } from '../words.js';
import { isNumeric } from './tokenTypes.js';
import { BRANDS, SCHEDULE_WORDS, isSubjectWord } from './vocabulary.js';

const MONTHS = createWordSet(`
  jan january feb february mar march apr april may jun june jul july aug august
  sep sept september oct october nov november dec december`);
const YEAR_CUES = createWordSet('in built since circa');
const MAX_DAY = 31;
const MAX_CLOCK_TIME = 12.59;

/** Counts the tokens of numbers joined by `separators` with no spaces, as in "3/14/27". */
const countJoinedTokens = (peek, separators) => {
  let length = 1;
  while (
    separators.includes(peek(length).word) &&
    peek(length).isJoined &&
    peek(length + 1).isJoined &&
    isNumeric(peek(length + 1))
  ) {
    length += 2;
  }
  return length;
};

/** Matches "3 March", "March 3" and the later days of "March 3, 10 and 17". */
const isDayOfMonth = peek => {
  const [previous, next] = [peek(-1), peek(1)];
  const continuesList =
    peek(-2).isDate &&
    [',', 'and', '&'].includes(previous.word) &&
    !['at', 'times', 'rate'].includes(next.type);
  const followsMonth = MONTHS.has(previous.word) || continuesList;
  return (
    peek(0).value <= MAX_DAY &&
    (MONTHS.has(next.word) || (followsMonth && !isSubjectWord(next)))
  );
};

/** Matches "built in 1985", "March 2027" and "2009 Trane", but not the round price in "March 2000". */
const isYear = peek => {
  const { text, value } = peek(0);
  const followsDate =
    peek(-1).type === 'reference' ||
    [-1, -2, -3].some(offset => MONTHS.has(peek(offset).word));
  return (
    /^(19|20)\d\d$/.test(text) &&
    (YEAR_CUES.has(peek(-1).word) ||
      ((followsDate || BRANDS.has(peek(1).word)) && value % 50 !== 0))
  );
};

/** Matches "Friday at 9" and "at 9 tomorrow". */
const isClockTime = peek =>
  peek(0).value <= MAX_CLOCK_TIME &&
  peek(-1).type === 'at' &&
  peek(1).type !== 'rate' &&
  (SCHEDULE_WORDS.has(peek(-2).word) || SCHEDULE_WORDS.has(peek(1).word));

/** Counts the tokens of the date or time at `peek(0)`. Ratios such as "12/2" count too. */
export const countDateOrTimeTokens = peek => {
  const slashedLength = countJoinedTokens(peek, ['/', ':']);
  if (slashedLength > 1) {
    return slashedLength;
  }
  // Two hyphenated numbers are a range; three are a date.
  const hyphenatedLength = countJoinedTokens(peek, ['-']);
  if (hyphenatedLength > 3) {
    return hyphenatedLength;
  }
  return isDayOfMonth(peek) || isYear(peek) || isClockTime(peek) ? 1 : 0;
};
