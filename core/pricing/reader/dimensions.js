import { PREPOSITIONS } from '../words.js';
import { isNumeric } from './tokenTypes.js';
import { SPECIFICATION_WORDS, isPlural, isSubjectWord } from './vocabulary.js';

// The longest side of lumber and sheet sizes such as 2x4 and 4x16.
const MAX_NOMINAL_SIZE = 16;

const isByWord = token => /^(x|×|by)$/.test(token.word);

const isRoomShaped = (width, length) =>
  width >= 6 &&
  Number.isInteger(length) &&
  Math.max(width / length, length / width) <= 2;

/** Tells the dimensions "12x14" and "10 x 12 ft" from the product "3 x 45". */
const areDimensions = ([first, operator, second, next]) => {
  const isCompact = operator.isJoined && second.isJoined;
  const isRoom = isRoomShaped(first.value, second.value);

  if (
    operator.word === 'by' ||
    (isCompact && isByWord(next) && next.isJoined)
  ) {
    return true;
  }
  if (first.unit) {
    return first.unit === second.unit;
  }
  if (second.unit) {
    // "2 x 6 ft panels" is a count and a size.
    const countsThings = !isCompact && !isRoom && isSubjectWord(next);
    return ['ft', 'm'].includes(second.unit) && !countsThings;
  }
  if (SPECIFICATION_WORDS.has(next.word)) {
    return isRoom;
  }
  if (next.type === 'separator') {
    return isRoom;
  }
  const isProduct = ['rate', 'equals', 'tax', 'times'].includes(next.type);
  // "95 x 6 in December" sizes nothing.
  const isNominal =
    second.value <= MAX_NOMINAL_SIZE &&
    (first.value <= MAX_NOMINAL_SIZE ||
      isCompact ||
      !PREPOSITIONS.has(next.word) ||
      next.type === 'at');
  return !isProduct && (isRoom || isNominal);
};

/** Reads "12x14", "10' by 12'" or "16x25x1" as `{length, area}`, or returns null. */
export const readDimensions = peek => {
  const hasInchMark = /^["”]$/.test(peek(1).word);
  const offset = hasInchMark ? 2 : 1;
  const tokens = [0, offset, offset + 1, offset + 2].map(peek);
  const [first, operator, second, next] = tokens;
  if (!isNumeric(first) || !isByWord(operator) || !isNumeric(second)) {
    return null;
  }
  // "windows 12 x 8" is a count and a price.
  const pricesPlural =
    isPlural(peek(-1)) && next.type === 'separator' && !second.unit;
  if (!hasInchMark && (pricesPlural || !areDimensions(tokens))) {
    return null;
  }
  const hasThirdSide = isByWord(next) && isNumeric(peek(offset + 3));
  return {
    length: offset + (hasThirdSide ? 4 : 2),
    area: first.value * second.value,
  };
};
