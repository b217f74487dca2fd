import { isTimeUnit } from '../units.js';
import { FILLER_WORDS, createWordSet } from '../words.js';
import { isSubjectWord } from './vocabulary.js';

const OPERATOR_TYPES = ['at', 'times', 'equals', 'link'];
// Filler words that can end or start a name: "trip charge", "no heat".
const TRAILING_NAME_WORDS = createWordSet(
  'charge rate cost costs only ones on in',
);
const LEADING_NAME_WORDS = createWordSet('no after under over well');

const isEdgeNoise = (token, nameWords) =>
  token.type === 'word'
    ? FILLER_WORDS.has(token.word) &&
      !nameWords.has(token.word) &&
      !token.isHyphenated &&
      !token.isJoined
    : OPERATOR_TYPES.includes(token.type) ||
      (token.type !== 'rate' && /^[&+>/]$/.test(token.word));

/** Drops `usedTokens`, with the "at", "x" or "of" that tied them to the rest. */
const listRemainingTokens = (tokens, usedTokens) => {
  const used = new Set(usedTokens);
  const remaining = tokens.filter((token, index) => {
    const followsUsed = used.has(tokens[index - 1]);
    const isTie = OPERATOR_TYPES.includes(token.type)
      ? followsUsed || used.has(tokens[index + 1])
      : token.word === 'of' && followsUsed;
    return !used.has(token) && !isTie;
  });
  const isEmptyBracket = (token, index) =>
    token.word + remaining[index + 1]?.word === '()' ||
    remaining[index - 1]?.word + token.word === '()';
  return remaining.filter((token, index) => !isEmptyBracket(token, index));
};

const trimTokens = tokens => {
  const start = tokens.findIndex(
    (token, index) =>
      !isEdgeNoise(token, LEADING_NAME_WORDS) ||
      /^can lights?$/.test(`${token.word} ${tokens[index + 1]?.word}`) ||
      (token.type === 'word' &&
        (tokens[index + 1]?.isHyphenated || tokens[index + 1]?.word === '/')),
  );
  const end = tokens.findLastIndex(
    token => !isEdgeNoise(token, TRAILING_NAME_WORDS),
  );
  return start === -1 ? [] : tokens.slice(start, end + 1);
};

/** Copies the tokens from `text`, keeping the spacing and punctuation between neighbors. */
const joinTokens = (tokens, text) =>
  tokens
    .map((token, index) => {
      const gap =
        index === 0 ? '' : text.slice(tokens[index - 1].end, token.start);
      const separator = /^[-,.;]? ?$/.test(gap) ? gap : ' ';
      return separator + text.slice(token.start, token.end);
    })
    .join('');

const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);

/** Words a line from its clause, less the tokens that became its quantity and price. */
export const buildDescription = (
  tokens,
  { usedTokens, unit, text, locale },
) => {
  const remaining = trimTokens(listRemainingTokens(tokens, usedTokens));
  if (
    remaining.some(
      token =>
        isSubjectWord(token) ||
        ['reference', 'price', 'quantity'].includes(token.type),
    )
  ) {
    return capitalize(joinTokens(remaining, text));
  }
  if (isTimeUnit(unit)) {
    return locale === 'en-US' ? 'Labor' : 'Labour';
  }
  const unitText = usedTokens.find(token => token.unitText)?.unitText;
  return capitalize(unitText ?? (usedTokens.length > 0 ? 'work' : ''));
};
