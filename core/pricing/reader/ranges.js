import { isBareNumber } from './tokenTypes.js';
import { isSubjectWord } from './vocabulary.js';

// A wider pair, such as "14-50", is a code rather than a range.
const MAX_RANGE_RATIO = 3;

const isRangeLink = peek => {
  const [link, high, next] = [peek(1), peek(2), peek(3)];
  if (['-', '–'].includes(link.word)) {
    // A spaced dash may also separate two items: "tap 120 - 200 for the sink".
    const startsItem = isSubjectWord(next) || ['for', 'of'].includes(next.word);
    return link.isJoined ? high.isJoined : !startsItem;
  }
  return link.word === 'and'
    ? peek(-1).word === 'between'
    : ['to', 'or'].includes(link.word);
};

const isHyphenatedCode = ([low, link, high]) =>
  isBareNumber(low) &&
  link.word === '-' &&
  link.isJoined &&
  high.isJoined &&
  (high.type === 'reference' ||
    (isBareNumber(high) && high.value > low.value * MAX_RANGE_RATIO));

/** Rewrite rule: reads "was 500, now 450" and "normally 500 but 450" as 450. */
export const readReducedPrice = peek => {
  const linkOffset = peek(2).word === ',' ? 3 : 2;
  const reduced = peek(linkOffset + 1);
  const isReduction =
    /^(was|normally|usually)$/.test(peek(0).word) &&
    peek(1).type === 'number' &&
    /^(now|but)$/.test(peek(linkOffset).word) &&
    reduced.type === 'number' &&
    reduced.value < peek(1).value &&
    peek(1).value <= reduced.value * MAX_RANGE_RATIO;
  return isReduction
    ? { ...reduced, isMoney: true, length: linkOffset + 2 }
    : null;
};

/** Rewrite rule: merges "200-300", "2 to 3 hours" and "200 or 250" into one uncertain token. */
export const readRange = peek => {
  const [low, link, high] = [peek(0), peek(1), peek(2)];
  if (isHyphenatedCode([low, link, high])) {
    return { type: 'reference', length: 3 };
  }
  const isRange =
    low.type === 'number' &&
    ['number', 'quantity'].includes(high.type) &&
    low.value < high.value &&
    high.value <= low.value * MAX_RANGE_RATIO &&
    isRangeLink(peek);
  if (!isRange) {
    return null;
  }
  const isMoney = low.isMoney || high.isMoney;
  return {
    type: high.type,
    unit: high.unit,
    isMoney,
    isUncertain: true,
    length: 3,
  };
};
