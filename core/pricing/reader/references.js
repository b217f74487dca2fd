import { PREPOSITIONS, createWordSet } from '../words.js';
import { countContactTokens } from './contacts.js';
import { readDimensions } from './dimensions.js';
import { isBareNumber, isNumeric } from './tokenTypes.js';
import {
  ATTRIBUTE_NOUNS,
  BRANDS,
  SCHEDULE_WORDS,
  SPECIFICATION_WORDS,
  isCapitalized,
  isPlural,
  isSubjectWord,
} from './vocabulary.js';

const IDENTIFIER_LABELS = createWordSet(`
  # no number model serial sku ref code order po apt suite size grade type zip
  postcode ext version ral sw`);
// These label a number only at the start of a phrase: compare "consumer unit 450".
const LOCATION_LABELS = createWordSet(`
  unit apartment room lot plot level job invoice phase stage zone week day`);
const MONTHS = createWordSet(`
  jan january feb february mar march apr april may jun june jul july aug august
  sep sept september oct october nov november dec december`);
const JOINED_SUFFIXES = createWordSet('st nd rd th a v w in p d s g t');

/** Matches "10:30", "3/14/27", "12/2" (a cable), "March 3" and "Friday at 9". */
const countDateOrTimeTokens = peek => {
  let length = 1;
  while (
    ['/', ':'].includes(peek(length).word) &&
    peek(length).isJoined &&
    peek(length + 1).isJoined &&
    isNumeric(peek(length + 1))
  ) {
    length += 2;
  }
  if (length > 1) {
    return length;
  }
  if (
    peek(1).word + peek(3).word === '--' &&
    [1, 2, 3, 4].every(offset => peek(offset).isJoined)
  ) {
    return 5;
  }
  const { value, text } = peek(0);
  const isDay =
    value <= 31 &&
    (MONTHS.has(peek(1).word) ||
      (MONTHS.has(peek(-1).word) && !isSubjectWord(peek(1))));
  const isYear =
    /^(19|20)\d\d$/.test(text) &&
    (/^(in|built|since|circa)$/.test(peek(-1).word) ||
      (value % 50 !== 0 &&
        (peek(-1).type === 'reference' ||
          [-1, -2, -3].some(offset => MONTHS.has(peek(offset).word)))));
  const isHour =
    value <= 12.59 &&
    peek(-1).type === 'at' &&
    peek(1).type !== 'rate' &&
    (SCHEDULE_WORDS.has(peek(-2).word) || SCHEDULE_WORDS.has(peek(1).word));
  const continuesDays =
    value <= 31 &&
    peek(-2).isDate &&
    [',', 'and', '&'].includes(peek(-1).word) &&
    !isSubjectWord(peek(1)) &&
    !['at', 'times', 'rate'].includes(peek(1).type);
  return isDay || continuesDays || isYear || isHour ? 1 : 0;
};

const isSpecification = peek => {
  const next = peek(1);
  const isAttribute =
    ATTRIBUTE_NOUNS.has(next.word) &&
    (next.isHyphenated ||
      (peek(0).value > 1 &&
        (peek(0).value <= 12 || !isSubjectWord(peek(-1))) &&
        !isPlural(peek(2))));
  return (
    SPECIFICATION_WORDS.has(next.word) ||
    (next.isJoined && JOINED_SUFFIXES.has(next.word)) ||
    isAttribute
  );
};

const isIdentifier = peek => {
  const [previous, number, next] = [peek(-1), peek(0), peek(1)];
  const isCode = token =>
    token.type === 'reference' ||
    (token.type === 'word' && /^(\p{L}{1,2}|\p{Lu}+)$/u.test(token.text));
  const isInsideCode =
    number.isJoined &&
    (isCode(previous) ||
      (previous.word === '-' && previous.isJoined && isCode(peek(-2))));
  const startsCode =
    next.type === 'word' &&
    next.isJoined &&
    (isCode(next) || (peek(2).isJoined && isNumeric(peek(2))));
  const startsPhrase =
    ['separator', 'reference', 'link'].includes(peek(-2).type) ||
    PREPOSITIONS.has(peek(-2).word) ||
    peek(-2).word === 'storage';
  const isLocation =
    startsPhrase &&
    (LOCATION_LABELS.has(previous.word) ||
      (previous.word === 'flat' && number.value < 100));
  const isZipCode = isCapitalized(previous) && /^\d{4}[1-9]$/.test(number.text);
  return (
    isZipCode ||
    isInsideCode ||
    startsCode ||
    /^0\d/.test(number.text) ||
    (['word', 'symbol'].includes(previous.type) &&
      next.type !== 'rate' &&
      (isLocation ||
        IDENTIFIER_LABELS.has(previous.word) ||
        (BRANDS.has(previous.word) && next.type !== 'separator')))
  );
};

/** Matches the "1." or "2)" that numbers a list. */
const isListNumber = peek =>
  (peek(-1).endsSentence ||
    peek(-1).text === '' ||
    (peek(1).word === ')' &&
      peek(-1).type !== 'symbol' &&
      peek(0).value < 10 &&
      !['times', 'at'].includes(peek(-1).type))) &&
  /^\d\d?[.)]$/.test(peek(0).text + peek(1).text) &&
  peek(2).type !== 'separator';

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
  return isSpecification(peek) || isIdentifier(peek)
    ? { type: 'reference', length: 1 }
    : null;
};
