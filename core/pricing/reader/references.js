import { PREPOSITIONS, createWordSet } from '../words.js';
import { countContactTokens } from './contacts.js';
import { countDateOrTimeTokens } from './datesAndTimes.js';
import { readDimensions } from './dimensions.js';
import { readNumericName } from './numericNames.js';
import { BOUNDARY } from './rewrite.js';
import { isBareNumber, isNumeric } from './tokenTypes.js';
import {
  ATTRIBUTE_NOUNS,
  BRANDS,
  SPECIFICATION_WORDS,
  isCapitalized,
  isPlural,
  isSubjectWord,
} from './vocabulary.js';

const IDENTIFIER_LABELS = createWordSet(`
  # no number model serial sku ref code order po apt suite size grade type zip
  postcode ext version ral sw`);
// These label a number only at the start of a phrase: compare "consumer unit 450".
const LOCATION_LABELS = createWordSet(
  'unit apartment room lot plot job invoice',
);
// These label only a small number: compare "flat 4" and "flat 400".
const ORDINAL_LABELS = createWordSet('flat level phase stage zone week day');
const SUITE_KINDS = createWordSet(
  'bathroom cloakroom en loo piece shower toilet',
);
const MAX_ORDINAL = 40;
const MAX_ATTRIBUTE_COUNT = 12;
const MAX_SCHOOL_YEAR = 13;
const READING_CUE =
  /\b((pressure|temp|temperature|voltage) (is|was|at)|set to|(is|was) reading|reads|getting|measured|terms net)$/;
// Ordinal endings and one-letter units: "3rd", "20a", "36in".
const JOINED_SUFFIXES = createWordSet('st nd rd th a v w in p d s g t');

/** Matches "3 bed house", but not "3 door handles" or the price in "hall 250 bedroom 400". */
const isAttribute = peek => {
  const { value } = peek(0);
  const isCount =
    isPlural(peek(2)) ||
    (peek(2).type === 'at' && !/^(bed|bath)$/.test(peek(1).word));
  const couldBePrice = value > MAX_ATTRIBUTE_COUNT && isSubjectWord(peek(-1));
  return (
    ATTRIBUTE_NOUNS.has(peek(1).word) &&
    (peek(1).isHyphenated || (value > 1 && !couldBePrice && !isCount))
  );
};

/** Matches the first number of "35+5 mfd". */
const isDualRating = peek =>
  peek(1).word === '+' &&
  peek(1).isJoined &&
  SPECIFICATION_WORDS.has(peek(3).word);

/** Matches "fence 1.8 high", but not "150 high pressure wash". */
const isUnitlessSize = peek =>
  /^(high|tall|wide|thick|deep|long)$/.test(peek(1).word) &&
  !isSubjectWord(peek(2));

const isSpecification = peek =>
  isUnitlessSize(peek) ||
  SPECIFICATION_WORDS.has(peek(1).word) ||
  isDualRating(peek) ||
  (peek(1).isJoined && JOINED_SUFFIXES.has(peek(1).word)) ||
  isAttribute(peek);

const isCodePart = token =>
  token.type === 'reference' ||
  (token.type === 'word' && /^(\p{L}{1,2}|\p{Lu}+)$/u.test(token.text));

/** Matches the digits of "XE50T10", "K-3999", "007" or a ZIP code. */
const isInCode = peek => {
  const [previous, number, next] = [peek(-1), peek(0), peek(1)];
  const followsHyphen = previous.word === '-' && previous.isJoined;
  const continuesCode =
    number.isJoined && isCodePart(followsHyphen ? peek(-2) : previous);
  const startsCode =
    next.type === 'word' &&
    next.isJoined &&
    (isCodePart(next) || (peek(2).isJoined && isNumeric(peek(2))));
  const isZipCode = isCapitalized(previous) && /^\d{4}[1-9]$/.test(number.text);
  return continuesCode || startsCode || isZipCode || /^0\d/.test(number.text);
};

/** Matches "model 200", "Moen 1222 cartridge" and "in room 12". */
const isLabeled = peek => {
  const [label, number, next] = [peek(-1), peek(0), peek(1)];
  if (!['word', 'symbol'].includes(label.type) || next.type === 'rate') {
    return false;
  }
  const startsPhrase =
    ['separator', 'reference', 'link'].includes(peek(-2).type) ||
    PREPOSITIONS.has(peek(-2).word) ||
    peek(-2).word === 'storage';
  const isFixtureSuite =
    label.word === 'suite' && SUITE_KINDS.has(peek(-2).word);
  const isLocation =
    LOCATION_LABELS.has(label.word) ||
    (ORDINAL_LABELS.has(label.word) && number.value <= MAX_ORDINAL);
  return (
    (startsPhrase && isLocation) ||
    (IDENTIFIER_LABELS.has(label.word) && !isFixtureSuite) ||
    (label.word === 'year' &&
      number.value <= MAX_SCHOOL_YEAR &&
      !isPlural(next)) ||
    (BRANDS.has(label.word) && next.type !== 'separator')
  );
};

/** Matches "pressure was 95", "set to 72" and the payment term "net 30". */
const isReadingOrTerm = peek =>
  !isSubjectWord(peek(1)) &&
  !isNumeric(peek(2)) &&
  (READING_CUE.test(`${peek(-2).word} ${peek(-1).word}`) ||
    (peek(-1).word === 'net' && !isSubjectWord(peek(-2))));

/** Matches the "1." or "2)" that numbers a list. */
const isListNumber = peek => {
  const previous = peek(-1);
  const marker = peek(0).text + peek(1).text;
  const startsSentence = previous.endsSentence || previous === BOUNDARY;
  const isMarker = startsSentence
    ? /^\d\d?[.)]$/.test(marker)
    : /^\d\)$/.test(marker) &&
      ['separator', 'number', 'rate'].includes(previous.type);
  return isMarker && peek(2).type !== 'separator';
};

/**
 * Rewrite rule: turns numbers that are neither quantities nor prices (sizes,
 * model numbers, dates, addresses, phone numbers) into `reference` tokens.
 */
export const readReference = peek => {
  const dimensions = readDimensions(peek);
  if (dimensions) {
    return { ...dimensions, type: 'reference' };
  }
  if (!isBareNumber(peek(0))) {
    return null;
  }
  if (isListNumber(peek)) {
    return { type: 'separator', endsSentence: true, length: 2 };
  }
  const contactLength = countContactTokens(peek);
  if (contactLength > 0) {
    return { type: 'reference', isContact: true, length: contactLength };
  }
  const dateLength = countDateOrTimeTokens(peek);
  if (dateLength > 0) {
    return { type: 'reference', isDate: true, length: dateLength };
  }
  return isSpecification(peek) ||
    isInCode(peek) ||
    isLabeled(peek) ||
    isReadingOrTerm(peek)
    ? { type: 'reference', isAttribute: isAttribute(peek), length: 1 }
    : readNumericName(peek);
};
