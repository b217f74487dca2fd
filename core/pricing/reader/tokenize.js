import { createWordSet } from '../words.js';

const NUMERAL = String.raw`\d+(?:[.,]\d+|['’]\d{3})*|(?<![\p{L}\d.])\.\d+`;
const AREA_OR_VOLUME = String.raw`(?:m|ft|yd)[23²³](?![\p{L}\d])`;
const WORD = String.raw`[\p{L}\p{M}]+(?:['’]\p{L}+)?`;
// The dots or dashes that lead from an item to its price.
const LEADER = String.raw`\.{3,}|[-_]{2,}`;
const TOKEN_PATTERN = new RegExp(
  `(${NUMERAL})|(${AREA_OR_VOLUME}|${WORD})|(${LEADER})|\\n|\\S`,
  'giu',
);

// The period after a prefix never ends a sentence.
const PREFIX_ABBREVIATIONS = createWordSet(
  'mr mrs ms dr rs kr fr no qty approx incl apt',
);
const ABBREVIATIONS = createWordSet(`
  sq cu lin ft yd yds hr hrs min mins gal lb lbs in ea inc excl`);

const isAbbreviationPeriod = (text, token, previous) => {
  if (token.text !== '.' || !token.isJoined) {
    return false;
  }
  const startsSentence = /^\s+[\p{Lu}\d]/u.test(
    text.slice(token.end, token.end + 3),
  );
  return (
    PREFIX_ABBREVIATIONS.has(previous.word) ||
    (ABBREVIATIONS.has(previous.word) && !startsSentence)
  );
};

const getType = ([, numeral, word, leader]) => {
  if (numeral) {
    return 'numeral';
  }
  if (leader) {
    return 'link';
  }
  return word ? 'word' : 'symbol';
};

/**
 * Splits `text` into numerals, words, links and symbols. `word` is the lowercase form,
 * `gap` is the space before the token, and `isJoined` means there is none. The hyphen of a
 * compound and the period of an abbreviation do not become tokens.
 */
export const tokenize = text => {
  const tokens = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const previous = tokens.at(-1);
    const token = {
      type: getType(match),
      text: match[0],
      word: match[0].toLowerCase().replace(/(?<=\p{L})['’]/u, ''),
      start: match.index,
      end: match.index + match[0].length,
      gap: text.slice(previous?.end ?? 0, match.index),
      isJoined: previous?.end === match.index && previous.text !== '\n',
    };
    const followsHyphen =
      token.isJoined && previous.text === '-' && previous.isJoined;

    if (isAbbreviationPeriod(text, token, previous)) {
      previous.end = token.end;
    } else if (token.type === 'word' && followsHyphen) {
      tokens.splice(-1, 1, { ...token, isJoined: false, isHyphenated: true });
    } else {
      tokens.push(token);
    }
  }
  return tokens;
};
