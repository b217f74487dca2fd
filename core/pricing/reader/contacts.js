import { createWordSet } from '../words.js';
import { peekWhile } from './rewrite.js';
import { isBareNumber } from './tokenTypes.js';
import { isCapitalized, isSubjectWord, isWorkVerb } from './vocabulary.js';

const STREET_TYPES = createWordSet(`
  st street rd road ave avenue ln lane blvd boulevard dr ct cres crescent hwy
  highway pkwy parkway pl tce mews parade`);
// These are also things that get built, cleaned or planted.
const AMBIGUOUS_STREET_TYPES = createWordSet(`
  drive way close court place terrace grove gardens circle trail row hill park`);
const PHONE_PUNCTUATION = createWordSet('- ( ) +');
const MIN_PHONE_DIGITS = 7;
const AUSTRALIAN_STATES = createWordSet('NSW VIC QLD SA WA TAS NT ACT');
const MAX_SUBURB_TOKENS = 3;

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
      ['abn', 'acn'].includes(peek(-1).word) ||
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

const isOrdinal = (token, next) =>
  isBareNumber(token) && next.isJoined && /^(st|nd|rd|th)$/.test(next.word);

/** Counts the tokens of "22", "22b" or "4/22". */
const countHouseNumberTokens = peek => {
  if (peek(1).word === '/' && peek(2).isJoined && isBareNumber(peek(2))) {
    return 3;
  }
  return peek(1).isJoined && /^[a-z]$/.test(peek(1).word) ? 2 : 1;
};

const countAddressTokens = peek => {
  const offset = countHouseNumberTokens(peek);
  const words = peekWhile(
    peek,
    { offset, maxCount: 4 },
    (token, next) =>
      (isSubjectWord(token) && !isWorkVerb(token)) || isOrdinal(token, next),
  );
  const typeIndex = words.findLastIndex(
    token =>
      (STREET_TYPES.has(token.word) && !token.isJoined) ||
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

const followsSuburb = peek => {
  for (let offset = -1; offset >= -MAX_SUBURB_TOKENS; offset -= 1) {
    const token = peek(offset);
    if ((!isCapitalized(token) && token.word !== ',') || isWorkVerb(token)) {
      return false;
    }
    if (peek(offset - 1).isContact) {
      return isCapitalized(peek(-1));
    }
  }
  return false;
};

/** Matches "NSW 2000" and "22 Beach Rd, Bondi 2026", but not the round price in "22 Beach Rd Roof 4500". */
const isPostcode = peek =>
  /^\d{4}$/.test(peek(0).text) &&
  (AUSTRALIAN_STATES.has(peek(-1).text) ||
    (peek(0).value % 50 !== 0 && followsSuburb(peek)));

/** Counts the tokens of the phone number, street address or postcode that starts at `peek(0)`. */
export const countContactTokens = peek =>
  countPhoneTokens(peek) ||
  countSpokenPhoneTokens(peek) ||
  countAddressTokens(peek) ||
  (isPostcode(peek) ? 1 : 0);
