import { PREPOSITIONS, createWordSet } from '../words.js';
import { peekWhile } from './rewrite.js';
import {
  ATTRIBUTE_NOUNS,
  BRANDS,
  SPECIFICATION_WORDS,
  isCapitalized,
  isPlural,
  isSubjectWord,
  isWorkVerb,
} from './vocabulary.js';

const STREET_TYPES = createWordSet(`
  st street rd road ave avenue ln lane blvd boulevard dr ct cres crescent hwy
  highway pkwy parkway pl tce mews parade`);
// These are also things that get built, cleaned or planted.
const AMBIGUOUS_STREET_TYPES = createWordSet(`
  drive way close court place terrace grove gardens circle trail row hill park`);
const IDENTIFIER_LABELS = createWordSet(`
  # no number model serial sku ref code order po apt suite size grade type zip
  postcode ext version ral sw`);
// These label a number only at the start of a phrase: compare "consumer unit 450".
const LOCATION_LABELS = createWordSet(`
  unit apartment room lot plot level job invoice phase stage zone week day`);
const MONTHS = createWordSet(`
  jan january feb february mar march apr april may jun june jul july aug august
  sep sept september oct october nov november dec december`);
const SCHEDULE_WORDS = createWordSet(`
  mon monday tue tues tuesday wed wednesday thu thurs thursday fri friday sat
  saturday sun sunday today tomorrow tonight start starting arrive arrived
  arriving there`);
const JOINED_SUFFIXES = createWordSet('st nd rd th a v w in p d s g t');
const PHONE_PUNCTUATION = createWordSet('- ( ) +');
const MIN_PHONE_DIGITS = 7;

const isBareNumber = token => token.type === 'number' && !token.isMoney;

const isNumeric = token => isBareNumber(token) || token.type === 'quantity';

const countPhoneTokens = peek => {
  const isDigitGroup = token => isBareNumber(token) && /^\d+$/.test(token.text);
  const tokens = peekWhile(
    peek,
    { offset: 0, maxCount: 9 },
    token =>
      isDigitGroup(token) ||
      (PHONE_PUNCTUATION.has(token.word) &&
        (token.isJoined || token.word === '(')),
  );
  const groups = tokens.filter(isDigitGroup).map(token => token.text);
  const isPhoneNumber =
    groups.join('').length >= MIN_PHONE_DIGITS &&
    ((peek(-1).word === '+' && peek(0).isJoined) ||
      /^0|\b\d{3} \d{4}$|\d{7}(?<!000)$/.test(groups.join(' ')));
  return isPhoneNumber ? tokens.findLastIndex(isDigitGroup) + 1 : 0;
};

const countSpokenPhoneTokens = peek => {
  const digits = peekWhile(
    peek,
    { offset: 0, maxCount: 12 },
    token => (isBareNumber(token) && token.value < 10) || token.word === 'oh',
  );
  return digits.length >= MIN_PHONE_DIGITS ? digits.length : 0;
};

const countAddressTokens = peek => {
  const offset = peek(1).isJoined && /^[a-z]$/.test(peek(1).word) ? 2 : 1;
  const words = peekWhile(
    peek,
    { offset, maxCount: 4 },
    token => isSubjectWord(token) && !isWorkVerb(token),
  );
  const typeIndex = words.findLastIndex(
    token =>
      STREET_TYPES.has(token.word) ||
      (AMBIGUOUS_STREET_TYPES.has(token.word) &&
        (isCapitalized(token) || !isSubjectWord(peek(-1)))),
  );
  if (typeIndex > 0) {
    return offset + typeIndex + 1;
  }
  // "at 42 Elm" omits the street type.
  const isStreetName = /^\p{Lu}\p{Ll}/u.test(words[0]?.text ?? '');
  return peek(-1).word === 'at' && isStreetName ? offset + 1 : 0;
};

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
        [-1, -2, -3].some(offset => MONTHS.has(peek(offset).word))));
  const isHour =
    value <= 12.59 &&
    peek(-1).type === 'at' &&
    peek(1).type !== 'rate' &&
    (SCHEDULE_WORDS.has(peek(-2).word) || SCHEDULE_WORDS.has(peek(1).word));
  return isDay || isYear || isHour ? 1 : 0;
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
    PREPOSITIONS.has(peek(-2).word);
  const isLocation =
    startsPhrase &&
    (LOCATION_LABELS.has(previous.word) ||
      (previous.word === 'flat' && number.value < 100));
  return (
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

/** Tells the dimensions "12x14" and "10 by 12 ft" from the product "3 x 45". */
const readDimensions = peek => {
  const offset = /^['’"”]$/.test(peek(1).word) ? 2 : 1;
  const [first, operator] = [peek(0), peek(offset)];
  const [second, next] = [peek(offset + 1), peek(offset + 2)];
  if (!/^(x|×|by)$/.test(operator.word) || !isNumeric(second)) {
    return null;
  }
  const isCompact = operator.isJoined && second.isJoined;
  const isRoomShaped =
    first.value >= 6 &&
    Number.isInteger(second.value) &&
    Math.max(first.value / second.value, second.value / first.value) <= 2;
  const endsItem = ['separator', 'rate', 'equals', 'tax'].includes(next.type);

  let isDimensions;
  if (operator.word === 'by' || offset === 2) {
    isDimensions = true;
  } else if (first.unit) {
    isDimensions = first.unit === second.unit;
  } else if (second.unit) {
    isDimensions =
      ['ft', 'm'].includes(second.unit) &&
      (isCompact || isRoomShaped || !isSubjectWord(next));
  } else if (endsItem) {
    isDimensions =
      next.type === 'separator' && isRoomShaped && !isPlural(peek(-1));
  } else {
    isDimensions =
      second.value <= 16 ||
      isRoomShaped ||
      (SPECIFICATION_WORDS.has(next.word) && isCompact);
    isDimensions &&=
      isCompact ||
      first.value === second.value ||
      !SPECIFICATION_WORDS.has(next.word);
  }
  return isDimensions
    ? { length: offset + 2, area: first.value * second.value }
    : null;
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
  const dimensions = isNumeric(peek(0)) && readDimensions(peek);
  if (dimensions) {
    return { ...dimensions, type: 'reference' };
  }
  if (!isBareNumber(peek(0))) {
    return null;
  }
  if (isListNumber(peek)) {
    return { type: 'separator', endsSentence: true, length: 2 };
  }
  const contactLength =
    countPhoneTokens(peek) ||
    countSpokenPhoneTokens(peek) ||
    countAddressTokens(peek);
  if (contactLength > 0) {
    return { type: 'reference', isContact: true, length: contactLength };
  }
  const length =
    countDateOrTimeTokens(peek) ||
    (isSpecification(peek) || isIdentifier(peek) ? 1 : 0);
  return length > 0 ? { type: 'reference', length } : null;
};
