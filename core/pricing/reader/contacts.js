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

const isOrdinal = (token, next) =>
  isBareNumber(token) && next.isJoined && /^(st|nd|rd|th)$/.test(next.word);

const countAddressTokens = peek => {
  const offset = peek(1).isJoined && /^[a-z]$/.test(peek(1).word) ? 2 : 1;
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

/** Counts the tokens of the phone number or street address that starts at `peek(0)`. */
export const countContactTokens = peek =>
  countPhoneTokens(peek) ||
  countSpokenPhoneTokens(peek) ||
  countAddressTokens(peek);
